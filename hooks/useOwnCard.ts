import { useQuery } from '@tanstack/react-query';
import type { HeldCard } from '@/contexts/wallet';
import type { Day } from '@/domain/calendar';
import { cardQuery, cardWrites, claimCard, invitationQuery, joinShop, slotsQuery } from '@/repositories/card';

export const useOwnCard = (held: HeldCard) => useQuery(cardQuery(held));
export type OwnCard = NonNullable<ReturnType<typeof useOwnCard>['data']>;

export const useCardWrites = (card: OwnCard) => cardWrites(card);
export const useFreeSlots = (card: OwnCard, serviceId: string, date: Day) =>
  useQuery(slotsQuery(card, serviceId, date));
export const useInvitation = (joinToken: string) => useQuery(invitationQuery(joinToken));

const JOIN_WRITES = { joinShop, claimCard };
export const useJoinWrites = () => JOIN_WRITES;
