import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { DiaryEntry } from '@/domain/schemas/booking';
import { useBooking } from '@/hooks/useDiary';
import { Screen } from '../layout/Screen';
import { Missing } from '../ui/States';
import { useShownDay } from './DayArrows';

/** Finds the booking that the address names. */
export function WithBooking({ children }: { children(entry: DiaryEntry, pending: boolean): ReactNode }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, pending, ...source } = useBooking(id, useShownDay());
  if (data) return children(data, pending);
  return (
    <Screen title="Booking">
      <Missing {...source} />
    </Screen>
  );
}
