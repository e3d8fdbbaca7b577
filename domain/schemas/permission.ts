import * as z from 'zod';
import { id, instant } from './fields';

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

export const permission = permissionInput.extend({ id, changedAt: instant });
export type Permission = z.infer<typeof permission>;
