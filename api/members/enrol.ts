import { randomUUID } from 'node:crypto';
import { sortBy } from '@/domain/lists';
import { conflict } from '@/domain/refusal';
import type { ContactInput } from '@/domain/schemas/member';
import type { PetInput } from '@/domain/schemas/pet';
import { digitsOf, fold } from '@/domain/search';
import type { WriteContext } from '../http/idempotency';
import type { ShopContext } from '../shop-context';
import type { Rows } from '../store';
import { changeContact, changePet, insertPets, syncMemberships } from './profile';

/** The memberships with this name and number. Two people may share a number. */
export async function namesakes(
  { db, shop }: ShopContext,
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
  { db, shop, now }: ShopContext,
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
  context: ShopContext,
  { name, phone, email = '' }: ContactInput,
  pets: readonly PetInput[],
  tokenHash: string | null,
  id: string = randomUUID(),
) {
  const member: Rows['members'] = {
    id,
    userId: randomUUID(),
    name,
    phone,
    email,
    pushToken: null,
    tokenHash,
    createdAt: context.now,
  };
  await context.db.members.insert(member);
  await insertPets(context, member.id, pets);
  await startMembership(context, member);
  await syncMemberships([context], member.id);
  return member;
}

/** Applies a new member's form again. A pet that was renamed in it keeps its tag. Answers with the pets that it no longer has. */
export async function correctEnrolment(
  context: WriteContext,
  memberId: string,
  { name, phone, email = '' }: ContactInput,
  inputs: readonly PetInput[],
) {
  const profile = { ...context, memberId, contexts: [context] };
  const unmatched = await context.db.pets.find({ memberId, gone: false });
  const placeOf = (input: PetInput) => unmatched.findIndex((pet) => fold(pet.name) === fold(input.name));
  const added: PetInput[] = [];
  for (const input of sortBy(inputs, (each) => Number(placeOf(each) < 0))) {
    const [pet] = unmatched.splice(Math.max(0, placeOf(input)), 1);
    if (pet) await changePet(profile, pet.id, input);
    else added.push(input);
  }
  await insertPets(context, memberId, added);
  await changeContact(profile, { name, phone, email });
  return unmatched;
}

export const resumeMembership = ({ db, shop, now }: ShopContext, memberId: string) =>
  db.memberships.update(
    { memberId, shopId: shop.id, status: 'left' },
    { status: 'active', joinedAt: now, lastSeenAt: now, petsOnLeaving: [] },
  );

/** A former member who never had a phone cannot rejoin by QR, so adding them again gives them their card back. */
export async function addAtCounter(
  context: ShopContext,
  id: string,
  contact: ContactInput,
  pets: readonly PetInput[],
): Promise<string> {
  const { db } = context;
  if ((await namesakes(context, contact, 'active')).length > 0)
    throw conflict('already_member', `${contact.name} is already a member, with this number.`, 'name');
  const left = await namesakes(context, contact, 'left');
  const former = await db.members.first({
    id: { in: left.map(({ memberId }) => memberId) },
    tokenHash: null,
  });
  if (!former) return (await enrol(context, contact, pets, null, id)).id;

  const known = (await db.pets.find({ memberId: former.id, gone: false })).map(({ name }) => fold(name));
  await insertPets(
    context,
    former.id,
    pets.filter(({ name }) => !known.includes(fold(name))),
  );
  await db.members.update({ id: former.id }, { email: contact.email || undefined });
  await resumeMembership(context, former.id);
  await syncMemberships([context], former.id);
  return former.id;
}
