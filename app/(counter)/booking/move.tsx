import { useRef } from 'react';
import { WhenScreen } from '@/components/diary/WhenScreen';
import { WithBooking } from '@/components/diary/WithBooking';
import { WithMember } from '@/components/members/WithMember';
import { useCounter } from '@/contexts/counter';
import { dayOf, type Instant } from '@/domain/calendar';
import { isRefusal } from '@/domain/refusal';
import type { DiaryEntry } from '@/domain/schemas/booking';
import type { Member } from '@/domain/schemas/member';
import { useDiaryWrites } from '@/hooks/useWrites';

function Moving({ entry, member }: { entry: DiaryEntry; member: Member }) {
  const { shop, services } = useCounter();
  const { serviceId, petId, durationMin } = entry;
  const service = {
    id: serviceId,
    durationMin,
    atOnce: services.find(({ id }) => id === serviceId)?.atOnce ?? 1,
  };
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
      member={member}
      first={{ service, petId }}
      start={{ day: dayOf(shop, entry.startAt) }}
      moving={entry}
      onSave={async ([{ startAt }], id) => [await move(startAt, id)]}
    />
  );
}

export default function MoveBooking() {
  return (
    <WithBooking>
      {(entry) => (
        <WithMember id={entry.memberId}>{(member) => <Moving entry={entry} member={member} />}</WithMember>
      )}
    </WithBooking>
  );
}
