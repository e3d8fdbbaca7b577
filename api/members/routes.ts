import { membersApi } from '@/domain/endpoints/members';
import { LIMITS } from '@/domain/limits';
import { withoutId } from '@/domain/lists';
import { rankingPieces, searchTerms } from '@/domain/member-search';
import { Refusal } from '@/domain/refusal';
import { readTagCode } from '@/domain/tag-code';
import { readDiary } from '../diary/read';
import { readPage } from '../http/page';
import { OK, route } from '../http/route';
import type { ShopContext } from '../shop-context';
import { changesSince, MOST_RECENT } from './changes';
import { saveMember } from './contact';
import { addAtCounter, correctEnrolment } from './enrol';
import { eraseMember } from './erase';
import { endMembership } from './leave';
import { mergeMembers } from './merge';
import { addPet, changePet, lastVisitOf, petOfShop, petWithTag, removePet } from './pets';
import { adjustStamps } from './stamps';
import { activeMembership, inSnapshot, viewMember, viewMembers } from './view';

async function ownerOfTag(context: ShopContext, text: string) {
  const pet = await petWithTag(context, text);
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
      const { db, shop } = context;
      const terms = searchTerms(query.q, shop.country);
      const tagged = readTagCode(query.q) && (await petWithTag(context, query.q));
      const { rows, next } = tagged
        ? { rows: [tagged], next: undefined }
        : await readPage(query, (page) =>
            db.searchMembers({ shopId: shop.id, status: query.status }, terms, rankingPieces(terms), page),
          );
      return {
        items: (await viewMembers(context, rows)).filter(
          ({ active }) => active === (query.status === 'active'),
        ),
        next,
      };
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
      erased: [],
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

  route(membersApi.history, async (context, { params, query }) => {
    const { db } = context;
    const { memberId, shopId } = await activeMembership(context, params.id);
    let next: string | undefined;
    async function newest<Row>(
      read: (range: { limit: number; offset: number; descending: true }) => Promise<Row[]>,
    ) {
      const page = await readPage({ ...query, limit: LIMITS.pageSize }, (range) =>
        read({ ...range, descending: true }),
      );
      next ??= page.next;
      return page.rows;
    }
    return {
      stamps: await newest((range) =>
        db.stampEntries.find({ memberId, shopId }, { ...range, orderBy: ['revision', 'id'] }),
      ),
      bookings: await newest((range) =>
        readDiary(context, { memberId }, { ...range, orderBy: ['startAt', 'id'] }),
      ),
      purchases: await newest((range) =>
        db.purchases.find({ memberId, shopId }, { ...range, orderBy: ['createdAt', 'id'] }),
      ),
      phoneLinks: await newest((range) =>
        db.phoneLinks.find({ memberId, shopId }, { ...range, orderBy: ['createdAt'] }),
      ),
      next,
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
    await context.once(() => saveMember(context, id, body));
    return viewMember(context, id);
  }),

  route(membersApi.remove, (context, { params }) =>
    context.once(() => endMembership(context, params.id, 'staff')).then(() => OK),
  ),

  route(membersApi.duplicates, (caller, { params }) =>
    inSnapshot(caller, async (context) => {
      const { shopId, phoneKey } = await activeMembership(context, params.id);
      // Former members too: one who was removed and joined afresh has their history on the old card.
      const others = phoneKey
        ? await context.db.memberships.find({ shopId, phoneKey }, { ...MOST_RECENT, limit: 10 })
        : [];
      return { items: withoutId(await viewMembers(context, others), params.id) };
    }),
  ),
  route(membersApi.merge, async (context, { params, body }) => {
    await context.once(() => mergeMembers(context, params.id, body.memberId, body.pets));
    return viewMember(context, params.id);
  }),
  route(membersApi.erase, (context, { params }) =>
    context.once(() => eraseMember(context, params.id)).then(() => OK),
  ),

  route(membersApi.addPet, async (context, { params, body }) =>
    addPet(context, (await activeMembership(context, params.id)).memberId, body),
  ),
  route(membersApi.updatePet, async (context, { params, body }) => {
    await context.once(() => changePet(context, params.id, body));
    return petOfShop(context, params.id);
  }),
  route(membersApi.lastVisit, async (context, { params, query }) => ({
    visit: await lastVisitOf(context, params.id, query.before),
  })),
  route(membersApi.removePet, (context, { params }) =>
    context.once(() => removePet(context, params.id)).then(() => OK),
  ),

  route(membersApi.adjustStamps, async (context, { params, body }) => {
    await adjustStamps(context, context.staff.id, params.id, body);
    return viewMember(context, params.id);
  }),
];
