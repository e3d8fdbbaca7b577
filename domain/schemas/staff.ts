import * as z from 'zod';
import { id, line } from './fields';

export const ROLES = ['owner', 'staff', 'clinician'] as const;
export type Role = (typeof ROLES)[number];

/** The owner may do everything, and everyone may do what staff do. */
export const mayActAs = (role: Role, needed: Role) =>
  needed === 'staff' || role === 'owner' || role === needed;

export const pinHash = z
  .string('Choose a PIN')
  .regex(/^[0-9a-f]{32}:[0-9a-f]{64}$/, 'That is not a PIN hash');

export const staffInput = z.object({
  name: line('Enter a name'),
  pinHash,
  role: z.enum(ROLES, 'Choose a role'),
});

export const staff = staffInput.extend({ id, shopId: id, active: z.boolean() });
export type Staff = z.infer<typeof staff>;
