import { useIsFocused } from 'expo-router';
import { DiaryRow, useRowLayout } from '@/components/diary/DiaryRow';
import { Screen } from '@/components/layout/Screen';
import { List } from '@/components/ui/List';
import { EmptyNotice, Loaded } from '@/components/ui/States';
import { useCounter } from '@/contexts/counter';
import { isPaid } from '@/domain/bookings';
import { useDiary } from '@/hooks/useDiary';
import { useSteadyList } from '@/hooks/useSteadyList';

export default function NotCharged() {
  const { today } = useCounter();
  const diary = useDiary(today);
  const layoutOf = useRowLayout(diary.pendingIds, diary.blocks);
  const done = diary.data?.filter(({ status }) => status === 'done') ?? [];
  // A row stays once it is paid, so that the next pet's Charge does not slide under the finger.
  const { items: listed } = useSteadyList(
    done.filter((entry) => !isPaid(entry)),
    useIsFocused() && diary.data !== undefined,
  );
  const entries = listed.flatMap(({ id }) => done.filter((entry) => entry.id === id));
  return (
    <Screen title="Done, not charged" fixed>
      <Loaded from={diary}>
        {() => (
          <List
            data={entries}
            renderItem={({ item }) => <DiaryRow {...layoutOf(item)} />}
            ListEmptyComponent={
              <EmptyNotice
                icon="checkmark-circle-outline"
                tone="green"
                title="All charged"
                body="Every visit that is done today has been paid for."
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
