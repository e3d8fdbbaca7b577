import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { DiaryEntry } from '@/domain/schemas/booking';
import { useDiary } from '@/hooks/useDiary';
import { Screen } from '../layout/Screen';
import { EmptyNotice, Loaded } from '../ui/States';
import { useShownDay } from './DayArrows';

/** Finds the booking that the address names. */
export function WithBooking({ children }: { children(entry: DiaryEntry, pending: boolean): ReactNode }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const diary = useDiary(useShownDay());
  const entry = diary.data?.find((each) => each.id === id);
  if (entry) return children(entry, diary.pendingIds.has(id));
  return (
    <Screen title="Booking">
      <Loaded from={diary}>
        {() => (
          <EmptyNotice
            icon="calendar-outline"
            title="This booking has moved"
            body="It is on another day now. You will find it on the member’s screen."
          />
        )}
      </Loaded>
    </Screen>
  );
}
