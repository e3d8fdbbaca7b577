import { useLocalSearchParams } from 'expo-router';
import { RoleGate } from '@/components/access/RoleGate';
import { DayArrows, useShownDay } from '@/components/diary/DayArrows';
import { Screen } from '@/components/layout/Screen';
import { SaleList } from '@/components/purchase/SaleList';
import { MonthView, SpanChips } from '@/components/sales/MonthView';
import { Notice } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Flow';
import { Missing } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useCounter } from '@/contexts/counter';
import { standing, takings } from '@/domain/sales';
import { plural } from '@/domain/wording';
import { useSales } from '@/hooks/useSales';
import { brand } from '@/theme/tokens';

function DayView() {
  const { today, money } = useCounter();
  const day = useShownDay();
  const { sales, pendingIds, whole, ...source } = useSales(day);

  return (
    <Screen
      title={day === today ? 'Sales today' : 'Sales'}
      fixed
      actions={
        <>
          <SpanChips value="day" />
          <DayArrows last={today} />
        </>
      }
    >
      {whole && (
        <Banner paw={{ size: 180, top: -20, right: 24 }} style={{ paddingVertical: 16 }}>
          <Row wrap gap={24} style={{ rowGap: 0 }}>
            <Text kind="figure" color={brand.white}>
              {money(takings(sales))}
            </Text>
            <Text kind="button" color={brand.white}>{`from ${plural(standing(sales).length, 'sale')}`}</Text>
          </Row>
        </Banner>
      )}
      <Notice
        tone="gold"
        text={
          !whole &&
          sales.length > 0 &&
          'The day’s sales have not loaded. These are only this tablet’s unsent ones.'
        }
      />
      {whole || sales.length > 0 ? (
        <SaleList
          key={day}
          sales={sales}
          pendingIds={pendingIds}
          title={day === today ? 'No sales yet today' : 'No sales'}
          body="To log one, open Purchase: tap the member, then what they bought."
        />
      ) : (
        <Missing key={day} {...source} />
      )}
    </Screen>
  );
}

export default function Sales() {
  return useLocalSearchParams().span === 'month' ? (
    <RoleGate role="owner">
      <MonthView />
    </RoleGate>
  ) : (
    <DayView />
  );
}
