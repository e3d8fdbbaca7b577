import { randomUUID } from 'node:crypto';
import type { ContactInput } from '@/domain/schemas/member';
import type { PetInput } from '@/domain/schemas/pet';
import { digitsOf, fold } from '@/domain/search';
import type { Desk } from '../desk';
import type { Rows } from '../store';
import { announceProfile, insertPets } from './profile';

/** Whether an active member already has this name and number. Two people may share a number. */
export async function hasNamesake({ db, shop }: Desk, { name, phone }: ContactInput) {
  const digits = digitsOf(phone);
  const members = await db.memberships.find({
    shopId: shop.id,
    status: 'active',
    searchText: { containsAll: [digits] },
  });
  return members.some((member) => fold(member.name) === fold(name) && digitsOf(member.phone) === digits);
}

export async function startMembership(
  { db, shop, now }: Desk,
  { id: memberId, name, phone, email }: Rows['members'],
) {
  await db.memberships.insert({
    id: randomUUID(),
    shopId: shop.id,
    memberId,
    joinedAt: now,
    status: 'active',
    lastSeenAt: now,
    revision: shop.revision,
    shared: false,
    name,
    phone,
    email,
    searchText: '',
    stamps: 0,
    freeUsed: 0,
    foodPets: {},
  });
}

/** Makes a new member of this shop. One added at the counter has no token until a phone is linked. */
export async function enrol(
  desk: Desk,
  { name, phone, email = '' }: ContactInput,
  pets: readonly PetInput[],
  tokenHash: string | null,
) {
  const member: Rows['members'] = {
    id: randomUUID(),
    userId: randomUUID(),
    name,
    phone,
    email,
    pushToken: null,
    tokenHash,
    createdAt: desk.now,
  };
  await desk.db.members.insert(member);
  await insertPets(desk, member.id, pets);
  await startMembership(desk, member);
  await announceProfile([desk], member.id);
  return member;
}
