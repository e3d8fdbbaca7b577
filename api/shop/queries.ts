import type { Rows } from '../store';

/** The columns that can refer to each kind of record that the owner may delete. */
export const REFERENCES = {
  service: [
    ['bookings', 'serviceId'],
    ['purchases', 'serviceId'],
    ['offers', 'serviceId'],
  ],
  pet: [
    ['bookings', 'petId'],
    ['purchases', 'petId'],
    ['clinicalNotes', 'petId'],
    ['custodyEvents', 'petId'],
  ],
  product: [['purchases', 'productId']],
  offer: [
    ['bookings', 'offerId'],
    ['codes', 'offerId'],
    ['purchases', 'offerId'],
  ],
  staff: [
    ['purchases', 'staffId'],
    ['bookings', 'updatedBy'],
    ['stampEntries', 'staffId'],
    ['purchases', 'voidedBy'],
    ['clinicalNotes', 'staffId'],
    ['custodyEvents', 'staffId'],
    ['phoneLinks', 'staffId'],
  ],
} as const;

export interface ShopQueries {
  insertMany<Name extends keyof Rows>(table: Name, rows: readonly Rows[Name][]): Promise<void>;
  isReferenced(shopId: string, kind: keyof typeof REFERENCES, id: string): Promise<boolean>;
  /** Multiplies the price of every service, product and booking, rounding to a whole number within the limit. */
  scalePrices(shopId: string, factor: number): Promise<void>;
}
