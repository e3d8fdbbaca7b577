import { router } from 'expo-router';
import { useCounter } from '@/contexts/counter';
import { ask } from '@/contexts/question';
import { type Day, dayOf, type Instant, shiftDay, timeOf, toMinutes } from '@/domain/calendar';
import { formatDay, formatTime } from '@/domain/formats';
import { sortBy } from '@/domain/lists';
import type { Booking } from '@/domain/schemas/booking';
import { startsOn } from '@/domain/slots';

const WEEKS = [4, 6, 8];

type Visit = Pick<Booking, 'memberId' | 'petId' | 'serviceId' | 'startAt'>;

/** Offers the same services at the same time some weeks on, and opens that day with it chosen. */
export function useBookAgain() {
  const { shop, services, today } = useCounter();

  return async ({ memberId, petId, serviceId, startAt }: Visit, ...others: Visit[]) => {
    const durationMin = services.find(({ id }) => id === serviceId)?.durationMin ?? 0;
    const minutes = toMinutes(timeOf(shop, startAt));
    const answers = WEEKS.map((weeks) => {
      const day = shiftDay(dayOf(shop, startAt), weeks * 7);
      // A walk-in was at no slot's time.
      const [time] = sortBy(startsOn(shop, day, durationMin), (start) =>
        Math.abs(toMinutes(timeOf(shop, start)) - minutes),
      );
      return {
        label: `In ${weeks} weeks · ${formatDay(shop, day)}, ${time ? formatTime(shop, time) : 'closed'}`,
        value: { day, time },
        look: 'soft' as const,
      };
    });
    const start = await ask<{ day?: Day; time?: Instant }>({
      title: 'Book again',
      answers: [
        ...answers.filter(({ value }) => value.day >= today),
        { label: 'Another time', value: {}, look: 'plain' },
      ],
    });
    const also = others.map((other) => `${other.petId}:${other.serviceId}`).join();
    if (start)
      router.push({
        pathname: '/booking/new',
        params: { memberId, petId, serviceId, also, ...start, then: 'back' },
      });
  };
}
