import * as z from 'zod';
import { LIMITS } from '../limits';
import { byId, id, instant, line } from '../schemas/fields';
import { contactInput, membership, person } from '../schemas/member';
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
    body: invited.extend({
      member: contactInput.optional(),
      pets: petInputs.optional(),
      attempt,
    }),
    reply: welcome,
  },
  offerLink: {
    method: 'POST',
    path: '/members/:id/link',
    access: 'owner',
    summary: 'Make a single-use link that signs a phone in as this member',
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
