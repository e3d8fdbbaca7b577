import { membersApi } from '@/domain/endpoints/members';
import { LIMITS } from '@/domain/limits';
import { forbidden, Refusal } from '@/domain/refusal';
import { searchTerms } from '@/domain/search';
import { readTagCode } from '@/domain/tag-code';
import { type Desk, found } from '../desk';
import { readDiary } from '../diary/read';
import { readPage } from '../http/page';
import { OK, route } from '../http/route';
import { changesSince, MOST_RECENT } from './changes';
import { addAtCounter } from './enrol';
import { endMembership } from './leave';
import { addPet, announceProfile, changePet, type Profile } from './profile';
import { adjustStamps } from './stamps';
import { activeMembership, atOneMoment, viewMember, viewMembers } from './view';

/** One shop must not change what another sees, so staff edit a member only while no other shop has them. */
async function editable(desk: Desk, memberId: string): Promise<Profile> {
  const { shared } = await activeMembership(desk, memberId);
  if (shared)
    throw forbidden(
      'shared_member',
      'This member has joined another shop too, so only they can change their details, from their phone.',
    );
  return { db: desk.db, now: desk.now, memberId, desks: [desk] };
}

async function ownerOfTag(desk: Desk, text: string) {
  const pet = await desk.db.pets.first({ tagCode: readTagCode(text) ?? '' });
  const membership =
    pet && (await desk.db.memberships.first({ memberId: pet.memberId, shopId: desk.shop.id }));
  if (!pet || !membership)
    throw new Refusal(404, 'unknown_tag', 'This tag doesn’t belong to a member of this shop.');
  if (membership.status === 'left')
    throw new Refusal(
      404,
      'former_member',
      'This tag’s owner is no longer a member. They can rejoin from New Member.',
    );
  return { member: await viewMember(desk, pet.memberId), petId: pet.id };
}

export const memberRoutes = [
  route(membersApi.search, (caller, { query }) =>
    atOneMoment(caller, async (desk) => {
      const searchText = { containsAll: searchTerms(query.q) };
      const { rows, next } = await readPage(query, (range) =>
        desk.db.memberships.find(
          { shopId: desk.shop.id, status: 'active', searchText },
          { ...MOST_RECENT, ...range },
        ),
      );
      return { items: await viewMembers(desk, rows), next };
    }),
  ),

  route(membersApi.changes, async (caller, { query: { since } }) => {
    const { id: shopId, revision, setupRevision } = caller.shop;
    const nothing = {
      shopId,
      revision,
      setupRevision,
      whole: false,
      items: [],
      left: [],
    };
    return since === revision
      ? nothing
      : { ...nothing, ...(await atOneMoment(caller, (desk) => changesSince(desk, since))) };
  }),

  route(membersApi.get, (caller, { params }) => atOneMoment(caller, (desk) => viewMember(desk, params.id))),

  route(membersApi.byTag, (caller, { params }) =>
    atOneMoment(caller, (desk) => ownerOfTag(desk, params.code)),
  ),

  route(membersApi.history, async (desk, { params }) => {
    const { db } = desk;
    const { memberId, shopId } = await activeMembership(desk, params.id);
    const newest = { descending: true, limit: LIMITS.pageSize };
    return {
      stamps: await db.stampEntries.find({ memberId, shopId }, { ...newest, orderBy: ['revision'] }),
      bookings: await readDiary(desk, { memberId }, { ...newest, orderBy: ['startAt'] }),
      purchases: await db.purchases.find({ memberId, shopId }, { ...newest, orderBy: ['createdAt'] }),
      phoneLinks: await db.phoneLinks.find({ memberId, shopId }, { ...newest, orderBy: ['createdAt'] }),
    };
  }),

  route(membersApi.create, async (desk, { body }) => {
    const id = await desk.once(() => addAtCounter(desk, body, body.pets));
    return viewMember(desk, id);
  }),

  route(membersApi.update, async (desk, { params: { id }, body }) => {
    const { desks } = await editable(desk, id);
    await desk.db.members.update({ id }, body);
    await announceProfile(desks, id);
    return viewMember(desk, id);
  }),

  route(membersApi.remove, (desk, { params }) => endMembership(desk, params.id).then(() => OK)),

  route(membersApi.addPet, async (desk, { params, body }) => addPet(await editable(desk, params.id), body)),

  route(membersApi.updatePet, async (desk, { params, body }) => {
    const { memberId } = found(await desk.db.pets.first({ id: params.id }), 'Member');
    return changePet(await editable(desk, memberId), params.id, body);
  }),

  route(membersApi.adjustStamps, async (desk, { params, body }) =>
    viewMember(desk, await desk.once(() => adjustStamps(desk, desk.staff.id, params.id, body))),
  ),
];
