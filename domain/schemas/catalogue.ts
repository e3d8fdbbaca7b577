import * as z from 'zod';
import { barcode } from '../barcode';
import { LIMITS } from '../limits';
import { id, line, priceCents, wholeNumber } from './fields';

export const SERVICE_KINDS = ['bath', 'grooming', 'consultation', 'other'] as const;
export type ServiceKind = (typeof SERVICE_KINDS)[number];

/** The kinds that leave a pet clean, and so restart its bath reminder. */
export const BATH_KINDS: readonly ServiceKind[] = ['bath', 'grooming'];

export const packDays = wholeNumber(1, LIMITS.packDays);

export const serviceFields = z.object({
  name: line('Enter the service’s name'),
  kind: z.enum(SERVICE_KINDS, 'Choose the kind of service'),
  durationMin: wholeNumber(5, 1440),
  priceCents,
  earnsStamp: z.boolean(),
  atOnce: wholeNumber(1, LIMITS.atOnce).describe('How many pets can have it at the same time'),
});

export const productFields = z.object({
  name: line('Enter the product’s name'),
  priceCents,
  isFood: z.boolean(),
  defaultPackDays: packDays.nullable(),
  barcode: barcode.nullable(),
});

const listed = { id, shopId: id, archived: z.boolean() };

export const service = serviceFields.extend(listed);
export type Service = z.infer<typeof service>;

export const product = productFields.extend(listed);
export type Product = z.infer<typeof product>;

export type Item = Service | Product;

export const isService = (item: Item): item is Service => 'kind' in item;
