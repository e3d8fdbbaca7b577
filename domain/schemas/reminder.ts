import * as z from 'zod';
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
