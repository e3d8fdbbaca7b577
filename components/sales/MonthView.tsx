import { router } from 'expo-router';
import { useCounter } from '@/contexts/counter';
import { type Day, firstOfMonth, shiftMonth } from '@/domain/calendar';
import { formatDay } from '@/domain/formats';
import { useRole } from '@/hooks/useRole';
import { useMonthFigures } from '@/hooks/useSales';
import { useListWrites } from '@/hooks/useWrites';
import { useShownDay } from '../diary/DayArrows';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Card, Fact, Section } from '../ui/Card';
import { Chips, optionsOf } from '../ui/Chips';
import { Column, Row, Split } from '../ui/Flow';
import { Loaded } from '../ui/States';
import { Text } from '../ui/Text';
import { MonthChart } from './MonthChart';

/** Between a day's sales and its month's. Only the owner sees it. */
export function SpanChips({ value }: { value: 'day' | 'month' }) {
  const isOwner = useRole().me?.role === 'owner';
  return (
    (isOwner || value === 'month') && (
      <Chips
        value={value}
        options={optionsOf({ day: 'Day', month: 'Month' })}
        onChange={(span) => router.setParams({ span })}
      />
    )
  );
}

export function MonthView() {
  const { shop, today, money } = useCounter();
  const first = firstOfMonth(useShownDay());
  const writes = useListWrites();
  const show = (day: Day, span = 'month') => router.setParams({ day: day === today ? '' : day, span });
  const go = (months: -1 | 1) =>
    show(shiftMonth(first, months) === firstOfMonth(today) ? today : shiftMonth(first, months));
  return (
    <Screen
      title="Sales"
      actions={
        <>
          <SpanChips value="month" />
          <Row gap={8}>
            <Button look="quiet" iconOnly icon="chevron-back" label="Earlier month" onPress={() => go(-1)} />
            <Text kind="button" center style={{ minWidth: 140 }}>
              {formatDay(shop, first, first.slice(0, 4) === today.slice(0, 4) ? 'MMMM' : 'MMM yyyy')}
            </Text>
            <Button
              look="quiet"
              iconOnly
              icon="chevron-forward"
              label="Later month"
              disabled={first >= firstOfMonth(today)}
              onPress={() => go(1)}
            />
          </Row>
        </>
      }
      footer={
        <Button
          icon="download-outline"
          label="Export for a spreadsheet"
          grow={1}
          onPress={() => writes.exportMonth(first)}
        />
      }
    >
      <Loaded key={first} from={useMonthFigures(first)}>
        {(figures) => (
          <>
            <MonthChart first={first} figures={figures} onPick={(day) => show(day, 'day')} />
            <Column>
              <Split>
                <Card grow style={{ paddingVertical: 16 }}>
                  <Section title="Best sellers">
                    {figures.bestSellers.map(({ name, quantity, cents }, rank) => (
                      <Fact key={rank} label={`${name} × ${quantity}`} value={money(cents)} />
                    ))}
                    {figures.bestSellers.length === 0 && <Text quiet>Nothing was sold.</Text>}
                  </Section>
                </Card>
                <Card grow style={{ paddingVertical: 16 }}>
                  <Section title="Members">
                    <Fact label="Joined" value={String(figures.joined)} />
                    <Fact label="Slots filled by offers" value={String(figures.offerSlots)} />
                    <Fact label="No-shows" value={String(figures.noShows)} />
                  </Section>
                </Card>
              </Split>
            </Column>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
