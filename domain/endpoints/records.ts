import * as z from 'zod';
import { diaryEntry } from '../schemas/booking';
import { byId, instant, listOf, named, ok, pageOf, pageQuery } from '../schemas/fields';
import { counterConsent, permission } from '../schemas/permission';
import { pet } from '../schemas/pet';
import { clinicalNote, custodyEvent, custodyInput, noteInput } from '../schemas/record';
import type { Endpoints } from './endpoint';

export const recordsApi = {
  inCare: {
    method: 'GET',
    path: '/pets/in-care',
    access: 'staff',
    summary: 'Pets checked in now, of those whose custody record is open to the shop',
    reply: listOf(z.object({ pet, member: diaryEntry.shape.member })).extend({
      withdrawn: z.int().describe('How many more are checked in, with their record withdrawn'),
    }),
  },
  dismissWithdrawn: {
    method: 'POST',
    path: '/pets/in-care/dismiss',
    access: 'staff',
    summary: 'Stop counting the pets whose record was withdrawn mid-stay',
    reply: ok,
  },
  permissions: {
    method: 'GET',
    path: '/pets/:id/permissions',
    access: 'counter',
    summary: 'What a pet’s owner has allowed or withdrawn',
    params: byId,
    reply: listOf(permission),
  },
  recordConsent: {
    method: 'PUT',
    path: '/pets/:id/permissions',
    access: 'staff',
    summary: 'Record what the owner ticked on the shop’s tablet',
    params: byId,
    body: counterConsent,
    reply: listOf(permission),
  },
  notes: {
    method: 'GET',
    path: '/pets/:id/notes',
    access: 'clinician',
    summary: 'A pet’s clinical notes, newest first',
    params: byId,
    query: z.object({
      limit: pageQuery.shape.limit.unwrap().optional().describe('Without it, all of them'),
      cursor: pageQuery.shape.cursor,
    }),
    reply: pageOf(clinicalNote).extend({
      weights: z
        .array(z.object({ at: instant, kg: z.number() }))
        .describe('The latest 24 that stand, oldest first'),
    }),
  },
  addNote: {
    method: 'POST',
    path: '/pets/:id/notes',
    access: 'clinician',
    summary: 'Add a note, or a correction',
    params: byId,
    body: noteInput,
    reply: clinicalNote,
  },
  custody: {
    method: 'GET',
    path: '/pets/:id/custody',
    access: 'staff',
    summary: 'A pet’s check-ins and check-outs, newest first',
    params: byId,
    reply: listOf(custodyEvent).extend({
      allowed: z.array(custodyInput.shape.kind).describe('What may be recorded next'),
    }),
  },
  addCustody: {
    method: 'POST',
    path: '/pets/:id/custody',
    access: 'staff',
    summary: 'Check a pet in or out',
    params: byId,
    body: custodyInput.extend(named),
    reply: custodyEvent,
  },
} satisfies Endpoints;
