import { useQuery } from '@tanstack/react-query';
import { useWallet } from '@/contexts/wallet';
import type { HeldCard } from '@/domain/schemas/card';
import { cardQuery, cardWrites, forgetCard, restoreQuery, slotsQuery } from '@/repositories/card';
import { answerQuery, claimCard, invitationQuery, joinShop } from '@/repositories/joining';

export const useOwnCard = (held: HeldCard) => useQuery(cardQuery(held));
export type OwnCard = NonNullable<ReturnType<typeof useOwnCard>['data']>;

export const useCardWrites = (card: OwnCard) => cardWrites(card);
export const useFreeSlots = (...wanted: Parameters<typeof slotsQuery>) => useQuery(slotsQuery(...wanted));
export const useInvitation = (joinToken: string) => useQuery(invitationQuery(joinToken));

const JOIN_WRITES = { joinShop, claimCard, forgetCard };
export const useJoinWrites = () => JOIN_WRITES;

export const useCounterAnswer = (request: Parameters<typeof answerQuery>[0]) =>
  useQuery(answerQuery(request));

/** This phone's cards. Undefined while it has none and its cookies have yet to be asked. */
export function useCards() {
  const { isFetched } = useQuery(restoreQuery);
  const cards = useWallet((wallet) => wallet.cards);
  return isFetched || cards.length > 0 ? cards : undefined;
}
