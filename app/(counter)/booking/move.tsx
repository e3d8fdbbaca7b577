import { useRef } from 'react';
import { WhenScreen } from '@/components/diary/WhenScreen';
import { WithBooking } from '@/components/diary/WithBooking';
import { useCounter } from '@/contexts/counter';
import { dayOf, type Instant } from '@/domain/calendar';
import { isRefusal } from '@/domain/refusal';
import type { DiaryEntry } from '@/domain/schemas/booking';
import { useDiaryWrites } from '@/hooks/useWrites';

function Moving({ entry }: { entry: DiaryEntry }) {
  const { shop } = useCounter();
  const writes = useDiaryWrites();
  // The booking as staff have seen it: at first, or once they have been told of another tablet's change.
  const seen = useRef(entry.changeId);

  const move = (startAt: Instant, changeId: string) =>
    writes.move(entry.id, { startAt, changeId, follows: seen.current }).catch(async (error) => {
      if (isRefusal(error, 'booking_changed')) seen.current = (await writes.reload(entry.id)).changeId;
      throw error;
    });

  return (
    <WhenScreen
      title={`Move ${entry.pet.name}’s booking`}
      verb="Move to"
      from={dayOf(shop, entry.startAt)}
      memberId={entry.memberId}
      petId={entry.petId}
      service={{ id: entry.serviceId, durationMin: entry.durationMin }}
      moving={entry}
      onSave={move}
    />
  );
}

export default function MoveBooking() {
  return <WithBooking>{(entry) => <Moving entry={entry} />}</WithBooking>;
}
