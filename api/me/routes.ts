import { meApi } from '@/domain/endpoints/me';
import { byName } from '@/domain/search';
import { giveCode } from '../codes/codes';
import { type MemberCaller, OK, route } from '../http/route';
import { endMembership } from '../members/leave';
import { addPet, changePet, syncMemberships } from '../members/profile';
import { setPermission } from '../records/permissions';
import { found, shopContext } from '../shop-context';
import { bookOwn, cancelOwn } from './bookings';
import { withProfile, withShop } from './profile-lock';
import { cardSummary, freeSlots, memberShopContext, wholeCard } from './shop-view';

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
    await withProfile(caller.deps, caller.member.id, async ({ db, contexts, memberId }) => {
      await db.members.update({ id: memberId }, body);
      await syncMemberships(contexts, memberId);
    });
    return profileOf({ ...caller, member: { ...caller.member, ...body } });
  }),

  route(meApi.setPushToken, ({ deps, member }, { body }) =>
    deps.store.members.update({ id: member.id }, body).then(() => OK),
  ),

  route(meApi.addPet, ({ deps, member }, { body }) =>
    withProfile(deps, member.id, (profile) => addPet(profile, body)),
  ),

  route(meApi.updatePet, ({ deps, member }, { params, body }) =>
    withProfile(deps, member.id, (profile) => changePet(profile, params.id, body)),
  ),

  route(meApi.setPermission, ({ deps, member }, { body }) =>
    withShop(deps, member.id, body.shopId, (context) => setPermission(context, member.id, body)),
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

  route(meApi.leave, ({ deps, member }, { params }) =>
    withShop(deps, member.id, params.shopId, (context) => endMembership(context, member.id)).then(() => OK),
  ),

  route(meApi.slots, async (caller, { params, query }) => ({
    items: await freeSlots(
      (await memberShopContext(caller, params.shopId)).context,
      caller.member.id,
      query.serviceId,
      query.date,
    ),
  })),

  route(meApi.book, ({ deps, member }, { params, body }) =>
    withShop(deps, member.id, params.shopId, (context) => bookOwn(context, { ...body, memberId: member.id })),
  ),

  route(meApi.cancel, async ({ deps, member }, { params }) => {
    const { id, shopId } = found(
      await deps.store.bookings.first({ id: params.id, memberId: member.id }),
      'Booking',
    );
    return withShop(deps, member.id, shopId, (context) => cancelOwn(context, id));
  }),

  route(meApi.claim, ({ deps, member }, { params, body }) =>
    withShop(deps, member.id, params.shopId, (context) =>
      giveCode(context, deps.randomDigits, member.id, body.offerId),
    ),
  ),
];
