import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useCounter } from '@/contexts/counter';
import { showToast } from '@/contexts/toast';
import { type Day, dayRange, type Instant } from '@/domain/calendar';
import { applyToBooking, bookingIdOf, stampsMoved } from '@/domain/ledger';
import { attachWrite, outcomeWrite } from '@/domain/queued-writes';
import type { Booking, BookingStatus, DiaryEntry } from '@/domain/schemas/booking';
import type { Member, StampCard } from '@/domain/schemas/member';
import type { Purchase } from '@/domain/schemas/purchase';
import { overlap } from '@/domain/slots';
import { addStamps, CARD_SIZE, freeOnes } from '@/domain/stamps';
import {
  affectedQuery,
  blocksQuery,
  bookingQuery,
  diaryQuery,
  monthLoadQuery,
  type PlannedChange,
  unseenQuery,
} from '@/repositories/diary';
import { lastVisitQuery } from '@/repositories/members';
import { useOfflineNotice } from '@/services/connection';
import { feelSaved } from '@/services/haptics';
import { usePreferences } from '@/services/preferences';
import { newWriteMeta, useIsHeldUp, usePendingChanges } from './useQueue';
import { useDiaryWrites } from './useWrites';

/** A day's bookings with the unsent taps laid over them, and the ids of those that have some. */
export function useDiary(day: Day) {
  const { data, error, refetch } = useQuery(diaryQuery(day));
  const allBlocks = useQuery(blocksQuery).data;
  const { gte, lt } = dayRange(useCounter().shop, day);
  const blocks = useMemo(
    () => allBlocks?.filter((each) => overlap(each, { from: gte, until: lt })) ?? [],
    [allBlocks, gte, lt],
  );
  const changes = usePendingChanges(bookingIdOf);
  const entries = useMemo(
    () => data?.map((entry) => changes.reduce<DiaryEntry>(applyToBooking, entry)),
    [data, changes],
  );
  return {
    data: entries,
    blocks,
    pendingIds: new Set(useIsHeldUp() ? changes.map(bookingIdOf) : []),
    error,
    refetch,
  };
}

/** When the tablet last knew a day to be right, if it is offline now. */
export function useLastUpdated(day: Day): Instant | undefined {
  const { isStale, dataUpdatedAt } = useQuery(diaryQuery(day));
  if (!useOfflineNotice() || !dataUpdatedAt) return undefined;
  const { clockOffset, heardAt } = usePreferences.getState();
  return new Date(Math.max(dataUpdatedAt + clockOffset, isStale ? 0 : heardAt)).toISOString();
}

export const useUnseenBookings = () => useQuery(unseenQuery);
export const useMonthLoad = (first: Day) => useQuery(monthLoadQuery(first));
export const useAffectedBookings = (change: DiaryChange) => useQuery(affectedQuery(change));
export type DiaryChange = PlannedChange;
export const useLastVisit = (petId: string, before: Day) =>
  useQuery(lastVisitQuery(petId, before)).data?.visit;

/** One booking: from its day or, if it has moved off that, from the server. */
export function useBooking(id: string, day: Day) {
  const diary = useDiary(day);
  const held = diary.data?.find((entry) => entry.id === id);
  const { data, error, refetch } = useQuery({ ...bookingQuery(id), enabled: !held });
  const changes = usePendingChanges((change) => bookingIdOf(change) === id);
  // While it is being fetched, its screen stays up.
  const [last, setLast] = useState(held);
  if (held && held !== last) setLast(held);
  const elsewhere = data ?? (error ? undefined : last);
  return {
    data: held ?? (elsewhere && changes.reduce<DiaryEntry>(applyToBooking, elsewhere)),
    pending: diary.pendingIds.has(id),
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

function describeNewStamp(card: StampCard) {
  if (card.count > 0) return `Stamp ${card.count} of ${CARD_SIZE}.`;
  return freeOnes(card) > 0 ? 'The tenth is free!' : 'That repays a free one already used.';
}

const ownChanges = new Set<string>();
/** Whether this tablet made the booking's latest change. */
export const wasChangedHere = ({ changeId }: Booking) => ownChanges.has(changeId);

/** Marks a booking. One that is brought back can be given the walk-in sale that paid for it. */
export function useMarkBooking() {
  const { queue } = useCounter();

  return async function mark(
    entry: DiaryEntry,
    status: BookingStatus,
    member?: Member,
    walkIn?: Purchase | null,
  ): Promise<void> {
    const queued = outcomeWrite(newWriteMeta(), entry, status);
    ownChanges.add(queued.key);
    await queue.add(
      walkIn
        ? [queued, attachWrite(newWriteMeta(), walkIn, applyToBooking(queued.change.booking, queued.change))]
        : [queued],
    );
    feelSaved();

    const stamp =
      member &&
      stampsMoved(entry, queued.change) > 0 &&
      ` ${describeNewStamp(addStamps(member.stampCard, 1))}`;
    showToast(`${entry.pet.name} ${OUTCOMES[status]}.${stamp || ''}`, {
      kind: stamp ? 'stamp' : 'done',
      action:
        status !== 'done'
          ? undefined
          : { label: 'Undo', run: () => mark(applyToBooking(entry, queued.change), 'booked') },
    });
  };
}

/** Opening a new booking is seeing it. Offline it simply stays new. */
export function useMarkSeen(entry: DiaryEntry) {
  const { markSeen } = useDiaryWrites();
  const mark = useEffectEvent(() => void markSeen([entry]).catch(() => undefined));
  const due = useIsFocused() && entry.unseen;
  useEffect(() => (due ? mark() : undefined), [due, entry.changeId]);
}
