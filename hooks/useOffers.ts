import { useQuery } from '@tanstack/react-query';
import { useCounter } from '@/contexts/counter';
import { isOfferLive, type ShopToday } from '@/domain/offers';
import { codeQuery, offersQuery, reachQuery } from '@/repositories/offers';
import { useClock, useMinute } from './useClock';
import { useDiary } from './useDiary';

/** Offers, newest first. They end by the tablet's clock, so offline too. */
export function useOffers() {
  const { data, error, refetch } = useQuery(offersQuery);
  const offers = data ?? [];
  const liveIds = useClock((now) =>
    offers.flatMap((offer) => (isOfferLive(offer, now) ? [offer.id] : [])).join(),
  );
  return {
    data,
    error,
    refetch,
    live: offers.filter(({ id }) => liveIds.includes(id)),
    ended: offers.filter(({ id }) => !liveIds.includes(id)),
  };
}

/** Undefined until today's diary has loaded, since no slot is known to be free before then. */
export function useShopToday(): ShopToday | undefined {
  const { shop, services, today } = useCounter();
  const { data: bookings, blocks } = useDiary(today);
  const minute = useMinute();
  return bookings && { shop, services, bookings, blocks, now: minute };
}

export const useCodeLookup = (digits: string) =>
  useQuery({ ...codeQuery(digits), enabled: digits.length === 4 });
export type FoundCode = NonNullable<ReturnType<typeof useCodeLookup>['data']>;

export const useOfferReach = () => useQuery(reachQuery).data;
