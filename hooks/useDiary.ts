import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useCounter } from '@/contexts/counter';
import { showToast } from '@/contexts/toast';
import type { Day } from '@/domain/calendar';
import { applyToBooking, applyToLedger, bookingIdOf } from '@/domain/ledger';
import type { BookingStatus, DiaryEntry } from '@/domain/schemas/booking';
import type { Member } from '@/domain/schemas/member';
import { CARD_SIZE, freeOnes } from '@/domain/stamps';
import { outcomeTap } from '@/domain/taps';
import { diaryQuery } from '@/repositories/shop';
import { feelSaved } from '@/services/haptics';
import { newTapper, useIsHeldUp, usePendingChanges } from './useQueue';

/** A day's bookings with the unsent taps laid over them, and the ids of those that have some. */
export function useDiary(day: Day) {
  const { data, error, refetch } = useQuery(diaryQuery(day));
  const changes = usePendingChanges(bookingIdOf);
  const entries = useMemo(
    () => data?.map((entry) => changes.reduce<DiaryEntry>(applyToBooking, entry)),
    [data, changes],
  );
  return {
    data: entries,
    pendingIds: new Set(useIsHeldUp() ? changes.map(bookingIdOf) : []),
    error,
    refetch,
  };
}

const OUTCOMES: Record<BookingStatus, string> = {
  booked: 'is booked again',
  done: 'is done',
  no_show: 'is a no-show',
  cancelled: 'is cancelled',
};

export function useMarkBooking() {
  const { queue } = useCounter();

  return async function mark(entry: DiaryEntry, status: BookingStatus, member?: Member): Promise<void> {
    const tap = outcomeTap(newTapper(), entry, status);
    await queue.add([tap]);
    feelSaved();
    const card =
      status === 'done' && entry.service.earnsStamp && member && applyToLedger(member, tap.change).stampCard;
    const stamp =
      card &&
      (freeOnes(card) > freeOnes(member.stampCard)
        ? ' That earns a free one!'
        : ` Stamp ${card.count || CARD_SIZE} of ${CARD_SIZE}.`);
    showToast(`${entry.pet.name} ${OUTCOMES[status]}.${stamp || ''}`, {
      kind: stamp ? 'stamp' : 'done',
      action:
        status !== 'done'
          ? undefined
          : { label: 'Undo', run: () => mark(applyToBooking(entry, tap.change), 'booked') },
    });
  };
}
