import { router } from 'expo-router';
import { useCounter } from '@/contexts/counter';
import { canUseFree, quote } from '@/domain/pricing';
import type { Booking } from '@/domain/schemas/booking';
import { now } from '@/services/connection';
import { useMember } from './useMembers';
import { useSell } from './useSell';

/** What a booking costs its member now, and the one tap that charges it. Undefined for a former member. */
export function useCharge(booking: Booking) {
  const { shop, services } = useCounter();
  const member = useMember(booking.memberId).data;
  const { sellOnTap } = useSell();
  const item = services.find(({ id }) => id === booking.serviceId);
  if (!member || !item) return undefined;
  return {
    member,
    price: quote({ shop, member, at: now() }, { item, booking }),
    canUseFree: canUseFree(member, { item, booking }),
    charge: async () =>
      (await sellOnTap(member, { item, booking })) && router.push('/purchase/saved?finish=back'),
  };
}
