import { router } from 'expo-router';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { isPaid, paidCents } from '@/domain/bookings';
import { type Day, dayOf, timeOf, type Zoned } from '@/domain/calendar';
import type { Booking, DiaryEntry } from '@/domain/schemas/booking';
import { useMinute } from '@/hooks/useTicking';
import { PendingBadge } from '../sync/SyncStatus';
import { Fill, Row } from '../ui/Flow';
import { Avatar } from '../ui/Icon';
import { List, LIST_GAP } from '../ui/List';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { ChargeButton } from './ChargeButton';
import { OfferBadge, OutcomeBadge } from './OutcomeBadge';

const TIME_WIDTH = 96;
// Rows have known heights, so that the day can open at the present without drawing the morning first.
const HEIGHTS = { now: 32, row: 98, secondLine: 80 };

export const openBooking = (shop: Zoned, { id, startAt }: Booking) =>
  router.push({ pathname: '/booking/[id]', params: { id, day: dayOf(shop, startAt) } });

function moneyState(entry: DiaryEntry) {
  if (isPaid(entry)) return 'paid';
  if (entry.status === 'done') return 'due';
  return entry.status === 'booked' && entry.offerPct ? 'offer' : null;
}

const needsSecondLine = (entry: DiaryEntry, pending: boolean, wide: boolean) =>
  !wide && pending && moneyState(entry) !== null;

const Entry = memo(function Entry({ entry, pending }: { entry: DiaryEntry; pending: boolean }) {
  const { shop, money } = useCounter();
  const { wide, narrow } = useLook();
  const state = moneyState(entry);
  const stacked = narrow ? pending || state !== null : needsSecondLine(entry, pending, wide);
  const time = timeOf(shop, entry.startAt);
  const extras = (
    <>
      {state === 'paid' && <Text kind="label" quiet>{`Paid ${money(paidCents(entry))}`}</Text>}
      {state === 'offer' && <OfferBadge pct={entry.offerPct ?? 0} />}
      {pending && <PendingBadge />}
      {state === 'due' && <ChargeButton booking={entry} />}
    </>
  );
  return (
    <Row gap={12}>
      {!narrow && (
        <Text kind="heading" allowFontScaling={false} style={{ width: TIME_WIDTH }}>
          {time}
        </Text>
      )}
      <Fill>
        <ListRow
          title={narrow ? `${time} ${entry.pet.name}` : entry.pet.name}
          detail={`${entry.service.name} · ${entry.member.name}`}
          lead={wide && <Avatar pet name={entry.pet.name} />}
          below={
            stacked && (
              <Row wrap style={!narrow && { minHeight: 72, justifyContent: 'flex-end' }}>
                {extras}
              </Row>
            )
          }
          chevron={wide}
          holdsButton={state === 'due'}
          onPress={() => openBooking(shop, entry)}
        >
          {!stacked && extras}
          <OutcomeBadge status={entry.status} />
        </ListRow>
      </Fill>
    </Row>
  );
});

function NowLine() {
  const { ink } = useLook().colors.blue;
  return (
    <Row gap={12} style={{ height: HEIGHTS.now }}>
      <Text kind="label" color={ink} style={{ width: TIME_WIDTH }}>
        Now
      </Text>
      <View style={{ flex: 1, height: 3, borderRadius: 2, backgroundColor: ink }} />
    </Row>
  );
}

export function Timeline({
  day,
  entries,
  pendingIds,
}: {
  day: Day;
  entries: DiaryEntry[];
  pendingIds: Set<unknown>;
}) {
  const { today } = useCounter();
  const { wide, narrow } = useLook();
  const now = useMinute();
  const begun = entries.filter(({ startAt }) => startAt < now).length;
  const rows = day === today ? [...entries.slice(0, begun), null, ...entries.slice(begun)] : entries;
  const [firstRow] = useState(
    day === today && !narrow && (wide || rows.length > 8)
      ? Math.max(0, Math.min(begun - 3, rows.length - 6))
      : 0,
  );

  const heights = rows.map(
    (row) =>
      LIST_GAP +
      (row
        ? HEIGHTS.row + (needsSecondLine(row, pendingIds.has(row.id), wide) ? HEIGHTS.secondLine : 0)
        : HEIGHTS.now),
  );
  const layoutOf = (_: unknown, index: number) => ({
    index,
    length: heights[index] ?? 0,
    offset: heights.slice(0, index).reduce((sum, height) => sum + height, 0),
  });

  return (
    <List
      data={rows}
      keyExtractor={(row) => row?.id ?? 'now'}
      getItemLayout={narrow ? undefined : layoutOf}
      initialScrollIndex={firstRow}
      renderItem={({ item }) =>
        item ? <Entry entry={item} pending={pendingIds.has(item.id)} /> : <NowLine />
      }
    />
  );
}
