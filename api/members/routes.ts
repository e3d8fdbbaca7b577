import { membersApi } from '@/domain/endpoints/members';
import { LIMITS } from '@/domain/limits';
import { forbidden, Refusal } from '@/domain/refusal';
import { searchTerms } from '@/domain/search';
import { readTagCode } from '@/domain/tag-code';
import { readDiary } from '../diary/read';
import type { WriteContext } from '../http/idempotency';
import { readPage } from '../http/page';
import { OK, route } from '../http/route';
import { found, type ShopContext } from '../shop-context';
import { changesSince, MOST_RECENT } from './changes';
import { addAtCounter, correctEnrolment } from './enrol';
import { endMembership } from './leave';
import { addPet, changeContact, type Profile, updatePet } from './profile';
import { adjustStamps } from './stamps';
import { activeMembership, inSnapshot, viewMember, viewMembers } from './view';

/** One shop must not change what another sees, so staff edit a member only while no other shop has them. */
async function editable(context: WriteContext, memberId: string): Promise<Profile> {
  const { shared } = await activeMembership(context, memberId);
  if (shared)
    throw forbidden(
      'shared_member',
      'This member has joined another shop too, so only they can change their details, from their phone.',
    );
  return { ...context, memberId, contexts: [context] };
}

async function ownerOfTag(context: ShopContext, text: string) {
  const pet = await context.db.pets.first({ tagCode: readTagCode(text) ?? '' });
  const membership =
    pet && (await context.db.memberships.first({ memberId: pet.memberId, shopId: context.shop.id }));
  if (!pet || !membership)
    throw new Refusal(404, 'unknown_tag', 'This tag doesn’t belong to a member of this shop.');
  if (membership.status === 'left')
    throw new Refusal(
      404,
      'former_member',
      'This tag’s owner is no longer a member. They can rejoin from New Member.',
    );
  return { member: await viewMember(context, pet.memberId), petId: pet.id };
}

export const memberRoutes = [
  route(membersApi.search, (caller, { query }) =>
    inSnapshot(caller, async (context) => {
      const searchText = { containsAll: searchTerms(query.q) };
      const { rows, next } = await readPage(query, (range) =>
        context.db.memberships.find(
          { shopId: context.shop.id, status: 'active', searchText },
          { ...MOST_RECENT, ...range },
        ),
      );
      return { items: await viewMembers(context, rows), next };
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
      : { ...nothing, ...(await inSnapshot(caller, (context) => changesSince(context, since))) };
  }),

  route(membersApi.get, (caller, { params }) =>
    inSnapshot(caller, (context) => viewMember(context, params.id)),
  ),

  route(membersApi.byTag, (caller, { params }) =>
    inSnapshot(caller, (context) => ownerOfTag(context, params.code)),
  ),

  route(membersApi.history, async (context, { params }) => {
    const { db } = context;
    const { memberId, shopId } = await activeMembership(context, params.id);
    const newest = { descending: true, limit: LIMITS.pageSize };
    return {
      stamps: await db.stampEntries.find({ memberId, shopId }, { ...newest, orderBy: ['revision'] }),
      bookings: await readDiary(context, { memberId }, { ...newest, orderBy: ['startAt'] }),
      purchases: await db.purchases.find({ memberId, shopId }, { ...newest, orderBy: ['createdAt'] }),
      phoneLinks: await db.phoneLinks.find({ memberId, shopId }, { ...newest, orderBy: ['createdAt'] }),
    };
  }),

  route(membersApi.create, async (context, { body }) => {
    const id = await context.create(context.db.members, body.id, {
      insert: (memberId) => addAtCounter(context, memberId, body, body.pets),
      correct: (memberId) => correctEnrolment(context, memberId, body, body.pets),
    });
    return viewMember(context, id);
  }),

  route(membersApi.update, async (context, { params: { id }, body }) => {
    await context.once(async () => changeContact(await editable(context, id), body));
    return viewMember(context, id);
  }),

  route(membersApi.remove, (context, { params }) =>
    context.once(() => endMembership(context, params.id)).then(() => OK),
  ),

  route(membersApi.addPet, async (context, { params, body }) =>
    addPet(await editable(context, params.id), body),
  ),

  route(membersApi.updatePet, async (context, { params, body }) => {
    const { memberId } = found(await context.db.pets.first({ id: params.id }), 'Member');
    return updatePet(await editable(context, memberId), params.id, body);
  }),

  route(membersApi.adjustStamps, async (context, { params, body }) => {
    await adjustStamps(context, context.staff.id, params.id, body);
    return viewMember(context, params.id);
  }),
];
