import * as z from 'zod';
import { LIMITS } from '../limits';
import { id, instant } from './fields';

export const LIST_KINDS = ['members', 'products'] as const;
export type ListKind = (typeof LIST_KINDS)[number];

/** What a column of each kind of list can be. */
export const COLUMN_WORDS = {
  members: {
    name: 'Name',
    firstName: 'First name',
    middleName: 'Middle name',
    lastName: 'Last name',
    phone: 'Phone',
    email: 'Email',
    pet: 'Pet',
    species: 'Species',
    breed: 'Breed',
    birthday: 'Pet’s birthday',
    notes: 'Notes',
    warning: 'Warning',
    stamps: 'Stamps',
    lastBath: 'Last bath',
    gone: 'Pet gone',
    wantsReminders: 'Wants reminders',
    wantsOffers: 'Wants offers',
    wagtillId: 'Wagtill ID',
  },
  products: {
    name: 'Name',
    variation: 'Variation',
    price: 'Price',
    barcode: 'Barcode',
    packDays: 'Pack days',
    isFood: 'Food',
    archived: 'Archived',
    wagtillId: 'Wagtill ID',
  },
};
export type ListField = keyof typeof COLUMN_WORDS.members | keyof typeof COLUMN_WORDS.products;

const rowNote = z.object({
  row: z.int().describe('As a spreadsheet numbers it'),
  name: z.string(),
  reason: z.string(),
});
export type RowNote = z.infer<typeof rowNote>;

export const importReport = z.object({
  id: id.nullable().describe('For undoing it. Null in a preview'),
  columns: z.array(
    z.object({
      title: z.string(),
      field: z.string().describe('Empty if it is not used'),
      samples: z.array(z.string()),
    }),
  ),
  problem: z.string().nullable().describe('In a preview, a needed column that is missing'),
  added: z.int(),
  pets: z.int(),
  existing: z.int().describe('Already here, and left as they are'),
  leftOut: z.array(rowNote),
  leftOutCsv: z.string().describe('Those rows as a file to mend'),
  remarks: z.array(rowNote).describe('Rows that are read without some detail'),
  notes: z
    .array(z.string())
    .describe('How the file was read: an ambiguous date spelt out, and sheets that were not used'),
});
export type ImportReport = z.infer<typeof importReport>;

export const pastImport = z.object({ id, kind: z.enum(LIST_KINDS), at: instant, added: z.int() });
export type PastImport = z.infer<typeof pastImport>;

export const FILE_TOO_LARGE = `That file is over ${LIMITS.listBytes / 1024 ** 2} MB. Split it into smaller ones.`;
