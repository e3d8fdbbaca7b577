import { randomUUID } from 'node:crypto';
import { type Instant, plusMinutes } from '@/domain/calendar';
import { LIMITS } from '@/domain/limits';
import { invalid } from '@/domain/refusal';
import type { ContactInput } from '@/domain/schemas/member';
import type { Pet, PetChanges, PetInput } from '@/domain/schemas/pet';
import { REMINDER_KINDS } from '@/domain/schemas/reminder';
import { memberSearchText } from '@/domain/search';
import { cancelUpcoming } from '../diary/outcomes';
import type { WriteContext } from '../http/idempotency';
import { refreshReminder } from '../reminders/refresh';
import { newTagCode } from '../secrets';
import { found, type ShopContext } from '../shop-context';
import { viewAnyMember } from './view';

/** A member's own details, with a locked desk at each shop that sees them. */
export interface Profile extends Pick<WriteContext, 'db' | 'now' | 'once' | 'create'> {
  memberId: string;
  contexts: readonly ShopContext[];
}

/** Tells each shop's search and tablets that the member's details or pets changed. */
export async function syncMemberships(contexts: readonly ShopContext[], memberId: string) {
  for (const { db, shop } of contexts) {
    const { name, phone, email } = found(await db.members.first({ id: memberId }), 'Member');
    const searchText = memberSearchText({ name, phone }, await db.pets.find({ memberId }));
    await db.memberships.update(
      { memberId, shopId: shop.id, status: 'active' },
      { name, phone, email, searchText, revision: shop.revision },
    );
  }
}

function checkBirthDate(birthDate: string | null | undefined, now: Instant, field: string) {
  const latestDateOnEarth = plusMinutes(now, 14 * 60).slice(0, 10);
  if (birthDate && birthDate > latestDateOnEarth)
    throw invalid(field, 'A birth date cannot be in the future');
}

export async function insertPets(
  { db, now }: Pick<ShopContext, 'db' | 'now'>,
  memberId: string,
  inputs: readonly (PetInput & { id?: string })[],
) {
  const held = await db.pets.find({ memberId }, { only: ['id'] });
  if (held.length + inputs.length > LIMITS.petsPerMember)
    throw invalid('name', `A member can have at most ${LIMITS.petsPerMember} pets`);
  const pets: Pet[] = [];
  for (const [index, { id = randomUUID(), name, species, breed, birthDate = null }] of inputs.entries()) {
    checkBirthDate(birthDate, now, `pets.${index}.birthDate`);
    const pet = {
      id,
      memberId,
      name,
      species,
      breed: breed || null,
      birthDate,
      tagCode: newTagCode(),
      gone: false,
    };
    pets.push(pet);
  }
  await db.insertPets(pets);
}

export async function changeContact({ db, memberId, contexts }: Profile, changes: Partial<ContactInput>) {
  await db.members.update({ id: memberId }, changes);
  await syncMemberships(contexts, memberId);
}

export async function addPet(
  profile: Profile,
  { id: name, ...input }: PetInput & { id?: string },
): Promise<Pet> {
  const { db, memberId, contexts, now } = profile;
  checkBirthDate(input.birthDate, now, 'birthDate');
  const id = await profile.create(db.pets, name, {
    async insert(petId) {
      // With no id, this is all that tells a repeat from a second pet.
      if (!name && (await db.pets.first({ memberId, name: input.name, species: input.species, gone: false })))
        throw invalid('name', `${input.name} is already on this card`);
      await insertPets(profile, memberId, [{ ...input, id: petId }]);
      await syncMemberships(contexts, memberId);
    },
    correct: (petId) => changePet(profile, petId, input),
  });
  return found(await db.pets.first({ id }), 'Pet');
}

export async function updatePet(profile: Profile, id: string, changes: PetChanges): Promise<Pet> {
  await profile.once(() => changePet(profile, id, changes));
  return found(await profile.db.pets.first({ id }), 'Pet');
}

export async function changePet(
  { db, now, memberId, contexts }: Profile,
  id: string,
  input: PetChanges,
): Promise<Pet> {
  const before = found(await db.pets.first({ id, memberId }), 'Pet');
  checkBirthDate(input.birthDate, now, 'birthDate');
  const changes = input.breed === '' ? { ...input, breed: null } : input;
  const pet = { ...before, ...changes };
  await db.pets.update({ id }, changes);
  for (const context of pet.gone === before.gone ? [] : contexts) {
    if (pet.gone) await cancelUpcoming(context, { memberId, petId: id });
    const member = await viewAnyMember(context, memberId);
    for (const kind of REMINDER_KINDS) await refreshReminder(context, member, id, kind);
  }
  await syncMemberships(contexts, memberId);
  return pet;
}
