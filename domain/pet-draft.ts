import * as z from 'zod';
import { day } from './schemas/fields';
import { contact } from './schemas/member';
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

/** A new member's form, at the counter and on the join page. */
export const contactWithPets = contact.extend({ pets: z.array(petDraft) });
