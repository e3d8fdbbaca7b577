import { useQuery } from '@tanstack/react-query';
import { useCounter } from '@/contexts/counter';
import { isOfferLive, type ShopToday } from '@/domain/offers';
import { offersQuery } from '@/repositories/shop';
import { useDiary } from './useDiary';
import { useMinute, useTicking } from './useTicking';

/** Offers, newest first. They end by the tablet's clock, so offline too. */
export function useOffers() {
  const { data = [] } = useQuery(offersQuery);
  const liveIds = useTicking((now) =>
    data.flatMap((offer) => (isOfferLive(offer, now) ? [offer.id] : [])).join(),
  );
  return {
    live: data.filter(({ id }) => liveIds.includes(id)),
    ended: data.filter(({ id }) => !liveIds.includes(id)),
  };
}

export function useShopToday(): ShopToday {
  const { shop, services, today } = useCounter();
  return { shop, services, bookings: useDiary(today).data ?? [], now: useMinute() };
}
