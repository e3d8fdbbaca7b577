import { useState } from 'react';
import { View } from 'react-native';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import type { Day } from '@/domain/calendar';
import { sortBy } from '@/domain/lists';
import type { Block, DiaryEntry } from '@/domain/schemas/booking';
import { useMinute } from '@/hooks/useClock';
import { Row } from '../ui/Flow';
import { List, LIST_GAP } from '../ui/List';
import { Text } from '../ui/Text';
import { BlockRow, BlockTimeButton } from './Blocks';
import { DiaryRow, timeWidth, useRowLayout } from './DiaryRow';

// Rows' usual heights, so that the day can open at the present without drawing the morning first.
const HEIGHTS = { now: 32, row: 98, badges: 56, button: 80 };

function NowLine() {
  const { ink } = useLook().colors.blue;
  return (
    <Row gap={12} style={{ height: HEIGHTS.now }}>
      <Text kind="label" color={ink} style={{ width: timeWidth(useCounter().shop) }}>
        Now
      </Text>
      <View style={{ flex: 1, height: 3, borderRadius: 2, backgroundColor: ink }} />
    </Row>
  );
}

interface Props {
  day: Day;
  entries: DiaryEntry[];
  blocks: Block[];
  pendingIds: Set<unknown>;
}

export function Timeline({ day, entries, blocks, pendingIds }: Props) {
  const { today } = useCounter();
  const { wide, narrow } = useLook();
  const now = useMinute();
  const rowOf = useRowLayout(pendingIds, blocks);
  const timed = sortBy(
    [
      ...blocks.map((blocked) => ({ id: blocked.id, at: blocked.from, blocked, visit: undefined })),
      ...entries.map((entry) => ({
        id: entry.id,
        at: entry.startAt,
        blocked: undefined,
        visit: rowOf(entry),
      })),
    ],
    ({ at }) => at,
  );
  const begun = timed.filter(({ at }) => at < now).length;
  const rows = day === today ? [...timed.slice(0, begun), null, ...timed.slice(begun)] : timed;
  const [firstRow] = useState(
    day === today && !narrow && (wide || rows.length > 8)
      ? Math.max(0, Math.min(begun - 3, rows.length - 6))
      : 0,
  );

  const heights = rows.map(
    (row) =>
      LIST_GAP +
      (row
        ? HEIGHTS.row + (row.visit?.stacked ? HEIGHTS[row.visit.due ? 'button' : 'badges'] : 0)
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
          item.visit ? (
            <DiaryRow {...item.visit} />
          ) : (
            <BlockRow block={item.blocked} day={day} />
          )
        ) : (
          <NowLine />
        )
      }
      ListFooterComponent={
        <Row center>
          <BlockTimeButton day={day} />
        </Row>
      }
    />
  );
}
