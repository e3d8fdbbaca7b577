import * as z from 'zod';
import { LIMITS } from '../limits';
import type { Reading } from '../typed-number';

export const id = z.uuid('That is not a valid id').toLowerCase();

const inOurEra = (text: string) => text >= '1900' && text < '3000';

export const instant = z
  .string('Enter a date and time')
  // ISO 8601 lets the seconds be left out.
  .overwrite((text) => text.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00'))
  .check(z.iso.datetime({ offset: true, abort: true, error: 'Enter a real date and time' }))
  .refine(inOurEra, { abort: true, error: 'That year is out of range' })
  .overwrite((text) => new Date(text).toISOString());

export const day = z.iso
  .date({ abort: true, error: 'Enter a real date' })
  .refine(inOurEra, 'That year is out of range');

export function wholeNumber(min: number, max: number) {
  const error = `Enter a whole number from ${min} to ${max}`;
  return z.int(error).min(min, error).max(max, error);
}

export const priceCents = wholeNumber(0, LIMITS.priceCents);

// Control characters other than tab and line breaks, and half a surrogate pair, which PostgreSQL cannot keep.
const UNKEEPABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff]/u;

const keepable = (max: number, missing: string) =>
  z
    .string(missing)
    .trim()
    .normalize()
    .max(max, `Use at most ${max} characters`)
    .refine((text) => !UNKEEPABLE.test(text), 'Remove the hidden characters and try again');

/** One line that may be empty, with its spaces tidied. */
export const optionalLine = (max: number, missing = 'Enter some text') =>
  keepable(max, missing).overwrite((text) => text.replace(/\s+/g, ' '));

export const line = (missing: string, max: number = LIMITS.nameLength) =>
  optionalLine(max, missing).min(1, missing);

export const optionalParagraph = (max: number = LIMITS.noteLength) => keepable(max, 'Enter some text');

const EMAIL = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

export const optionalEmail = optionalLine(LIMITS.emailLength, 'Enter an email address')
  .toLowerCase()
  .refine((text) => text === '' || EMAIL.test(text), 'Enter an email such as name@example.com');

export const email = optionalEmail.min(1, 'Enter an email address');

export const optionalPhone = optionalLine(LIMITS.phoneLength, 'Enter a phone number')
  // A number copied from a phone's contacts brings direction marks and its own kind of hyphen.
  .overwrite((text) =>
    text
      .normalize('NFKC')
      .replace(/[\u200e\u200f\u202a-\u202e]/g, '')
      .replace(/[\u2010-\u2015]/g, '-'),
  )
  .regex(/^([+( ]*(\d[ ()./-]*){5,17})?$/, 'Enter a phone number, in digits');
export const phone = optionalPhone.min(1, 'Enter a phone number');

/** A text field that holds a number, read by `readMoney` or `readNumber`. */
export const typedNumber = (read: (text: string) => Reading) =>
  z.string().transform((text, context) => {
    const reading = read(text);
    if ('value' in reading) return reading.value;
    context.addIssue({ code: 'custom', message: reading.problem });
    return z.NEVER;
  });

export const password = z
  .string('Enter the password')
  .min(1, 'Enter the password')
  .max(LIMITS.passwordLength, `Use at most ${LIMITS.passwordLength} characters`);
export const credentials = z.object({ email, password });

/** For the body of a call that makes a record. */
export const named = {
  id: id
    .optional()
    .describe('Names the new record. Sending it again corrects that record, and never makes a second'),
};

export const byId = z.object({ id });

export const listOf = <Item extends z.ZodType>(item: Item) => z.object({ items: z.array(item) });

export const ok = z.object({ ok: z.boolean() });

/** What became of a record that the owner asked to delete. */
export const removal = z.object({ outcome: z.enum(['deleted', 'archived']) });

export const pageQuery = z.object({
  q: optionalLine(LIMITS.nameLength).default(''),
  limit: z.coerce.number<number>().pipe(wholeNumber(1, LIMITS.pageSize)).default(30),
  cursor: z
    .string()
    .regex(/^\d{1,7}$/, 'Use the "next" of the page before')
    .optional(),
});

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  listOf(item).extend({ next: z.string().optional() });
