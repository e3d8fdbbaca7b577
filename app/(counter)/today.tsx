import { router } from 'expo-router';
import { useWindowDimensions } from 'react-native';
import { BlockTimeButton } from '@/components/diary/Blocks';
import { DayArrows, useShownDay } from '@/components/diary/DayArrows';
import { Timeline } from '@/components/diary/Timeline';
import { Screen } from '@/components/layout/Screen';
import { Notice } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flow';
import { EmptyNotice, Loaded } from '@/components/ui/States';
import { useCounter } from '@/contexts/counter';
import type { Day } from '@/domain/calendar';
import { openingOn } from '@/domain/slots';
import { nameWhen } from '@/domain/wording';
import { useDiary, useLastUpdated, useUnseenBookings } from '@/hooks/useDiary';

function NoBookings({ day, offline }: { day: Day; offline: boolean }) {
  const { shop, today } = useCounter();
  const closed = openingOn(shop.hours, day).length === 0;
  const open = offline
    ? 'There were none at the last update.'
    : day === today
      ? 'A last-minute offer can fill the free slots.'
      : 'The whole day is free.';
  return (
    <EmptyNotice
      icon="calendar-outline"
      title={day === today ? 'No bookings today' : 'No bookings'}
      body={closed ? `The shop is closed ${day === today ? 'today' : 'that day'}.` : open}
    >
      <Row wrap center>
        <BlockTimeButton day={day} />
        {day === today && (
          <Button icon="flash" label="Create an offer" onPress={() => router.push('/offers/new')} />
        )}
      </Row>
    </EmptyNotice>
  );
}

export default function Today() {
  const { shop, today } = useCounter();
  const { width } = useWindowDimensions();
  const day = useShownDay();
  const diary = useDiary(day);
  const updatedAt = useLastUpdated(day);
  const unseen = useUnseenBookings().data?.length ?? 0;

  return (
    <Screen
      title={day === today ? 'Today' : 'Diary'}
      fixed
      actions={
        <>
          <DayArrows onDatePress={() => router.push({ pathname: '/month', params: { day } })} />
          <Button
            look="soft"
            icon="add"
            label="Add booking"
            iconOnly={width < 1160}
            onPress={() => router.push({ pathname: '/booking/new', params: { day } })}
          />
        </>
      }
      footer={
        unseen > 0 && (
          <Button
            look="soft"
            icon="phone-portrait-outline"
            label={`${unseen} new from members’ phones`}
            grow={1}
            commits
            onPress={() => router.push('/booking/unseen')}
          />
        )
      }
    >
      <Notice
        tone="gold"
        icon="cloud-offline-outline"
        text={updatedAt && `Offline. Last updated ${nameWhen(shop, updatedAt, today)}.`}
      />
      <Loaded key={day} from={diary}>
        {(entries) =>
          entries.length + diary.blocks.length > 0 ? (
            <Timeline day={day} entries={entries} blocks={diary.blocks} pendingIds={diary.pendingIds} />
          ) : (
            <NoBookings day={day} offline={Boolean(updatedAt)} />
          )
        }
      </Loaded>
    </Screen>
  );
}
