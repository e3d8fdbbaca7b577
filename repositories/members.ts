import { queryOptions } from '@tanstack/react-query';
import type { ReplyOf } from '@/domain/endpoints/endpoint';
import { joinApi } from '@/domain/endpoints/join';
import { membersApi } from '@/domain/endpoints/members';
import { upsert } from '@/domain/lists';
import type { ContactInput } from '@/domain/schemas/member';
import type { Pet, PetChanges, PetInput } from '@/domain/schemas/pet';
import { byName } from '@/domain/search';
import { pagedQuery } from './cache';
import { cachedMembers, cacheMember, dropMember, editMember } from './roster';
import { type BodyOf, read, type Send } from './server';

export type MemberHistory = ReplyOf<typeof membersApi.history>;

/** For someone whom the roster lacks. It adds them to it. */
export const memberQuery = (id: string) =>
  queryOptions({
    queryKey: ['member', id],
    gcTime: 0,
    queryFn: () => read(membersApi.get, { params: { id } }).then(cacheMember),
  });

export const searchQuery = (q: string) =>
  pagedQuery(['search', q], (cursor) => read(membersApi.search, { query: { q, cursor } }));

export const historyQuery = (id: string) =>
  queryOptions({ queryKey: ['history', id], queryFn: () => read(membersApi.history, { params: { id } }) });

export async function ownerOfTag(tagCode: string) {
  const held = cachedMembers()
    .flatMap(({ pets }) => pets)
    .find((each) => each.tagCode === tagCode);
  if (held) return { memberId: held.memberId, petId: held.id };
  const found = await read(membersApi.byTag, { params: { code: tagCode } });
  return { memberId: cacheMember(found.member).id, petId: found.petId };
}

const cachePet = (saved: Pet) =>
  editMember(saved.memberId, ({ pets }) => ({ pets: byName(upsert(pets, saved)) }));

export const memberWrites = (send: Send) => ({
  add: (body: BodyOf<typeof membersApi.create>) => send(membersApi.create, { body }).then(cacheMember),
  update: (id: string, body: Partial<ContactInput>) =>
    send(membersApi.update, { params: { id }, body }).then(cacheMember),
  remove: (id: string) => send(membersApi.remove, { params: { id } }).then(() => dropMember(id)),
  addPet: (id: string, body: PetInput & { id: string }) =>
    send(membersApi.addPet, { params: { id }, body }).then(cachePet),
  updatePet: (id: string, body: PetChanges) =>
    send(membersApi.updatePet, { params: { id }, body }).then(cachePet),
  adjustStamps: (id: string, body: BodyOf<typeof membersApi.adjustStamps>) =>
    send(membersApi.adjustStamps, { params: { id }, body }).then(cacheMember),
  offerLink: (id: string) => send(joinApi.offerLink, { params: { id } }),
});
