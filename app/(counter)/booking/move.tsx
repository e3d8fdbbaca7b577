import { useLocalSearchParams } from 'expo-router';
import { WhenScreen } from '@/components/diary/WhenScreen';
import { WithBooking } from '@/components/diary/WithBooking';
import { diaryApi } from '@/domain/endpoints/diary';
import { saveAndLeave } from '@/repositories/server';

export default function MoveBooking() {
  const { day } = useLocalSearchParams<{ day?: string }>();
  return (
    <WithBooking>
      {({ id, pet, serviceId, durationMin }) => (
        <WhenScreen
          title={`Move ${pet.name}’s booking`}
          verb="Move to"
          from={day}
          service={{ id: serviceId, durationMin }}
          movingId={id}
          onSave={(startAt) => saveAndLeave(diaryApi.move, { params: { id }, body: { startAt } })}
        />
      )}
    </WithBooking>
  );
}
