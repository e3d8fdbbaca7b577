import { router } from 'expo-router';
import { BookingFacts } from '@/components/diary/BookingFacts';
import { OutcomeBadge } from '@/components/diary/OutcomeBadge';
import { OutcomeButtons } from '@/components/diary/OutcomeButtons';
import { WithBooking } from '@/components/diary/WithBooking';
import { Screen } from '@/components/layout/Screen';
import { CheckNotice } from '@/components/purchase/CheckPanel';
import { RecordButton } from '@/components/records/RecordButton';
import { PendingBadge } from '@/components/sync/SyncStatus';
import { Button } from '@/components/ui/Button';
import { useCounter } from '@/contexts/counter';
import { dayOf } from '@/domain/calendar';
import { useChecks } from '@/hooks/useSales';

export default function BookingDetail() {
  const { shop } = useCounter();
  const checks = useChecks().data;
  return (
    <WithBooking>
      {(entry, pending) => (
        <Screen
          title="Booking"
          actions={
            <>
              {pending && <PendingBadge />}
              <OutcomeBadge status={entry.status} />
              <RecordButton pet={entry.pet} memberId={entry.memberId} />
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
          {checks?.map((sale) => sale.bookingId === entry.id && <CheckNotice key={sale.id} sale={sale} />)}
          <BookingFacts entry={entry} />
        </Screen>
      )}
    </WithBooking>
  );
}
