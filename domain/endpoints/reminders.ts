import * as z from 'zod';
import { diaryEntry } from '../schemas/booking';
import { id, listOf, pageOf, pageQuery } from '../schemas/fields';
import { reminder } from '../schemas/reminder';
import type { Endpoints } from './endpoint';

export const remindersApi = {
  pending: {
    method: 'GET',
    path: '/reminders',
    access: 'counter',
    summary: 'A member’s pending reminders',
    query: z.object({ memberId: id }),
    reply: listOf(reminder),
  },
  due: {
    method: 'GET',
    path: '/reminders/due',
    access: 'counter',
    summary: 'Unsent reminders due within a week either side of now',
    query: pageQuery.omit({ q: true }),
    reply: pageOf(
      reminder.extend({ member: diaryEntry.shape.member, pet: z.object({ id, name: z.string() }) }),
    ),
  },
} satisfies Endpoints;
