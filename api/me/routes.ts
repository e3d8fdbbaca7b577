import { meApi } from '@/domain/endpoints/me';
import { byName } from '@/domain/search';
import { giveCode } from '../codes/codes';
import { found } from '../desk';
import { type MemberCaller, OK, route } from '../http/route';
import { endMembership } from '../members/leave';
import { addPet, announceProfile, changePet } from '../members/profile';
import { setPermission } from '../records/permissions';
import { bookOwn, cancelOwn } from './bookings';
import { withProfile, withShop } from './profile-lock';
import { cardSummary, freeSlots, visit, wholeCard } from './shop-view';

async function profileOf({ parts: { store }, member }: MemberCaller) {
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
    await withProfile(caller.parts, caller.member.id, async ({ db, desks, memberId }) => {
      await db.members.update({ id: memberId }, body);
      await announceProfile(desks, memberId);
    });
    return profileOf({ ...caller, member: { ...caller.member, ...body } });
  }),

  route(meApi.setPushToken, ({ parts, member }, { body }) =>
    parts.store.members.update({ id: member.id }, body).then(() => OK),
  ),

  route(meApi.addPet, ({ parts, member }, { body }) =>
    withProfile(parts, member.id, (profile) => addPet(profile, body)),
  ),

  route(meApi.updatePet, ({ parts, member }, { params, body }) =>
    withProfile(parts, member.id, (profile) => changePet(profile, params.id, body)),
  ),

  route(meApi.setPermission, ({ parts, member }, { body }) =>
    withShop(parts, member.id, body.shopId, (desk) => setPermission(desk, member.id, body)),
  ),

  route(meApi.shops, async (caller) => {
    const items = [];
    for (const { shopId } of await caller.parts.store.memberships.find(
      { memberId: caller.member.id, status: 'active' },
      { orderBy: ['joinedAt'] },
    )) {
      const { desk, membership } = await visit(caller, shopId);
      items.push(cardSummary(desk, membership));
    }
    return { items };
  }),

  route(meApi.card, async (caller, { params }) => {
    const { desk, membership } = await visit(caller, params.shopId);
    return wholeCard(desk, membership);
  }),

  route(meApi.leave, ({ parts, member }, { params }) =>
    withShop(parts, member.id, params.shopId, (desk) => endMembership(desk, member.id)).then(() => OK),
  ),

  route(meApi.slots, async (caller, { params, query }) => ({
    items: await freeSlots(
      (await visit(caller, params.shopId)).desk,
      caller.member.id,
      query.serviceId,
      query.date,
    ),
  })),

  route(meApi.book, ({ parts, member }, { params, body }) =>
    withShop(parts, member.id, params.shopId, (desk) => bookOwn(desk, { ...body, memberId: member.id })),
  ),

  route(meApi.cancel, async ({ parts, member }, { params }) => {
    const { id, shopId } = found(
      await parts.store.bookings.first({ id: params.id, memberId: member.id }),
      'Booking',
    );
    return withShop(parts, member.id, shopId, (desk) => cancelOwn(desk, id));
  }),

  route(meApi.claim, ({ parts, member }, { params, body }) =>
    withShop(parts, member.id, params.shopId, (desk) =>
      giveCode(desk, parts.drawCode, member.id, body.offerId),
    ),
  ),
];
