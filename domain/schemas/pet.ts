import * as z from 'zod';
import { LIMITS } from '../limits';
import { day, id, line, optionalLine, optionalParagraph } from './fields';

export const SPECIES = ['dog', 'cat', 'rabbit', 'bird', 'other'] as const;
export type Species = (typeof SPECIES)[number];

export const petInput = z.object({
  name: line('Enter the pet’s name'),
  species: z.enum(SPECIES, 'Choose the kind of animal'),
  breed: optionalLine(LIMITS.nameLength).nullish(),
  birthDate: day.nullish(),
});
export type PetInput = z.infer<typeof petInput>;

export const petInputs = z
  .array(petInput)
  .max(LIMITS.petsPerMember, `A member can have at most ${LIMITS.petsPerMember} pets`);

export const pet = petInput.extend({
  id,
  memberId: id,
  breed: z.string().nullable(),
  birthDate: day.nullable(),
  tagCode: z.string(),
  otherTagCodes: z.array(z.string()).describe('The tags of pets that were merged into this one'),
  gone: z.boolean().describe('No longer with its owner'),
});
export type Pet = z.infer<typeof pet>;

/** For handling and the cut. They are one shop's own, and are in no reply to the member. */
export const petNotes = z.object({
  warning: optionalLine(LIMITS.warningLength),
  note: optionalParagraph(LIMITS.petNoteLength),
});
export type PetNotes = z.infer<typeof petNotes>;

export const shopPet = pet.extend(petNotes.shape);
export type ShopPet = z.infer<typeof shopPet>;

export const petChanges = petInput.extend({ gone: pet.shape.gone }).partial();
export type PetChanges = z.infer<typeof petChanges>;
