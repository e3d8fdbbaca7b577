import * as z from 'zod';
import { booking, bookingInput, diaryEntry, moveInput, outcomeInput } from '../schemas/booking';
import { byId, day, listOf, named } from '../schemas/fields';
import type { Endpoints } from './endpoint';
import { writeReply } from './write-reply';

export const diaryApi = {
  day: {
    method: 'GET',
    path: '/bookings',
    access: 'counter',
    summary: 'A day’s bookings, by time',
    query: z.object({ date: day }),
    reply: listOf(diaryEntry),
  },
  get: {
    method: 'GET',
    path: '/bookings/:id',
    access: 'counter',
    summary: 'One booking',
    params: byId,
    reply: diaryEntry,
  },
  create: {
    method: 'POST',
    path: '/bookings',
    access: 'staff',
    summary: 'Add a booking',
    body: bookingInput.extend(named),
    reply: diaryEntry,
  },
  move: {
    method: 'POST',
    path: '/bookings/:id/move',
    access: 'staff',
    summary: 'Move a booking to another time',
    params: byId,
    body: moveInput,
    reply: diaryEntry,
  },
  setStatus: {
    method: 'PATCH',
    path: '/bookings/:id',
    access: 'queued',
    summary: 'Mark a booking done, no-show or cancelled, or undo that with "booked"',
    params: byId,
    body: outcomeInput,
    reply: writeReply.extend({ booking }),
  },
} satisfies Endpoints;
