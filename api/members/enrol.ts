import { randomUUID } from 'node:crypto';
import type { Instant } from '@/domain/calendar';
import { sortBy } from '@/domain/lists';
import { memberSearchText, searchTerms } from '@/domain/member-search';
import { phoneKeyOf } from '@/domain/phones';
import { conflict } from '@/domain/refusal';
import { petsAtHome } from '@/domain/sales';
import type { ContactInput } from '@/domain/schemas/member';
import type { PetInput } from '@/domain/schemas/pet';
import { sameName } from '@/domain/search';
import type { ShopContext } from '../shop-context';
import type { Rows } from '../store';
import { petsOf, saveMember } from './contact';
import { changePet, insertMissingPets, insertPets, type NewPet } from './pets';

type Person = Pick<ContactInput, 'name'> & Partial<ContactInput>;

/**
 * The member or former member whom these details describe: the same name and number or, where either has no number, the
 * same name and a pet's. Two people may share a number.
 */
export async function knownAs(context: ShopContext, { name, phone = '' }: Person, pets: readonly PetInput[]) {
  const { db, shop } = context;
  const phoneKey = phoneKeyOf(phone, shop.country);
  const candidates = await db.membershipsNamed(shop.id, memberSearchText({ name, phone: '' }, []).trimEnd());
  const sharesPet = ({ searchText }: Rows['memberships']) =>
    pets.some((pet) =>
      searchText.slice(searchText.indexOf('|')).includes(` ${searchTerms(pet.name, null).join(' ')} `),
    );
  return sortBy(candidates, ({ status }) => status).find((known) =>
    phoneKey && known.phoneKey ? phoneKey === known.phoneKey : sharesPet(known),
  );
}

export const membershipRow = (
  { shop, now }: { shop: Pick<Rows['shops'], 'id' | 'revision' | 'country'>; now: Instant },
  memberId: string,
  { name, phone = '', email = '' }: Person,
  pets: readonly PetInput[],
  phoneKey = phoneKeyOf(phone, shop.country),
): Rows['memberships'] => ({
  id: randomUUID(),
  shopId: shop.id,
  memberId,
  joinedAt: now,
  status: 'active',
  lastSeenAt: now,
  revision: shop.revision,
  name,
  phone,
  email,
  searchText: memberSearchText({ name, phone }, pets),
  phoneKey,
  importId: null,
  importKey: null,
  mergedInto: null,
  erased: false,
  blocked: false,
  wantsReminders: true,
  wantsOffers: true,
  stamps: 0,
  freeUsed: 0,
  foodPets: {},
  lastBought: {},
});

/** Makes someone a member of this shop, under an id that they may already have in another. */
export async function enrol(context: ShopContext, id: string, person: Person, pets: readonly NewPet[]) {
  const { db, now } = context;
  if (!(await db.members.first({ id })))
    await db.members.insert({ id, userId: randomUUID(), createdAt: now });
  await db.memberships.insert(membershipRow(context, id, person, pets));
  await insertPets(context, id, pets);
}

/** Applies a new member's form again. A pet that was renamed in it keeps its tag. Answers with the pets that it no longer has. */
export async function correctEnrolment(
  context: ShopContext,
  memberId: string,
  person: Person,
  inputs: readonly PetInput[],
) {
  const unmatched = petsAtHome({ pets: await petsOf(context, memberId) });
  const placeOf = (input: PetInput) => unmatched.findIndex((pet) => sameName(pet, input));
  const added: PetInput[] = [];
  for (const input of sortBy(inputs, (each) => Number(placeOf(each) < 0))) {
    const [pet] = unmatched.splice(Math.max(0, placeOf(input)), 1);
    // A returning member's own pet is not the one that the form made.
    if (pet && (sameName(pet, input) || !(await context.db.isReferenced(context.shop.id, 'pet', pet.id))))
      await changePet(context, pet.id, input);
    else added.push(input);
  }
  await insertPets(context, memberId, added);
  await saveMember(context, memberId, person);
  return unmatched;
}

export const resumeMembership = ({ db, shop, now }: ShopContext, memberId: string) =>
  db.memberships.update(
    { memberId, shopId: shop.id, status: 'left' },
    { status: 'active', blocked: false, joinedAt: now, lastSeenAt: now, revision: shop.revision },
  );

/** Adding a former member again gives them their card back. */
export async function addAtCounter(
  context: ShopContext,
  id: string,
  person: Person,
  pets: readonly PetInput[],
) {
  const known = await knownAs(context, person, pets);
  if (!known) return enrol(context, id, person, pets);
  if (known.status === 'active')
    throw conflict(
      'already_member',
      `${known.name} is already a member, with this ${person.phone && known.phone ? 'number' : 'pet'}.`,
      'name',
    );
  await resumeMembership(context, known.memberId);
  await insertMissingPets(context, known.memberId, pets);
  await saveMember(context, known.memberId, {
    phone: person.phone || undefined,
    email: person.email || undefined,
  });
  return known.memberId;
}
