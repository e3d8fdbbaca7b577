import { router } from 'expo-router';
import { useState } from 'react';
import { useCounter } from '@/contexts/counter';
import { dayOf } from '@/domain/calendar';
import type { DiaryEntry } from '@/domain/schemas/booking';
import { type DiaryChange, useAffectedBookings } from '@/hooks/useDiary';
import { useDiaryWrites } from '@/hooks/useWrites';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { List } from '../ui/List';
import { EmptyNotice, Loaded } from '../ui/States';
import { BookingRow } from './BookingRow';

interface Props {
  change: DiaryChange;
  problem?: string;
  onSave(): unknown;
  onBack(): void;
}

function Review({ change, onSave, ...screen }: Props) {
  const { shop } = useCounter();
  const affected = useAffectedBookings(change);
  const move = ({ id, startAt }: DiaryEntry) =>
    router.push({ pathname: '/booking/move', params: { id, day: dayOf(shop, startAt), then: 'back' } });
  return (
    <Screen
      title="Bookings in the way"
      fixed
      {...screen}
      footer={
        <Button
          label={affected.data?.length ? 'Save, and leave these as they are' : 'Save'}
          grow={1}
          commits
          onPress={onSave}
        />
      }
    >
      <Loaded from={affected}>
        {(entries) => (
          <List
            data={entries}
            renderItem={({ item }) => (
              <BookingRow entry={item}>
                <Button look="soft" icon="calendar-outline" label="Move" commits onPress={() => move(item)} />
              </BookingRow>
            )}
            ListEmptyComponent={
              <EmptyNotice
                icon="checkmark-circle-outline"
                tone="green"
                title="All moved"
                body="No booking is in the way now."
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

/** Before hours or a block are saved, lists the bookings that they would leave outside. Show `review` while there is one. */
export function useAffectedReview(save: () => Promise<unknown>, problem?: string) {
  const { affected } = useDiaryWrites();
  const [change, setChange] = useState<DiaryChange>();
  return {
    review: change && (
      <Review change={change} problem={problem} onSave={save} onBack={() => setChange(undefined)} />
    ),
    reviewThenSave: async (planned: DiaryChange) =>
      (await affected(planned)).length > 0 ? setChange(planned) : save(),
  };
}
