import { router } from 'expo-router';
import { BookingFacts } from '@/components/diary/BookingFacts';
import { OutcomeBadge } from '@/components/diary/OutcomeBadge';
import { OutcomeButtons } from '@/components/diary/OutcomeButtons';
import { WithBooking } from '@/components/diary/WithBooking';
import { Screen } from '@/components/layout/Screen';
import { PendingBadge } from '@/components/sync/SyncStatus';
import { Button } from '@/components/ui/Button';
import { useCounter } from '@/contexts/counter';
import { dayOf } from '@/domain/calendar';

export default function BookingDetail() {
  const { shop } = useCounter();
  return (
    <WithBooking>
      {(entry, pending) => (
        <Screen
          title="Booking"
          actions={
            <>
              {pending && <PendingBadge />}
              <OutcomeBadge status={entry.status} />
              {entry.status === 'booked' && (
                <Button
                  look="plain"
                  icon="calendar-outline"
                  label="Move"
                  onPress={() =>
                    router.push({
                      pathname: '/booking/move',
                      params: { id: entry.id, day: dayOf(shop, entry.startAt) },
                    })
                  }
                />
              )}
            </>
          }
          footer={<OutcomeButtons entry={entry} />}
        >
          <BookingFacts entry={entry} />
        </Screen>
      )}
    </WithBooking>
  );
}
