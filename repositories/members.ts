import { queryOptions } from '@tanstack/react-query';
import type { Day } from '@/domain/calendar';
import type { ReplyOf } from '@/domain/endpoints/endpoint';
import { membersApi } from '@/domain/endpoints/members';
import { upsert, withoutId } from '@/domain/lists';
import type { Pet, PetInput, ShopPet } from '@/domain/schemas/pet';
import { byName } from '@/domain/search';
import { hasTag } from '@/domain/tag-code';
import { cache, pagedQuery } from './cache';
import { saveCacheSoon } from './persistence';
import { cachedMembers, cacheMember, dropMember, editMember } from './roster';
import { type BodyOf, itemsOf, read, type Send } from './server';

export type MemberHistory = ReplyOf<typeof membersApi.history>;

/** For someone whom the roster lacks. It adds them to it. */
export const memberQuery = (id: string) =>
  queryOptions({
    queryKey: ['member', id],
    gcTime: 0,
    queryFn: () => read(membersApi.get, { params: { id } }).then(cacheMember),
  });

export const searchQuery = (q: string, status?: 'left') =>
  pagedQuery(['search', q, status], (cursor) => read(membersApi.search, { query: { q, status, cursor } }));

export const lastVisitQuery = (id: string, before: Day) =>
  queryOptions({
    queryKey: ['last visit', id, before],
    queryFn: () => read(membersApi.lastVisit, { params: { id }, query: { before } }),
  });

export const duplicatesQuery = (id: string) =>
  queryOptions({
    queryKey: ['duplicates', id],
    queryFn: () => read(membersApi.duplicates, { params: { id } }).then(itemsOf),
  });

/** Drops every cached list that names one of these members. Those on screen are read again. */
export function forgetMembers(ids: readonly string[]) {
  void cache.resetQueries({
    predicate: ({ queryKey, state }) =>
      queryKey[0] !== 'roster' && ids.some((id) => JSON.stringify(state.data ?? '').includes(id)),
  });
  void saveCacheSoon();
}

export const historyQuery = (id: string) =>
  pagedQuery(['history', id], (cursor) => read(membersApi.history, { params: { id }, query: { cursor } }));

export const cachedPetWithTag = (tagCode: string | null) =>
  cachedMembers()
    .flatMap(({ pets }) => pets)
    .find((each) => hasTag(each, tagCode));

export async function ownerOfTag(tagCode: string) {
  const held = cachedPetWithTag(tagCode);
  if (held) return { memberId: held.memberId, petId: held.id };
  const found = await read(membersApi.byTag, { params: { code: tagCode } });
  return { memberId: cacheMember(found.member).id, petId: found.petId };
}

const cachePet = (saved: ShopPet) =>
  editMember(saved.memberId, ({ pets }) => ({ pets: byName(upsert(pets, saved)) }));

export const memberWrites = (send: Send) => ({
  add: (body: BodyOf<typeof membersApi.create>) => send(membersApi.create, { body }).then(cacheMember),
  update: (id: string, body: BodyOf<typeof membersApi.update>) =>
    send(membersApi.update, { params: { id }, body }).then(cacheMember),
  remove: (id: string) => send(membersApi.remove, { params: { id } }).then(() => dropMember(id)),
  addPet: (id: string, body: PetInput & { id: string }) =>
    send(membersApi.addPet, { params: { id }, body }).then(cachePet),
  updatePet: (id: string, body: BodyOf<typeof membersApi.updatePet>) =>
    send(membersApi.updatePet, { params: { id }, body }).then(cachePet),
  adjustStamps: (id: string, body: BodyOf<typeof membersApi.adjustStamps>) =>
    send(membersApi.adjustStamps, { params: { id }, body }).then(cacheMember),
  async removePet({ id, memberId }: Pet) {
    await send(membersApi.removePet, { params: { id } });
    editMember(memberId, ({ pets }) => ({ pets: withoutId(pets, id) }));
  },
  async merge(id: string, body: BodyOf<typeof membersApi.merge>) {
    cacheMember(await send(membersApi.merge, { params: { id }, body }));
    dropMember(body.memberId);
  },
  erase: (id: string) => send(membersApi.erase, { params: { id } }).then(() => dropMember(id)),
});
