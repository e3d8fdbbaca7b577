import { router, useLocalSearchParams } from 'expo-router';
import { Timeline } from '@/components/diary/Timeline';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flow';
import { Blank, Loaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { shiftDay } from '@/domain/calendar';
import { openingOn } from '@/domain/slots';
import { formatDay } from '@/domain/wording';
import { useDiary } from '@/hooks/useDiary';

export default function Today() {
  const { shop, today } = useCounter();
  const { narrow, wide } = useLook();
  const day = useLocalSearchParams<{ day?: string }>().day || today;
  const diary = useDiary(day);
  // Today is "no day", so a tablet left on overnight moves on by itself.
  const show = (wanted: string) => router.setParams({ day: wanted === today ? '' : wanted });
  const closed = openingOn(shop.hours, day).length === 0;

  const empty =
    day === today ? (
      <Blank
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
      </Blank>
    ) : (
      <Blank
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
          {day !== today && (
            <Button
              look="plain"
              label="Today"
              style={{ paddingHorizontal: 12 }}
              onPress={() => show(today)}
            />
          )}
          <Row gap={wide ? 8 : 0}>
            <Button
              look="quiet"
              iconOnly
              icon="chevron-back"
              label="Day before"
              onPress={() => show(shiftDay(day, -1))}
            />
            <Text kind="button" center style={{ minWidth: narrow ? 120 : 140 }}>
              {formatDay(day, narrow ? 'd MMM' : undefined)}
            </Text>
            <Button
              look="quiet"
              iconOnly
              icon="chevron-forward"
              label="Day after"
              onPress={() => show(shiftDay(day, 1))}
            />
          </Row>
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
