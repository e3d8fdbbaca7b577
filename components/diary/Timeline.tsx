import { useState } from 'react';
import { View } from 'react-native';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import type { Day } from '@/domain/calendar';
import type { DiaryEntry } from '@/domain/schemas/booking';
import { useMinute } from '@/hooks/useClock';
import { useChecks } from '@/hooks/useSales';
import { Row } from '../ui/Flow';
import { List, LIST_GAP } from '../ui/List';
import { Text } from '../ui/Text';
import { DiaryRow, needsSecondLine, TIME_WIDTH } from './DiaryRow';

// Rows have known heights, so that the day can open at the present without drawing the morning first.
const HEIGHTS = { now: 32, row: 98, secondLine: 80 };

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
  const toCheck = new Set(useChecks().data?.map(({ bookingId }) => bookingId));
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
        item ? (
          <DiaryRow entry={item} toCheck={toCheck.has(item.id)} pending={pendingIds.has(item.id)} />
        ) : (
          <NowLine />
        )
      }
    />
  );
}
