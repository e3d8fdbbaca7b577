import * as z from 'zod';
import { LIMITS } from '../limits';
import { byId, listOf, named, password, removal } from '../schemas/fields';
import { pinHash, staff, staffInput } from '../schemas/staff';
import type { Endpoints } from './endpoint';

export const staffApi = {
  list: {
    method: 'GET',
    path: '/staff',
    access: 'counter',
    summary: 'The staff, with the PIN hashes that the tablet checks',
    reply: listOf(staff),
  },
  create: {
    method: 'POST',
    path: '/staff',
    access: 'owner',
    summary: 'Add a staff member',
    body: staffInput.extend(named),
    reply: staff,
  },
  update: {
    method: 'PATCH',
    path: '/staff/:id',
    access: 'owner',
    summary: 'Change a name, role or PIN, or bring someone back',
    params: byId,
    body: staffInput.extend({ active: z.boolean() }).partial(),
    reply: staff,
  },
  remove: {
    method: 'DELETE',
    path: '/staff/:id',
    access: 'owner',
    summary: 'Delete a staff member, or archive one who is referenced',
    params: byId,
    reply: removal,
  },
  resetPin: {
    method: 'POST',
    path: '/staff/:id/pin',
    access: 'counter',
    summary: 'Replace a forgotten PIN, given the owner’s password',
    perMinute: LIMITS.signInsPerMinute,
    params: byId,
    body: z.object({
      password,
      pinHash: pinHash.optional().describe('Without it, the password is only checked'),
    }),
    reply: staff,
  },
} satisfies Endpoints;
