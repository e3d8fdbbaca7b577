import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import {
  type Endpoint,
  type InputArgs,
  type InputOf,
  type ReplyOf,
  toCall,
} from '@/domain/endpoints/endpoint';
import type { Welcome } from '@/domain/endpoints/join';
import { isRefusal } from '@/domain/refusal';
import { http } from '@/services/connection';
import { writeSecret, readSecret } from '@/services/secrets';
import { cache } from './cache';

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
  useWallet.setState(({ cards }) => ({ cards: [card, ...cards.filter(({ id }) => id !== card.id)] }));

export const keepCard = ({ token, membership, shop, member }: Welcome) =>
  showCard({ id: membership.id, token, shopId: shop.id, shopName: shop.name, memberName: member.name });

const dropCards = (gone: (card: HeldCard) => boolean) =>
  useWallet.setState(({ cards }) => ({ cards: cards.filter((card) => !gone(card)) }));

/** With no token, a call from the public. A token that the server has signed out takes its cards with it. */
export async function callAsMember<E extends Endpoint>(
  token: string | null,
  endpoint: E,
  ...[input]: InputArgs<E>
): Promise<ReplyOf<E>> {
  try {
    const reply = await http(toCall(endpoint, input as InputOf<E>), { token });
    if (endpoint.method !== 'GET') await cache.invalidateQueries({ queryKey: ['me'] });
    return reply as ReplyOf<E>;
  } catch (error) {
    if (isRefusal(error, 'signed_out')) dropCards((card) => card.token === token);
    throw error;
  }
}
