import { BookingRow } from '@/components/diary/BookingRow';
import { openBooking } from '@/components/diary/DiaryRow';
import { OutcomeBadge } from '@/components/diary/OutcomeBadge';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { EmptyNotice, Loaded } from '@/components/ui/States';
import { useCounter } from '@/contexts/counter';
import { useUnseenBookings } from '@/hooks/useDiary';
import { useLeave } from '@/hooks/useLeave';
import { useDiaryWrites } from '@/hooks/useWrites';

export default function NewFromPhones() {
  const { shop } = useCounter();
  const unseen = useUnseenBookings();
  const { markSeen } = useDiaryWrites();
  const leave = useLeave();
  const entries = unseen.data ?? [];
  return (
    <Screen
      title="New from phones"
      fixed
      footer={
        entries.length > 0 && (
          <Button
            icon="checkmark-done"
            label="Seen them all"
            grow={1}
            commits
            onPress={() => markSeen(entries).then(() => leave())}
          />
        )
      }
    >
      <Loaded from={unseen}>
        {() => (
          <List
            data={entries}
            renderItem={({ item }) => (
              <BookingRow entry={item} onPress={() => openBooking(shop, item)}>
                <OutcomeBadge status={item.status} />
              </BookingRow>
            )}
            ListEmptyComponent={
              <EmptyNotice
                icon="checkmark-done"
                tone="green"
                title="Nothing new"
                body="What members book or cancel on their phones shows here until someone has seen it."
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
