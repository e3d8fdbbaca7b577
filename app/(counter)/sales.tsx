import { DayArrows, useShownDay } from '@/components/diary/DayArrows';
import { Screen } from '@/components/layout/Screen';
import { SaleList } from '@/components/purchase/SaleList';
import { Badge, Notice } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Flow';
import { Text } from '@/components/ui/Text';
import { useCounter } from '@/contexts/counter';
import { shiftDay } from '@/domain/calendar';
import { standing, takings } from '@/domain/sales';
import type { Purchase } from '@/domain/schemas/purchase';
import { plural } from '@/domain/wording';
import { useSales } from '@/hooks/useSales';
import { useOfflineNotice } from '@/services/connection';
import { brand } from '@/theme/tokens';

const toCheck = (sales: Purchase[]) => standing(sales).filter(({ check }) => check).length;

export default function Sales() {
  const { today, money } = useCounter();
  const day = useShownDay();
  const { sales, pendingIds, whole } = useSales(day);
  // Last evening's offline sales may have reached the server only this morning.
  const overnight = toCheck(useSales(shiftDay(today, -1)).sales);
  const offline = useOfflineNotice();
  return (
    <Screen title={day === today ? 'Sales today' : 'Sales'} fixed actions={<DayArrows last={today} />}>
      <Banner paw={{ size: 180, top: -20, right: 24 }} style={{ paddingVertical: 16 }}>
        <Row wrap gap={24} style={{ rowGap: 0 }}>
          <Text kind="figure" color={brand.white}>
            {money(takings(sales))}
          </Text>
          <Text kind="button" color={brand.white}>{`from ${plural(standing(sales).length, 'sale')}`}</Text>
          {toCheck(sales) > 0 && (
            <Badge tone="stamp" icon="alert-circle" label={`${toCheck(sales)} to check`} />
          )}
        </Row>
      </Banner>
      <Notice
        tone="gold"
        text={!whole && offline && `${offline}. These are only this tablet’s unsent sales.`}
      />
      <Notice
        tone="gold"
        text={day === today && overnight > 0 && `Yesterday has ${plural(overnight, 'sale')} to check.`}
      />
      <SaleList
        key={day}
        sales={sales}
        pendingIds={pendingIds}
        title={day === today ? 'No sales yet today' : 'No sales'}
        body="To log one, open Purchase: tap the member, then what they bought."
      />
    </Screen>
  );
}
