import { router } from 'expo-router';
import { DayArrows, useShownDay } from '@/components/diary/DayArrows';
import { Timeline } from '@/components/diary/Timeline';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyNotice, Loaded } from '@/components/ui/States';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { openingOn } from '@/domain/slots';
import { useDiary } from '@/hooks/useDiary';

export default function Today() {
  const { shop, today } = useCounter();
  const { wide } = useLook();
  const day = useShownDay();
  const diary = useDiary(day);
  const closed = openingOn(shop.hours, day).length === 0;

  const empty =
    day === today ? (
      <EmptyNotice
        icon="calendar-outline"
        title="No bookings today"
        body={closed ? 'The shop is closed today.' : 'A last-minute offer can fill the free slots.'}
      >
        <Button
          icon="flash"
          label="Create an offer"
          size="large"
          onPress={() => router.push('/offers/new')}
        />
      </EmptyNotice>
    ) : (
      <EmptyNotice
        icon="calendar-outline"
        title="No bookings"
        body={closed ? 'The shop is closed that day.' : 'The whole day is free.'}
      />
    );

  return (
    <Screen
      title={day === today ? 'Today' : 'Diary'}
      fixed
      actions={
        <>
          <DayArrows />
          <Button
            look="soft"
            icon="add"
            label="Add booking"
            iconOnly={!wide}
            onPress={() => router.push({ pathname: '/booking/new', params: { day } })}
          />
        </>
      }
    >
      <Loaded key={day} from={diary}>
        {(entries) =>
          entries.length > 0 ? <Timeline day={day} entries={entries} pendingIds={diary.pendingIds} /> : empty
        }
      </Loaded>
    </Screen>
  );
}
