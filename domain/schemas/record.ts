import * as z from 'zod';
import { LIMITS } from '../limits';
import { id, instant, named, optionalLine, optionalParagraph } from './fields';

export const CUSTODY_KINDS = ['check_in', 'check_out'] as const;
export type CustodyKind = (typeof CUSTODY_KINDS)[number];

const entry = z.object({ id, petId: id, shopId: id, staffId: id, staffName: z.string() });

const WEIGHT_RANGE = 'Enter a weight from 0.001 to 1000 kg';
export const weightKg = z.number(WEIGHT_RANGE).min(0.001, WEIGHT_RANGE).max(1000, WEIGHT_RANGE);

export const NOTE_OR_WEIGHT: [
  (note: { text: string; weightKg?: number | null }) => unknown,
  { path: string[]; error: string },
] = [(note) => note.text || note.weightKg, { path: ['text'], error: 'Write the note, or enter a weight' }];

export const noteInput = z
  .object({
    ...named,
    text: optionalParagraph().default(''),
    weightKg: weightKg.nullish(),
    corrects: id.nullish().describe('The note that this one strikes through'),
  })
  .refine(...NOTE_OR_WEIGHT);

export const clinicalNote = entry.extend({
  createdAt: instant,
  text: z.string(),
  weightKg: z.number().nullable(),
  corrects: id.nullable(),
  struck: z.boolean(),
});
export type ClinicalNote = z.infer<typeof clinicalNote>;

export const custodyInput = z.object({
  kind: z.enum(CUSTODY_KINDS, 'Choose check_in or check_out'),
  note: optionalLine(LIMITS.reasonLength).nullish(),
});

export const custodyEvent = entry.extend({
  kind: custodyInput.shape.kind,
  at: instant,
  note: z.string().nullable(),
});
