import { router } from 'expo-router';
import { useCounter } from '@/contexts/counter';
import { quote } from '@/domain/pricing';
import type { Booking } from '@/domain/schemas/booking';
import { now } from '@/services/connection';
import { useMember } from './useMembers';
import { useSell } from './useSell';

/** What a booking costs its member now, and the one tap that charges it. Undefined for a former member. */
export function useCharge(booking: Booking) {
  const { shop, services } = useCounter();
  const member = useMember(booking.memberId).data;
  const sell = useSell();
  const item = services.find(({ id }) => id === booking.serviceId);
  if (!member || !item) return undefined;
  return {
    member,
    price: quote({ shop, services, member, at: now() }, { item, booking }),
    async charge() {
      const receipt = await sell(member, { item, booking });
      if (receipt) router.push({ pathname: '/purchase/saved', params: { ...receipt, finish: 'back' } });
    },
  };
}
