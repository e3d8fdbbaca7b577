import { randomUUID } from 'node:crypto';
import { type Day, dayOf, dayRange } from '@/domain/calendar';
import { LIMITS } from '@/domain/limits';
import { conflict, invalid } from '@/domain/refusal';
import type { Pet, PetChanges, PetInput, PetNotes } from '@/domain/schemas/pet';
import { REMINDER_KINDS } from '@/domain/schemas/reminder';
import { sameName } from '@/domain/search';
import { readTagCode } from '@/domain/tag-code';
import { cancelUpcoming } from '../diary/outcomes';
import type { WriteContext } from '../http/idempotency';
import { refreshReminder } from '../reminders/refresh';
import { newTagCode } from '../secrets';
import { found, type ShopContext } from '../shop-context';
import type { Rows } from '../store';
import { petsOf, saveMember } from './contact';
import { viewMember } from './view';

export type NewPet = PetInput & Partial<Pick<Pet, 'id' | 'tagCode' | 'gone'>>;

export const petOfShop = async ({ db, shop }: ShopContext, id: string) =>
  found(await db.pets.first({ id, shopId: shop.id, mergedInto: null }), 'Pet');

export function checkBirthDate(
  { shop, now }: ShopContext,
  { birthDate }: Pick<PetInput, 'birthDate'>,
  field = 'birthDate',
) {
  if (birthDate && birthDate > dayOf(shop, now)) throw invalid(field, 'A birth date cannot be in the future');
}

export function checkPetCount(count: number) {
  if (count > LIMITS.petsPerMember)
    throw invalid('name', `A member can have at most ${LIMITS.petsPerMember} pets`);
}

export const petRow = (
  shopId: string,
  memberId: string,
  { id = randomUUID(), tagCode = newTagCode(), gone = false, name, species, breed, birthDate = null }: NewPet,
): Rows['pets'] => ({
  id,
  shopId,
  memberId,
  name,
  species,
  breed: breed || null,
  birthDate,
  tagCode,
  otherTagCodes: [],
  gone,
  warning: '',
  note: '',
  mergedInto: null,
  lastCustody: null,
  importedBathAt: null,
  stayDismissed: false,
});

export async function insertPets(context: ShopContext, memberId: string, inputs: readonly NewPet[]) {
  checkPetCount((await petsOf(context, memberId)).length + inputs.length);
  inputs.forEach((input, index) => checkBirthDate(context, input, `pets.${index}.birthDate`));
  await context.db.insertMany(
    'pets',
    inputs.map((input) => petRow(context.shop.id, memberId, input)),
  );
}

/** Adds those that are not on the card by name. */
export async function insertMissingPets(context: ShopContext, memberId: string, inputs: readonly PetInput[]) {
  const known = await petsOf(context, memberId);
  await insertPets(
    context,
    memberId,
    inputs.filter((input) => !known.some((each) => !each.gone && sameName(each, input))),
  );
}

export async function addPet(
  context: WriteContext,
  memberId: string,
  { id: name, tagCode, ...input }: NewPet,
) {
  const { db, shop } = context;
  checkBirthDate(context, input);
  const id = await context.create({ first: (where) => db.pets.first({ ...where, shopId: shop.id }) }, name, {
    async insert(petId) {
      // With no id, this is all that tells a repeat from a second pet.
      if (
        !name &&
        (await petsOf(context, memberId)).some(
          (each) => !each.gone && each.name === input.name && each.species === input.species,
        )
      )
        throw invalid('name', `${input.name} is already on this card`);
      await insertPets(context, memberId, [{ ...input, id: petId, tagCode }]);
      await saveMember(context, memberId);
    },
    correct: (petId) => changePet(context, petId, input),
  });
  return petOfShop(context, id);
}

export async function changePet(
  context: ShopContext,
  id: string,
  input: PetChanges & Partial<PetNotes>,
  by: 'member' | 'staff' = 'staff',
) {
  const { memberId, shopId, gone } = await petOfShop(context, id);
  checkBirthDate(context, input);
  await context.db.pets.update({ id, shopId }, input.breed === '' ? { ...input, breed: null } : input);
  await saveMember(context, memberId);
  if (input.gone === undefined || input.gone === gone) return;
  if (input.gone) await cancelUpcoming(context, { memberId, petId: id }, by);
  const owner = await viewMember(context, memberId);
  for (const kind of REMINDER_KINDS) await refreshReminder(context, owner, id, kind);
}

export async function checkPetUnused(context: ShopContext, id: string) {
  const pet = await petOfShop(context, id);
  if (await context.db.isReferenced(pet.shopId, 'pet', id))
    throw conflict('pet_in_use', `${pet.name} has a history here. Tick “No longer with this owner” instead.`);
  return pet;
}

export async function removePet(context: ShopContext, id: string) {
  const { memberId, shopId } = await checkPetUnused(context, id);
  await context.db.reminders.remove({ petId: id, shopId });
  await context.db.pets.update({ id, shopId }, { mergedInto: id, gone: true });
  await saveMember(context, memberId);
}

/** The pet that wears this tag, if it is on a card in this shop. */
export async function petWithTag({ db, shop }: ShopContext, text: string) {
  const tagged = await db.pets.first({ tagCode: readTagCode(text) ?? '', shopId: shop.id });
  return tagged?.mergedInto
    ? db.pets.first({ id: tagged.mergedInto, shopId: shop.id, mergedInto: null })
    : tagged;
}

/** A pet's latest done visit or walk-in service before a day. */
export async function lastVisitOf(context: ShopContext, petId: string, before: Day) {
  const { db, shop } = context;
  const { memberId, shopId } = await petOfShop(context, petId);
  const [pet, lt] = [{ memberId, shopId, petId }, dayRange(shop, before).gte];
  const done = await db.bookings.first(
    { ...pet, status: 'done', startAt: { lt } },
    { orderBy: ['startAt'], descending: true },
  );
  const sold = await db.purchases.first(
    { ...pet, productId: null, bookingId: null, voidedAt: null, createdAt: { lt } },
    { orderBy: ['createdAt'], descending: true },
  );
  if (sold && sold.createdAt > (done?.startAt ?? ''))
    return { at: sold.createdAt, serviceName: sold.itemName };
  return done ? { at: done.startAt, serviceName: done.serviceName } : null;
}
