import type { StampCard } from './schemas/member';

export const CARD_SIZE = 10;

export const cardOf = (stamps: number, freeUsed: number): StampCard => ({
  count: stamps % CARD_SIZE,
  freeEarned: Math.floor(stamps / CARD_SIZE),
  freeUsed,
});

export const stampsOn = (card: StampCard) => card.freeEarned * CARD_SIZE + card.count;

/** Never below 0, so the next reward repays a free one that an undo took back. */
export const freeOnes = (card: StampCard) => Math.max(0, card.freeEarned - card.freeUsed);

export const freeOnesOwed = (card: StampCard) => Math.max(0, card.freeUsed - card.freeEarned);

export const addStamps = (card: StampCard, stamps: number, freeUsed = 0) =>
  cardOf(Math.max(0, stampsOn(card) + stamps), card.freeUsed + freeUsed);
