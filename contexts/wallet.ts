import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { withoutId } from '@/domain/lists';
import { readSecret, writeSecret } from '@/services/secrets';

/** One membership, on the member's own phone. It has nothing to do with the counter's session. */
export interface HeldCard {
  id: string;
  token: string;
  shopId: string;
  shopName: string;
  memberName: string;
}

/** The first card is the one on show. */
export const useWallet = create(
  persist<{ cards: HeldCard[] }>(() => ({ cards: [] }), {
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
