import * as z from 'zod';
import { byId, day, instant, listOf } from '../schemas/fields';
import { purchase, purchaseInput } from '../schemas/purchase';
import type { Endpoints } from './endpoint';
import { tapReply } from './tap-reply';

const saleReply = tapReply.extend({ purchase });

export const salesApi = {
  day: {
    method: 'GET',
    path: '/purchases',
    access: 'counter',
    summary: 'A day’s sales, newest first',
    query: z.object({ date: day }),
    reply: listOf(purchase),
  },
  create: {
    method: 'POST',
    path: '/purchases',
    access: 'queued',
    summary: 'Log a sale',
    keyed: true,
    body: purchaseInput,
    reply: saleReply,
  },
  void: {
    method: 'POST',
    path: '/purchases/:id/void',
    access: 'queued',
    summary: 'Undo a sale with its stamp, free one, offer and reminder',
    keyed: true,
    params: byId,
    body: z.object({ occurredAt: instant.optional() }).nullish(),
    reply: saleReply,
  },
} satisfies Endpoints;
