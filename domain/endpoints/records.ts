import * as z from 'zod';
import { diaryEntry } from '../schemas/booking';
import { byId, listOf, named } from '../schemas/fields';
import { pet } from '../schemas/pet';
import { clinicalNote, custodyEvent, custodyInput, noteInput } from '../schemas/record';
import type { Endpoints } from './endpoint';

export const recordsApi = {
  inCare: {
    method: 'GET',
    path: '/pets/in-care',
    access: 'staff',
    summary: 'Pets checked in now, of those whose custody record is open to the shop',
    reply: listOf(z.object({ pet, member: diaryEntry.shape.member })),
  },
  notes: {
    method: 'GET',
    path: '/pets/:id/notes',
    access: 'clinician',
    summary: 'A pet’s clinical notes, newest first',
    params: byId,
    reply: listOf(clinicalNote),
  },
  addNote: {
    method: 'POST',
    path: '/pets/:id/notes',
    access: 'clinician',
    summary: 'Add a note, or a correction',
    params: byId,
    body: noteInput.extend(named),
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
