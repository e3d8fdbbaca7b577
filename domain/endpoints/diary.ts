import * as z from 'zod';
import { LIMITS } from '../limits';
import {
  block,
  blockInput,
  booking,
  changeKey,
  diaryEntry,
  moveInput,
  outcomeInput,
  partyInput,
  timeSpan,
} from '../schemas/booking';
import { byId, day, listOf, named, ok } from '../schemas/fields';
import { shopChanges } from '../schemas/shop';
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
  month: {
    method: 'GET',
    path: '/bookings/month',
    access: 'counter',
    summary: 'How much is booked on each day of a date’s month',
    query: z.object({ date: day }),
    reply: listOf(z.object({ date: day, bookings: z.int(), minutes: z.int() })),
  },
  unseen: {
    method: 'GET',
    path: '/bookings/new',
    access: 'counter',
    summary: 'Bookings and cancellations from phones that nobody has seen, by time',
    reply: listOf(diaryEntry),
  },
  markSeen: {
    method: 'POST',
    path: '/bookings/seen',
    access: 'staff',
    summary: 'Mark these as seen, unless they have changed again',
    body: z.object({ changeIds: z.array(changeKey).max(LIMITS.pageSize) }),
    reply: ok,
  },
  affected: {
    method: 'POST',
    path: '/bookings/affected',
    access: 'staff',
    summary: 'The bookings that new hours or a block would leave outside',
    readOnly: true,
    body: z.object({ hours: shopChanges.shape.hours, block: timeSpan.optional() }),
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
    body: partyInput,
    reply: diaryEntry.extend({ also: z.array(diaryEntry) }),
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

export const blocksApi = {
  list: {
    method: 'GET',
    path: '/blocks',
    access: 'counter',
    summary: 'Blocked times, from a month ago on',
    reply: listOf(block),
  },
  create: {
    method: 'POST',
    path: '/blocks',
    access: 'staff',
    summary: 'Close a time to members and offers',
    body: blockInput.extend(named),
    reply: block,
  },
  remove: {
    method: 'DELETE',
    path: '/blocks/:id',
    access: 'staff',
    summary: 'Open a blocked time again',
    params: byId,
    reply: ok,
  },
} satisfies Endpoints;
