import * as z from 'zod';
import { LIMITS } from '../limits';
import { heldCard, REQUEST_STATES } from '../schemas/card';
import { byId, id, instant, line, listOf, ok } from '../schemas/fields';
import { contactInput, member, membership, person } from '../schemas/member';
import { permissionInput, SCOPES } from '../schemas/permission';
import { pet, petInputs } from '../schemas/pet';
import { shopFront } from '../schemas/shop';
import type { Endpoints } from './endpoint';

const invited = z.object({ joinToken: line('Scan the shop’s join code') });

const attempt = z
  .string()
  .regex(/^[0-9a-f]{32}$/, 'Use 32 random hex digits')
  .optional()
  .describe('A random secret. Sending it again recovers a call whose reply was lost');
const welcome = z.object({
  token: z.string(),
  member: person,
  pets: z.array(pet),
  membership,
  shop: shopFront,
});
export type Welcome = z.infer<typeof welcome>;

const joinInput = invited.extend({
  member: contactInput.optional(),
  pets: petInputs.optional(),
  permissions: z
    .array(permissionInput.shape.scope)
    .max(SCOPES.length)
    .optional()
    .describe('Granted for each pet'),
  attempt,
});
export type JoinInput = z.infer<typeof joinInput>;

export const joinApi = {
  invitation: {
    method: 'GET',
    path: '/join/:joinToken',
    access: 'public',
    summary: 'The shop behind a join QR',
    params: invited,
    reply: shopFront,
  },
  join: {
    method: 'POST',
    path: '/members/join',
    access: 'public',
    summary: 'Join a shop, with a member’s token or, the first time, with contact details and pets',
    perMinute: LIMITS.joinsPerMinute,
    body: joinInput,
    reply: welcome,
  },
  askForCard: {
    method: 'POST',
    path: '/card-requests',
    access: 'public',
    summary: 'After a join gets "already_member", ask the counter to open that card on this phone',
    perMinute: LIMITS.joinsPerMinute,
    body: joinInput,
    reply: z.object({
      id,
      digits: z.string(),
      token: z.string().describe('Opens nothing until staff confirm the digits'),
    }),
  },
  cardRequest: {
    method: 'GET',
    path: '/card-requests/:id',
    access: 'public',
    summary: 'What the counter has answered',
    params: byId,
    reply: z.object({ state: z.enum([...REQUEST_STATES, 'expired']) }),
  },
  cardRequests: {
    method: 'GET',
    path: '/card-requests',
    access: 'counter',
    summary: 'The phones that are waiting, oldest first',
    reply: listOf(z.object({ id, digits: z.string(), expiresAt: instant, member })),
  },
  answerRequest: {
    method: 'PATCH',
    path: '/card-requests/:id',
    access: 'staff',
    summary: 'Confirm a phone’s digits, or refuse it. A withdrawn permission takes the owner',
    params: byId,
    body: z.object({ state: z.enum(['confirmed', 'refused']) }),
    reply: ok,
  },
  restoreCards: {
    method: 'POST',
    path: '/cards/restore',
    access: 'public',
    summary: 'The cards that this browser’s cookies hold',
    readOnly: true,
    body: z.object({}),
    reply: listOf(heldCard),
  },
  forgetCard: {
    method: 'POST',
    path: '/cards/forget',
    access: 'public',
    summary: 'Take a card that was left or moved off the bearer’s phone',
    readOnly: true,
    body: z.object({ shopId: id }),
    reply: ok,
  },
  offerLink: {
    method: 'POST',
    path: '/members/:id/link',
    access: 'staff',
    summary:
      'Make a single-use link that opens this shop’s card on a phone. A withdrawn permission takes the owner',
    params: byId,
    reply: z.object({ id, url: z.string(), expiresAt: instant }),
  },
  claimLink: {
    method: 'POST',
    path: '/members/link',
    access: 'public',
    summary: 'Use such a link',
    perMinute: LIMITS.joinsPerMinute,
    body: z.object({ linkToken: line('Scan the code at the counter'), attempt }),
    reply: welcome,
  },
} satisfies Endpoints;
