import * as z from 'zod';
import { byId, id, listOf, named, removal } from '../schemas/fields';
import { member } from '../schemas/member';
import { code, codeDigits, offer, offerInput } from '../schemas/offer';
import type { Endpoints } from './endpoint';

export const offersApi = {
  reach: {
    method: 'GET',
    path: '/offers/reach',
    access: 'counter',
    summary: 'Who would see a new offer, and how many slots each recent one filled',
    reply: z.object({
      cards: z.int().describe('Members who would see it on their card'),
      notified: z.int().describe('Phones that would get a notification'),
      slotsFilled: z.record(z.string(), z.int()).describe('By offer'),
    }),
  },
  list: {
    method: 'GET',
    path: '/offers',
    access: 'counter',
    summary: 'Live offers and those of the past week, newest first',
    reply: listOf(offer),
  },
  create: {
    method: 'POST',
    path: '/offers',
    access: 'staff',
    summary: 'Publish an offer for free slots today',
    body: offerInput.extend(named),
    reply: offer,
  },
  update: {
    method: 'PATCH',
    path: '/offers/:id',
    access: 'staff',
    summary: 'Edit or withdraw a live offer',
    params: byId,
    body: offerInput.extend({ status: z.literal('withdrawn') }).partial(),
    reply: offer,
  },
  remove: {
    method: 'DELETE',
    path: '/offers/:id',
    access: 'owner',
    summary: 'Delete an offer, or archive one that is referenced',
    params: byId,
    reply: removal,
  },
} satisfies Endpoints;

const typed = z.object({ code: codeDigits });
const found = z.object({ code, offer: offer.nullable(), member });

export const codesApi = {
  give: {
    method: 'POST',
    path: '/codes',
    access: 'staff',
    summary: 'Give a member a code for an offer, or for the member discount',
    body: z.object({ memberId: id, offerId: id.nullish() }),
    reply: code,
  },
  check: {
    method: 'POST',
    path: '/codes/check',
    access: 'staff',
    summary: 'Look a code up without using it',
    readOnly: true,
    body: typed,
    reply: found,
  },
  redeem: {
    method: 'POST',
    path: '/codes/redeem',
    access: 'staff',
    summary: 'Redeem a code, once',
    body: typed,
    reply: found,
  },
} satisfies Endpoints;
