import * as z from 'zod';
import { id } from './fields';

export const REQUEST_STATES = ['waiting', 'confirmed', 'refused'] as const;

/** One membership, as the member's own phone keeps it. */
export const heldCard = z.object({
  id,
  token: z.string(),
  shopId: id,
  shopName: z.string(),
  memberName: z.string(),
});
export type HeldCard = z.infer<typeof heldCard>;
