import * as z from 'zod';
import { LIMITS } from './limits';
import { day, optionalLine } from './schemas/fields';
import { contact, shopContact } from './schemas/member';
import { SCOPES } from './schemas/permission';
import { type Pet, petInput } from './schemas/pet';

/** A birth date is typed in three boxes, so that 01/02 is never ambiguous. The form holds them as "year-month-day". */
const typedDate = z.string().transform((text, context) => {
  const [year = '', ...rest] = text.normalize('NFKC').replace(/\s/g, '').split('-');
  if (!year && !rest.join('')) return null;
  const date = day.safeParse([year, ...rest.map((part) => part.padStart(2, '0'))].join('-')).data;
  if (!date)
    context.addIssue({
      code: 'custom',
      message: year.length === 4 ? 'Enter a real day and month' : 'Enter the year in full, such as 2021',
    });
  return date ?? z.NEVER;
});

export const petDraft = petInput.extend({
  breed: petInput.shape.breed.unwrap().unwrap(),
  birthDate: typedDate,
});

export const draftOf = (pet?: Pet): z.input<typeof petDraft> => ({
  name: pet?.name ?? '',
  species: pet?.species ?? 'dog',
  breed: pet?.breed ?? '',
  birthDate: pet?.birthDate ?? '',
});

const optionalPet = petDraft
  .extend({ name: optionalLine(LIMITS.nameLength) })
  .refine(({ name, breed, birthDate }) => name || !(breed || birthDate), {
    path: ['name'],
    error: 'Enter the pet’s name',
  });

/** A new member's form at the counter, where a name is enough. */
export const counterEnrolment = shopContact.extend({
  pets: z.array(optionalPet).transform((pets) => pets.filter(({ name }) => name)),
});

/** The join page's form. */
export const joinDraft = contact.extend({ pets: z.array(petDraft), permissions: z.array(z.enum(SCOPES)) });
