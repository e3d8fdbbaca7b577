import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Instant } from '@/domain/calendar';
import { withoutId } from '@/domain/lists';
import type { HeldCard } from '@/domain/schemas/card';
import { readSecret, writeSecret } from '@/services/secrets';

interface Wallet {
  cards: HeldCard[];
  /** When each permission was last seen withdrawn, by shop, pet and scope. */
  withdrawn?: Record<string, Instant>;
  /** This phone's request for a card that the shop already has. */
  waiting?: { id: string; digits: string; token: string; joinToken: string };
}

/** A member's phone. It has nothing to do with the counter's session. The first card is the one on show. */
export const useWallet = create(
  persist<Wallet>(() => ({ cards: [] }), {
    name: 'wagtill.cards',
    storage: createJSONStorage(() => ({
      getItem: readSecret,
      setItem: writeSecret,
      removeItem: (name) => writeSecret(name, null),
    })),
    skipHydration: true,
  }),
);

export const showCard = (card: HeldCard) =>
  useWallet.setState(({ cards }) => ({ cards: [card, ...withoutId(cards, card.id)] }));

export const dropCards = (gone: (card: HeldCard) => boolean) =>
  useWallet.setState(({ cards }) => ({ cards: cards.filter((card) => !gone(card)) }));
