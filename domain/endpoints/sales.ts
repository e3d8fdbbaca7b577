import * as z from 'zod';
import { byId, day, id, instant, listOf } from '../schemas/fields';
import { purchase, purchaseInput } from '../schemas/purchase';
import type { Endpoints } from './endpoint';
import { writeReply } from './write-reply';

const saleReply = writeReply.extend({ purchase });

export const salesApi = {
  day: {
    method: 'GET',
    path: '/purchases',
    access: 'counter',
    summary: 'A day’s sales, newest first',
    query: z.object({ date: day }),
    reply: listOf(purchase),
  },
  month: {
    method: 'GET',
    path: '/purchases/month',
    access: 'owner',
    summary: 'The figures for the month that a day is in',
    query: z.object({ date: day }),
    reply: z.object({
      days: z.array(z.object({ date: day, sales: z.int(), cents: z.int() })),
      totalCents: z.int(),
      lastMonthCents: z.int(),
      bestSellers: z.array(z.object({ name: z.string(), quantity: z.int(), cents: z.int() })),
      joined: z.int().describe('Without imported members'),
      offerSlots: z.int(),
      noShows: z.int(),
    }),
  },
  toCheck: {
    method: 'GET',
    path: '/purchases/to-check',
    access: 'counter',
    summary: 'The sales that a person must look at, newest first',
    reply: listOf(purchase),
  },
  get: {
    method: 'GET',
    path: '/purchases/:id',
    access: 'counter',
    summary: 'One sale',
    params: byId,
    reply: purchase,
  },
  create: {
    method: 'POST',
    path: '/purchases',
    access: 'queued',
    summary: 'Log a sale',
    body: purchaseInput,
    reply: saleReply,
  },
  void: {
    method: 'POST',
    path: '/purchases/:id/void',
    access: 'queued',
    summary: 'Undo a sale with its stamp, free one, offer and reminder',
    params: byId,
    body: z.object({ occurredAt: instant.optional() }).nullish(),
    reply: saleReply,
  },
  accept: {
    method: 'POST',
    path: '/purchases/:id/accept',
    access: 'queued',
    summary: 'Say that a sale marked Check is fine',
    params: byId,
    reply: saleReply,
  },
  attach: {
    method: 'POST',
    path: '/purchases/:id/attach',
    access: 'queued',
    summary: 'Make a walk-in sale the payment for a visit of the same pet, service and day',
    params: byId,
    body: z.object({ bookingId: id }),
    reply: saleReply,
  },
} satisfies Endpoints;
