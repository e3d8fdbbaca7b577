import { meApi } from '@/domain/endpoints/me';
import { byName } from '@/domain/search';
import { giveCode } from '../codes/codes';
import { bookOnce } from '../diary/booking';
import { type MemberCaller, OK, route } from '../http/route';
import { endMembership } from '../members/leave';
import { addPet, changeContact, updatePet } from '../members/profile';
import { setPermission } from '../records/permissions';
import { found, shopContext } from '../shop-context';
import { bookOwn, cancelOwn } from './bookings';
import { withProfile, withShop } from './profile-lock';
import { cardSummary, freeSlots, memberShopContext, ownBooking, wholeCard } from './shop-view';

async function profileOf({ deps: { store }, member }: MemberCaller) {
  const pets = byName(await store.pets.find({ memberId: member.id }));
  return {
    member,
    pets,
    permissions: await store.permissions.find({ petId: { in: pets.map(({ id }) => id) } }),
  };
}

export const meRoutes = [
  route(meApi.profile, profileOf),

  route(meApi.update, async (caller, { body }) => {
    await withProfile(caller, caller.member.id, (profile) =>
      profile.once(() => changeContact(profile, body)),
    );
    return profileOf({ ...caller, member: { ...caller.member, ...body } });
  }),
  route(meApi.setPushToken, (caller, { body }) =>
    withProfile(caller, caller.member.id, ({ db, once, memberId }) =>
      once(() => db.members.update({ id: memberId }, body)),
    ).then(() => OK),
  ),
  route(meApi.addPet, (caller, { body }) =>
    withProfile(caller, caller.member.id, (profile) => addPet(profile, body)),
  ),
  route(meApi.updatePet, (caller, { params, body }) =>
    withProfile(caller, caller.member.id, (profile) => updatePet(profile, params.id, body)),
  ),
  route(meApi.setPermission, (caller, { body }) =>
    withShop(caller, caller.member.id, body.shopId, async (context) => {
      const { granted, ...which } = body;
      await context.once(() => setPermission(context, caller.member.id, body));
      return found(await context.db.permissions.first(which), 'Permission');
    }),
  ),

  route(meApi.shops, async ({ deps: { store }, member, now }) => ({
    items: (await store.shopsOf(member.id)).map(({ shop, membership }) =>
      cardSummary(shopContext(store, shop, now), membership),
    ),
  })),

  route(meApi.card, async (caller, { params }) => {
    const { context, membership } = await memberShopContext(caller, params.shopId);
    return wholeCard(context, membership);
  }),

  route(meApi.leave, async (caller, { params: { shopId } }) => {
    const memberId = caller.member.id;
    if (!(await caller.deps.store.memberships.first({ memberId, shopId, status: 'left' })))
      await withShop(caller, memberId, shopId, (context) =>
        context.once(() => endMembership(context, memberId)),
      );
    return OK;
  }),

  route(meApi.slots, async (caller, { params, query }) => ({
    items: await freeSlots(
      (await memberShopContext(caller, params.shopId)).context,
      caller.member.id,
      query.serviceId,
      query.date,
    ),
  })),

  route(meApi.book, (caller, { params, body: { id: name, ...body } }) =>
    withShop(caller, caller.member.id, params.shopId, async (context) => {
      const input = { ...body, memberId: caller.member.id };
      return ownBooking(
        context,
        await bookOnce(context, { ...input, id: name }, (id) => bookOwn(context, id, input)),
      );
    }),
  ),
  route(meApi.cancel, async (caller, { params }) => {
    const { id, shopId, memberId } = found(
      await caller.deps.store.bookings.first({ id: params.id, memberId: caller.member.id }),
      'Booking',
    );
    return withShop(caller, memberId, shopId, async (context) => {
      await context.once(() => cancelOwn(context, id));
      return ownBooking(context, id);
    });
  }),
  route(meApi.claim, (caller, { params, body }) =>
    withShop(caller, caller.member.id, params.shopId, (context) =>
      giveCode(context, caller.deps.randomDigits, caller.member.id, body.offerId),
    ),
  ),
];
