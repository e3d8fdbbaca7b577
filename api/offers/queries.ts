import type { Rows, Where } from '../store';

/** The offer or the card may have been deleted since. */
export type OfferPush = Rows['offerPushes'] & {
  offer: Rows['offers'] | null;
  shop: Rows['shops'];
  pushToken: string | null;
  wanted: boolean | null;
};

export interface OfferQueries {
  /** How many members who want offers have a card on a phone, and how many of those have a push token. */
  offerAudience(shopId: string): Promise<{ cards: number; notified: number }>;
  /** Stores a notification for each of those push tokens. */
  queueOfferPushes(shopId: string, offerId: string): Promise<void>;
  offerPushesInFull(where: Where<Rows['offerPushes']>): Promise<OfferPush[]>;
}
