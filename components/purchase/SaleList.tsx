import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { confirm } from '@/contexts/question';
import { describeReason } from '@/domain/sales';
import type { Purchase } from '@/domain/schemas/purchase';
import { dotted, firstName, nameTime, saleTitle } from '@/domain/wording';
import { useUndoSales } from '@/hooks/useSales';
import { PendingBadge } from '../sync/SyncStatus';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flow';
import { List } from '../ui/List';
import { ListRow } from '../ui/ListRow';
import { EmptyNotice } from '../ui/States';
import { Text } from '../ui/Text';
import { CheckNotice } from './CheckPanel';

function SaleRow({ sale, pending }: { sale: Purchase; pending: boolean }) {
  const { shop, staff, today, money } = useCounter();
  const { wide } = useLook();
  const undo = useUndoSales();
  const voided = sale.voidedAt !== null;
  const title = saleTitle(sale);
  const seller = staff.find(({ id }) => id === sale.staffId);
  const when = nameTime(shop, sale.createdAt, today);
  const askToUndo = async () =>
    (await confirm(
      'Undo this sale?',
      `${title}, ${money(sale.chargedCents)}. Any stamp, free one or offer that it used goes back too.`,
      'Undo sale',
    )) && undo([sale]);

  return (
    <ListRow
      title={title}
      detail={dotted(when, sale.memberName, describeReason(sale), seller && `by ${firstName(seller.name)}`)}
      struck={voided}
      below={
        <>
          {pending && !wide && (
            <Row>
              <PendingBadge />
            </Row>
          )}
          <CheckNotice sale={sale} />
        </>
      }
    >
      {pending && wide && <PendingBadge />}
      <Text kind="heading" struck={voided} quiet={voided}>
        {money(sale.chargedCents)}
      </Text>
      {voided && <Badge tone="grey" icon="arrow-undo" label="Undone" />}
      {!voided && !sale.needsCheck && (
        <Button look="plain" icon="arrow-undo" label="Undo" onPress={askToUndo} />
      )}
    </ListRow>
  );
}

/** `title` and `body` are for when there are none. */
export const SaleList = ({
  sales,
  pendingIds,
  onEndReached,
  ...empty
}: {
  onEndReached?(): void;
  sales: Purchase[];
  pendingIds: Set<unknown>;
  title: string;
  body: string;
}) => (
  <List
    data={sales}
    onEndReached={onEndReached}
    renderItem={({ item }) => <SaleRow sale={item} pending={pendingIds.has(item.id)} />}
    ListEmptyComponent={<EmptyNotice icon="receipt-outline" tone="green" {...empty} />}
  />
);
