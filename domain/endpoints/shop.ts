import * as z from 'zod';
import { LIMITS } from '../limits';
import { byId, id, instant, listOf } from '../schemas/fields';
import { localFormats, shop, shopChanges, shopInput } from '../schemas/shop';
import type { Endpoints } from './endpoint';

export const shopApi = {
  create: {
    method: 'POST',
    path: '/shop',
    access: 'account',
    summary: 'Set up the account’s shop',
    bodyBytes: LIMITS.logoBytes * 1.5,
    body: shopInput,
    reply: shop,
  },
  get: {
    method: 'GET',
    path: '/shop',
    access: 'counter',
    summary: 'The shop, or 404 before it is set up',
    reply: shop,
  },
  update: {
    method: 'PATCH',
    path: '/shop',
    access: 'owner',
    summary: 'Change the shop',
    body: shopChanges,
    reply: shop,
  },
  newcomers: {
    method: 'GET',
    path: '/shop/newcomers',
    access: 'counter',
    summary: 'Members who joined on a phone in the past 30 days and have not been in, newest first',
    reply: listOf(
      z.object({
        id,
        name: z.string(),
        phone: z.string(),
        joinedAt: instant,
        bookings: z.int().describe('Upcoming ones'),
      }),
    ),
  },
  rotateJoinToken: {
    method: 'POST',
    path: '/shop/join-token',
    access: 'owner',
    summary: 'Make a new join QR, which ends the old one',
    inBatches: true,
    body: z
      .object({
        block: z
          .array(id)
          .max(LIMITS.newcomers, `Block at most ${LIMITS.newcomers} at a time`)
          .optional()
          .describe('Newcomers to remove and block'),
      })
      .nullish(),
    reply: shop,
  },
  setLogo: {
    method: 'PUT',
    path: '/shop/logo',
    access: 'owner',
    summary: 'Set the logo, a PNG or JPEG in base64, or remove it with null',
    bodyBytes: LIMITS.logoBytes * 1.5,
    body: z.object({ image: z.string('Give the picture in base64').nullable() }),
    reply: shop,
  },
  logo: {
    method: 'GET',
    path: '/logos/:id',
    access: 'public',
    summary: 'The picture at a shop’s logoUrl',
    params: byId,
    reply: z.unknown(),
  },
  manifest: {
    method: 'GET',
    path: '/shops/:id/manifest',
    access: 'public',
    summary: 'What puts a member’s card on a home screen, under the shop’s name',
    params: byId,
    reply: z.unknown(),
  },
  regions: {
    method: 'GET',
    path: '/regions',
    access: 'account',
    summary: 'The countries, time zones and currencies that a shop can have',
    reply: z.object({
      countries: z.array(
        z.object({
          code: z.string(),
          name: z.string(),
          formats: localFormats,
          zones: z.array(z.object({ timeZone: z.string(), name: z.string() })),
        }),
      ),
      timeZones: z.array(z.string()),
      currencies: z.array(z.object({ code: z.string(), name: z.string() })),
    }),
  },
} satisfies Endpoints;
