import * as z from 'zod';
import type { Day } from '@/domain/calendar';
import { LIMITS } from '@/domain/limits';
import type { ListField, RowNote } from '@/domain/schemas/list';
import type { Shop } from '@/domain/schemas/shop';
import { readNumber } from '@/domain/typed-number';

/** What reading a list needs to know of the shop. */
export type ListSettings = Pick<Shop, 'country' | 'currency' | 'formats'> & { today: Day };

export interface SheetRow {
  number: number;
  /** From our own export, so its cells are taken as they are. */
  exported: boolean;
  /** The cells of every column that is this field, in order. */
  all(field: ListField): string[];
  /** The first of those that is filled. */
  text(field: ListField): string;
  /** The headers of the same columns. */
  titles(field: ListField): string[];
}

/** What a reader makes of the rows. A record can come from several. */
export interface ListReading<Entry> {
  entries: (Entry & { row: number })[];
  leftOut: RowNote[];
  remarks: RowNote[];
  notes: string[];
}

/** Thrown to leave a row out. */
export class RowProblem extends Error {}

export const quoted = (text: string) =>
  `“${text.length > 40 ? `${[...text].slice(0, 40).join('')}…` : text}”`;

export const wrong = (label: string, text: string, advice: string) =>
  new RowProblem(`${label} is ${quoted(text)}. ${advice}.`);

export const withoutPlaceholder = (text: string) =>
  /^([-–—?.]+|n\/?a|none|null|unknown)$/i.test(text) ? '' : text;

export const wasShortened = (text: string) => /^\d([.,]\d+)?E\+?\d+$/i.test(text);

/** Checks a cell by the same rules as a form's field. */
export function checkedCell<Value>(label: string, text: string, schema: z.ZodType<Value>): Value {
  const { data, error } = schema.safeParse(text);
  if (error) throw wrong(label, text, String(error.issues[0]?.message));
  return data;
}

export function wholeCell(label: string, text: string, most: number) {
  if (!withoutPlaceholder(text)) return null;
  const reading = readNumber(text.replace(/\s*(days?|stamps?|(\/|of)\s*10)$/i, ''), 0);
  if (!('value' in reading) || reading.value > most)
    throw wrong(label, text, `Use a whole number${'value' in reading ? ` up to ${most}` : ''}`);
  return reading.value;
}

export function yesNoCell(label: string, text: string) {
  if (!text) return null;
  if (/^(y|yes|true|1|x)$/i.test(text)) return true;
  if (/^(n|no|false|0)$/i.test(text)) return false;
  throw wrong(label, text, 'Use Yes or No');
}

/** Reads each row, setting aside those that throw a RowProblem. */
export function readRows<Entry>(
  rows: readonly SheetRow[],
  nameOf: (row: SheetRow) => string,
  read: (row: SheetRow, name: string, remark: (reason: string) => void) => Entry,
) {
  const reading: ListReading<Entry> = { entries: [], leftOut: [], remarks: [], notes: [] };
  for (const row of rows) {
    const name = nameOf(row);
    const noteOf = (reason: string) => ({ row: row.number, name: name.slice(0, LIMITS.nameLength), reason });
    try {
      if (!row.exported && /^(grand |sub-? ?)?totals?:?$/i.test(name))
        throw new RowProblem('This row is a total.');
      const remarks: RowNote[] = [];
      reading.entries.push({ ...read(row, name, (reason) => remarks.push(noteOf(reason))), row: row.number });
      reading.remarks.push(...remarks);
    } catch (error) {
      if (!(error instanceof RowProblem)) throw error;
      reading.leftOut.push(noteOf(error.message));
    }
  }
  return reading;
}
