import * as z from 'zod';
import { diaryEntry } from '../schemas/booking';
import { id, listOf, pageOf, pageQuery } from '../schemas/fields';
import { reminder, tick, tickable } from '../schemas/reminder';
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
    summary: 'Reminders that are overdue or due within a week. A ticked one stays until the day ends',
    query: pageQuery.omit({ q: true }),
    reply: pageOf(
      reminder.extend({
        ...tickable.shape,
        member: diaryEntry.shape.member,
        pet: z.object({ id, name: z.string() }),
      }),
    ),
  },
  tomorrow: {
    method: 'GET',
    path: '/reminders/tomorrow',
    access: 'counter',
    summary: 'The bookings to remind people of: tomorrow’s, or those of the next day that the shop opens',
    reply: listOf(diaryEntry.extend(tickable.shape)),
  },
  count: {
    method: 'GET',
    path: '/reminders/count',
    access: 'counter',
    summary: 'How many of each are not ticked',
    reply: z.object({ due: z.int(), tomorrow: z.int() }),
  },
  tick: {
    method: 'PUT',
    path: '/reminders/tick',
    access: 'staff',
    summary: 'Tick one off, or undo that with null. The first tick stands',
    body: z.object({ subject: tickable.shape.subject, state: tick.shape.state.nullable() }),
    reply: tickable,
  },
} satisfies Endpoints;
