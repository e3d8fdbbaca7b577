import * as z from 'zod';
import { changeKey } from './booking';
import { id, instant } from './fields';

export const REMINDER_KINDS = ['food', 'bath'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export const reminder = z.object({
  id,
  shopId: id,
  memberId: id,
  petId: id,
  kind: z.enum(REMINDER_KINDS),
  itemName: z.string().nullable().describe('The food that will run out'),
  dueAt: instant,
  sentAt: instant.nullable(),
});

export const TICK_STATES = ['reminded', 'skipped'] as const;

export const tick = z.object({
  state: z.enum(TICK_STATES, 'Choose reminded or skipped'),
  staffId: id,
  at: instant,
});
export type TickMark = z.infer<typeof tick>;

/** Something in To remind. */
export const tickable = z.object({
  subject: changeKey.describe('Names it for a tick. A new bag, a new bath or a move gives it another'),
  tick: tick.nullable(),
});
export type Tickable = z.infer<typeof tickable>;
