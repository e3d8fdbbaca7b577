import { randomUUID } from 'node:crypto';
import { conflict } from '@/domain/refusal';
import type { ContactInput } from '@/domain/schemas/member';
import type { PetInput } from '@/domain/schemas/pet';
import { digitsOf, fold } from '@/domain/search';
import type { Desk } from '../desk';
import type { Rows } from '../store';
import { announceProfile, insertPets } from './profile';

/** The memberships with this name and number. Two people may share a number. */
export async function namesakes(
  { db, shop }: Desk,
  { name, phone }: ContactInput,
  status: 'active' | 'left',
) {
  const digits = digitsOf(phone);
  const members = await db.memberships.find({
    shopId: shop.id,
    status,
    searchText: { containsAll: [digits] },
  });
  return members.filter((member) => fold(member.name) === fold(name) && digitsOf(member.phone) === digits);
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
    lastBought: {},
    petsOnLeaving: [],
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

export const resumeMembership = ({ db, shop, now }: Desk, memberId: string) =>
  db.memberships.update(
    { memberId, shopId: shop.id, status: 'left' },
    { status: 'active', joinedAt: now, lastSeenAt: now, petsOnLeaving: [] },
  );

/** A former member who never had a phone cannot rejoin by QR, so adding them again gives them their card back. */
export async function addAtCounter(
  desk: Desk,
  contact: ContactInput,
  pets: readonly PetInput[],
): Promise<string> {
  const { db } = desk;
  if ((await namesakes(desk, contact, 'active')).length > 0)
    throw conflict('already_member', `${contact.name} is already a member, with this number.`, 'name');
  const left = await namesakes(desk, contact, 'left');
  const former = await db.members.first({
    id: { in: left.map(({ memberId }) => memberId) },
    tokenHash: null,
  });
  if (!former) return (await enrol(desk, contact, pets, null)).id;

  const known = (await db.pets.find({ memberId: former.id, gone: false })).map(({ name }) => fold(name));
  await insertPets(
    desk,
    former.id,
    pets.filter(({ name }) => !known.includes(fold(name))),
  );
  await db.members.update({ id: former.id }, { email: contact.email || undefined });
  await resumeMembership(desk, former.id);
  await announceProfile([desk], former.id);
  return former.id;
}
