import { router } from 'expo-router';
import { BookingFacts } from '@/components/diary/BookingFacts';
import { OutcomeBadge } from '@/components/diary/OutcomeBadge';
import { OutcomeButtons } from '@/components/diary/OutcomeButtons';
import { PetCard } from '@/components/diary/PetCard';
import { WithBooking } from '@/components/diary/WithBooking';
import { Screen } from '@/components/layout/Screen';
import { CheckNotice } from '@/components/purchase/CheckPanel';
import { RecordButton } from '@/components/records/RecordButton';
import { PendingBadge } from '@/components/sync/SyncStatus';
import { Notice } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Split } from '@/components/ui/Flow';
import { useCounter } from '@/contexts/counter';
import { dayOf } from '@/domain/calendar';
import { isRefusal } from '@/domain/refusal';
import type { DiaryEntry } from '@/domain/schemas/booking';
import { useMarkSeen } from '@/hooks/useDiary';
import { useMember } from '@/hooks/useMembers';
import { useChecks } from '@/hooks/useSales';

function BookingPage({ entry, pending }: { entry: DiaryEntry; pending: boolean }) {
  const { shop } = useCounter();
  const { data: member, error } = useMember(entry.memberId);
  const pet = member?.pets.find(({ id }) => id === entry.petId);
  const checks = useChecks().data;
  useMarkSeen(entry);
  const move = () =>
    router.push({ pathname: '/booking/move', params: { id: entry.id, day: dayOf(shop, entry.startAt) } });

  return (
    <Screen
      title="Booking"
      actions={
        <>
          {pending && <PendingBadge />}
          <OutcomeBadge status={entry.status} />
          {pet && <RecordButton pet={pet} memberId={entry.memberId} />}
          {entry.status === 'booked' && pet && !pet.gone && (
            <Button look="plain" icon="calendar-outline" label="Move" onPress={move} />
          )}
        </>
      }
      footer={<OutcomeButtons entry={entry} />}
    >
      <Notice
        tone="gold"
        icon="person-remove-outline"
        text={isRefusal(error, 'not_found') && `${entry.member.name} is no longer a member.`}
      />
      {checks?.map((sale) => sale.bookingId === entry.id && <CheckNotice key={sale.id} sale={sale} />)}
      <Split>
        <PetCard entry={entry} pet={pet} />
        <BookingFacts entry={entry} />
      </Split>
    </Screen>
  );
}

export default function BookingDetail() {
  return <WithBooking>{(entry, pending) => <BookingPage entry={entry} pending={pending} />}</WithBooking>;
}
