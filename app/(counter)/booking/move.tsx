import { useLocalSearchParams } from 'expo-router';
import { WhenScreen } from '@/components/diary/WhenScreen';
import { WithBooking } from '@/components/diary/WithBooking';
import { diaryApi } from '@/domain/endpoints/diary';
import { saveAndLeave } from '@/repositories/server';

export default function MoveBooking() {
  const { day } = useLocalSearchParams<{ day?: string }>();
  return (
    <WithBooking>
      {(entry) => (
        <WhenScreen
          title={`Move ${entry.pet.name}’s booking`}
          verb="Move to"
          from={day}
          memberId={entry.memberId}
          petId={entry.petId}
          service={{ id: entry.serviceId, durationMin: entry.durationMin }}
          moving={entry}
          onSave={(startAt) => saveAndLeave(diaryApi.move, { params: { id: entry.id }, body: { startAt } })}
        />
      )}
    </WithBooking>
  );
}
