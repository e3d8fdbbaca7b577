import * as z from 'zod';
import { id, instant, line } from './fields';

export const SCOPES = ['clinical', 'custody'] as const;
export type Scope = (typeof SCOPES)[number];

/** The records that a shop has turned on. */
export const scopesOf = (shop: Record<`${Scope}Enabled`, boolean>) =>
  SCOPES.filter((scope) => shop[`${scope}Enabled`]);

export const permissionInput = z.object({
  petId: id,
  shopId: id,
  scope: z.enum(SCOPES, 'Choose clinical or custody'),
  granted: z.boolean(),
});

/** On the owner's phone, by the owner on the shop's tablet, or because the shop ended the membership. */
export const CONSENT_METHODS = ['phone', 'counter', 'removal'] as const;
export type ConsentMethod = (typeof CONSENT_METHODS)[number];

export const permission = permissionInput.extend({
  id,
  changedAt: instant,
  method: z.enum(CONSENT_METHODS),
  signedBy: z.string().nullable().describe('The name that was typed at the counter'),
});

export const counterConsent = z.object({
  clinical: z.boolean().optional(),
  custody: z.boolean().optional(),
  signedBy: line('Type your name'),
});
export type CounterConsent = z.infer<typeof counterConsent>;

/** Only the owner's own phone can lift this. */
export const isWithdrawnOnPhone = (held?: Pick<Permission, 'granted' | 'method'>) =>
  held?.granted === false && held.method === 'phone';
export type Permission = z.infer<typeof permission>;
