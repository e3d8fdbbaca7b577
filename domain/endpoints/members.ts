import * as z from 'zod';
import { LIMITS } from '../limits';
import { diaryEntry } from '../schemas/booking';
import { byId, day, id, instant, line, listOf, named, ok, pageOf, pageQuery } from '../schemas/fields';
import { choices, member, membership, shopContact, stampAdjustment, stampEntry } from '../schemas/member';
import { petChanges, petInput, petInputs, petNotes, shopPet } from '../schemas/pet';
import { purchase } from '../schemas/purchase';
import type { Endpoints } from './endpoint';

export const membersApi = {
  search: {
    method: 'GET',
    path: '/members',
    access: 'counter',
    summary: 'Members by name, pet, phone or whole tag code, best match first and then most recent',
    query: pageQuery.extend({ status: membership.shape.status.default('active') }),
    reply: pageOf(member),
  },
  changes: {
    method: 'GET',
    path: '/members/changes',
    access: 'counter',
    summary: 'The members changed since a revision of the shop or, without one, all that a tablet keeps',
    query: z.object({ since: z.coerce.number<number>().int().min(0).optional() }),
    reply: listOf(member).extend({
      shopId: id,
      revision: z.int().describe('Goes up with every change to the shop’s records'),
      setupRevision: z
        .int()
        .describe(
          'Goes up when the shop, its staff, its catalogue or its offers change, and after a merge or an erasure',
        ),
      trade: z
        .object({
          sales: z.array(purchase).describe('Those made or changed since'),
          days: z.array(day),
          bookings: z.array(diaryEntry).describe('All that the changed members have on those days'),
        })
        .optional()
        .describe('Left out when too much has changed'),
      whole: z.boolean().describe('Whether the items replace all that the caller holds'),
      left: z.array(id),
      erased: z.array(id).describe('Members of whom a tablet must keep nothing'),
    }),
  },
  get: {
    method: 'GET',
    path: '/members/:id',
    access: 'counter',
    summary: 'One member',
    params: byId,
    reply: member,
  },
  create: {
    method: 'POST',
    path: '/members',
    access: 'staff',
    summary: 'Add a member at the counter',
    body: shopContact.partial({ phone: true, email: true }).extend({ ...named, pets: petInputs.default([]) }),
    reply: member,
  },
  byTag: {
    method: 'GET',
    path: '/tags/:code',
    access: 'counter',
    summary: 'The member and pet behind a tag',
    params: z.object({ code: line('Scan a tag') }),
    reply: z.object({ member, petId: id }),
  },
  history: {
    method: 'GET',
    path: '/members/:id/history',
    access: 'counter',
    summary: 'A member’s stamps, bookings, purchases and phone links: 100 of each to a page, newest first',
    params: byId,
    query: pageQuery.pick({ cursor: true }),
    reply: z.object({
      next: z.string().optional(),
      stamps: z.array(stampEntry),
      bookings: z.array(diaryEntry),
      purchases: z.array(purchase),
      phoneLinks: z.array(z.object({ id, staffId: id, createdAt: instant, usedAt: instant.nullable() })),
    }),
  },
  update: {
    method: 'PATCH',
    path: '/members/:id',
    access: 'staff',
    summary: 'Correct this shop’s record of a member',
    params: byId,
    body: shopContact.extend(choices.shape).partial(),
    reply: member,
  },
  remove: {
    method: 'DELETE',
    path: '/members/:id',
    access: 'owner',
    summary: 'End a membership',
    params: byId,
    reply: ok,
  },
  duplicates: {
    method: 'GET',
    path: '/members/:id/duplicates',
    access: 'counter',
    summary: 'Other members with the same phone number',
    params: byId,
    reply: listOf(member),
  },
  merge: {
    method: 'POST',
    path: '/members/:id/merge',
    access: 'owner',
    summary: 'Merge another member into this one',
    params: byId,
    body: z.object({
      memberId: id,
      pets: z
        .array(z.object({ keep: id, merge: id }))
        .max(LIMITS.petsPerMember)
        .optional()
        .describe('The pets that are the same animal. Left out: those with the same name and species'),
    }),
    reply: member,
  },
  erase: {
    method: 'POST',
    path: '/members/:id/erase',
    access: 'owner',
    summary: 'Erase a member or a former one from this shop. Their sales stay, with no name',
    params: byId,
    reply: ok,
  },
  lastVisit: {
    method: 'GET',
    path: '/pets/:id/last-visit',
    access: 'counter',
    summary: 'A pet’s latest service before a day',
    params: byId,
    query: z.object({ before: day }),
    reply: z.object({ visit: z.object({ at: instant, serviceName: z.string() }).nullable() }),
  },
  removePet: {
    method: 'DELETE',
    path: '/pets/:id',
    access: 'staff',
    summary: 'Delete a pet that has no booking, sale or record',
    params: byId,
    reply: ok,
  },
  addPet: {
    method: 'POST',
    path: '/members/:id/pets',
    access: 'staff',
    summary: 'Add a pet',
    params: byId,
    body: petInput.extend(named),
    reply: shopPet,
  },
  updatePet: {
    method: 'PATCH',
    path: '/pets/:id',
    access: 'staff',
    summary: 'Edit a pet, or mark it as gone',
    params: byId,
    body: petChanges.extend(petNotes.partial().shape),
    reply: shopPet,
  },
  adjustStamps: {
    method: 'POST',
    path: '/members/:id/stamps',
    access: 'owner',
    summary: 'Add or remove stamps, with a reason',
    params: byId,
    body: stampAdjustment.extend(named),
    reply: member,
  },
} satisfies Endpoints;
