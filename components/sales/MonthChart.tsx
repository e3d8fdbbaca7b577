import { View } from 'react-native';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { type Day, shiftMonth } from '@/domain/calendar';
import { formatDay } from '@/domain/formats';
import { sortBy, sumOf } from '@/domain/lists';
import { plural } from '@/domain/wording';
import type { MonthFigures } from '@/hooks/useSales';
import { brand } from '@/theme/tokens';
import { Banner } from '../ui/Banner';
import { Row } from '../ui/Flow';
import { Press } from '../ui/Press';
import { Text } from '../ui/Text';

const BAR_ROOM = 132;

/** The month's takings, with a bar for each day that opens it. */
export function MonthChart({
  first,
  figures: { days, totalCents, lastMonthCents },
  onPick,
}: {
  first: Day;
  figures: MonthFigures;
  onPick(day: Day): void;
}) {
  const { shop, today, money } = useCounter();
  const { narrow } = useLook();
  const [best] = sortBy(
    days.filter(({ cents }) => cents > 0),
    ({ cents }) => cents,
    'desc',
  );
  const ends = [first, days.at(-1)?.date ?? first].map(
    (date) =>
      !narrow && (
        <Text key={date} color={brand.white}>
          {formatDay(shop, date, 'd MMM')}
        </Text>
      ),
  );
  return (
    <Banner paw={null} style={{ flexGrow: 1, gap: 4, paddingVertical: 16 }}>
      <Row wrap style={{ rowGap: 0 }}>
        <Text kind={narrow ? 'display' : 'figure'} color={brand.white}>
          {money(totalCents)}
        </Text>
        <Text color={brand.white} style={{ flexGrow: 1 }}>{`from ${plural(
          sumOf(days, ({ sales }) => sales),
          'sale',
        )}`}</Text>
        <Text
          kind="label"
          color={brand.white}
        >{`${formatDay(shop, shiftMonth(first, -1), 'MMMM')}: ${money(lastMonthCents)}`}</Text>
      </Row>
      <Row grow gap={0} style={{ minHeight: BAR_ROOM, alignItems: 'stretch' }}>
        {days.map(({ date, cents }) => (
          <Press
            key={date}
            aria-label={`${formatDay(shop, date)}, ${money(cents)}`}
            disabled={date > today}
            commits
            onPress={() => onPick(date)}
            style={{ flex: 1, paddingHorizontal: narrow ? 1 : 3 }}
          >
            <View style={{ flexGrow: best ? best.cents - cents : 1 }} />
            <View
              style={{
                flexGrow: cents,
                minHeight: 4,
                borderRadius: 3,
                borderTopLeftRadius: 8,
                borderTopRightRadius: 8,
                backgroundColor: date === best?.date ? brand.stamp : brand.white,
                opacity: date === best?.date ? 1 : 0.7,
              }}
            />
          </Press>
        ))}
      </Row>
      <Row spread>
        {ends[0]}
        <Text kind="label" color={brand.white}>
          {best
            ? `Best day: ${formatDay(shop, best.date, 'EEE d')}, ${money(best.cents)}`
            : 'No sales this month'}
        </Text>
        {ends[1]}
      </Row>
    </Banner>
  );
}
