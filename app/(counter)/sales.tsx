import { Screen } from '@/components/layout/Screen';
import { SaleRow } from '@/components/purchase/SaleRow';
import { SyncButton } from '@/components/sync/SyncStatus';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Flow';
import { List } from '@/components/ui/List';
import { Blank } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useCounter } from '@/contexts/counter';
import { takings } from '@/domain/sales';
import { plural } from '@/domain/wording';
import { useSales } from '@/hooks/useSales';
import { brand } from '@/theme/tokens';

export default function SalesToday() {
  const { today, money } = useCounter();
  const { sales, pendingIds, whole } = useSales(today);
  const standing = sales.filter(({ voidedAt }) => !voidedAt);
  const toCheck = standing.filter(({ check }) => check).length;
  return (
    <Screen title="Sales today" fixed actions={<SyncButton />}>
      <Banner paw={{ size: 180, top: -20, right: 24 }} style={{ paddingVertical: 16 }}>
        <Row wrap gap={24} style={{ rowGap: 0 }}>
          <Text kind="figure" color={brand.white}>
            {money(takings(sales))}
          </Text>
          <Text
            kind="button"
            color={brand.white}
          >{`from ${plural(standing.length, 'sale')}${whole ? '' : ' on this tablet'}`}</Text>
          {toCheck > 0 && <Badge tone="stamp" icon="alert-circle" label={`${toCheck} to check`} />}
        </Row>
      </Banner>
      <List
        data={sales}
        renderItem={({ item }) => <SaleRow sale={item} pending={pendingIds.has(item.id)} />}
        ListEmptyComponent={
          <Blank
            icon="receipt-outline"
            tone="green"
            title="No sales yet today"
            body="Log one from Purchase: tap the member, then what they bought."
          />
        }
      />
    </Screen>
  );
}
