import { meApi } from '@/domain/endpoints/me';
import { notFound } from '@/domain/refusal';
import { giveCode } from '../codes/codes';
import { OK, route } from '../http/route';
import { setCardCookie } from '../join/cookies';
import { saveMember } from '../members/contact';
import { endMembership } from '../members/leave';
import { petOfShop } from '../members/pets';
import type { CardRecord } from '../members/queries';
import { setPermission } from '../records/permissions';
import { found, shopContext } from '../shop-context';
import { bookOwn, cancelOwn } from './bookings';
import { calendarFeed } from './calendar';
import { inLockedShop, memberShopContext, openCards, withCard } from './cards';
import { addOwnPet, profileOf, removeOwnPet, updateOwnContact, updateOwnPet } from './profile';
import { cardSummary, ownBooking, wholeCard } from './shop-view';
import { freeSlots } from './slots';

export const meRoutes = [
  route(meApi.profile, ({ deps, cards }) => profileOf(deps.store, cards)),
  route(meApi.update, (caller, { body }) => updateOwnContact(caller, body)),
  route(meApi.setPushToken, (caller, { body }) => {
    const [{ card }] = caller.cards as [CardRecord];
    return inLockedShop(caller, card.shopId, ({ db, once }) =>
      once(() => db.cards.update({ tokenHash: card.tokenHash, moved: false }, body)),
    ).then(() => OK);
  }),
  route(meApi.addPet, (caller, { body }) => addOwnPet(caller, body)),
  route(meApi.updatePet, (caller, { params, body }) => updateOwnPet(caller, params.id, body)),
  route(meApi.removePet, (caller, { params }) => removeOwnPet(caller, params.id).then(() => OK)),
  route(meApi.setPermission, (caller, { body: { granted, ...which } }) =>
    withCard(caller, which.shopId, async (context, memberId) => {
      if ((await petOfShop(context, which.petId)).memberId !== memberId) throw notFound('Pet');
      await context.once(() => setPermission(context, { ...which, granted, method: 'phone' }));
      return found(await context.db.permissions.first(which), 'Permission');
    }),
  ),

  route(meApi.shops, ({ deps, cards, now }) => ({
    items: openCards(cards).map(({ shop, membership }) =>
      cardSummary(shopContext(deps.store, shop, now), membership),
    ),
  })),
  route(meApi.card, (caller, { params }) => {
    const { context, ...held } = memberShopContext(caller, params.shopId);
    setCardCookie(caller, String(caller.token));
    return wholeCard(context, held, caller.deps.publicUrl);
  }),
  route(meApi.choose, (caller, { params, body }) =>
    withCard(caller, params.shopId, (context, memberId) =>
      context.once(() => saveMember(context, memberId, body)),
    ).then(() => OK),
  ),
  route(meApi.calendar, async ({ deps, reply }, { params, query }) => {
    const feed = await calendarFeed(deps, params.calendarToken, query.only);
    reply.type('text/calendar; charset=utf-8');
    return feed;
  }),
  route(meApi.leave, async (caller, { params: { shopId } }) => {
    if (
      !caller.cards.some(
        ({ card, membership }) => card.shopId === shopId && !card.moved && membership.status === 'left',
      )
    )
      await withCard(caller, shopId, (context, memberId) =>
        context.once(() => endMembership(context, memberId, 'member')),
      );
    return OK;
  }),

  route(meApi.slots, async (caller, { params, query }) => {
    const { context, card } = memberShopContext(caller, params.shopId);
    return { items: await freeSlots(context, card.memberId, query) };
  }),
  route(meApi.book, (caller, { params, body }) =>
    withCard(caller, params.shopId, (context, memberId) => bookOwn(context, { ...body, memberId })),
  ),
  route(meApi.cancel, async (caller, { params }) => {
    const { id, shopId } = found(await caller.deps.store.bookings.first({ id: params.id }), 'Booking');
    return withCard(caller, shopId, async (context, memberId) => {
      found(await context.db.bookings.first({ id, memberId }), 'Booking');
      await context.once(() => cancelOwn(context, id));
      return ownBooking(context, id);
    });
  }),
  route(meApi.claim, (caller, { params, body }) =>
    withCard(caller, params.shopId, (context, memberId) =>
      giveCode(context, caller.deps.randomDigits, memberId, body.offerId),
    ),
  ),
];
