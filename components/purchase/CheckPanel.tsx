import { useCounter } from '@/contexts/counter';
import type { Purchase } from '@/domain/schemas/purchase';
import { saleTitle } from '@/domain/wording';
import { useAcceptSale, useUndoSales } from '@/hooks/useSales';
import { Notice } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flow';
import { EmptyNotice } from '../ui/States';

function Answers({ sale, grow }: { sale: Purchase; grow?: number }) {
  const undo = useUndoSales();
  const accept = useAcceptSale();
  return (
    <>
      <Button
        look="plain"
        icon="arrow-undo"
        label={`Undo ${useCounter().money(sale.chargedCents)}`}
        grow={grow}
        commits
        onPress={() => undo([sale])}
      />
      <Button
        look="plain"
        icon="checkmark"
        label="It’s fine"
        grow={grow}
        commits
        onPress={() => accept(sale)}
      />
    </>
  );
}

/** Why a person must look at a sale, with the two ways to settle it. */
export const CheckNotice = ({ sale }: { sale: Purchase }) => (
  <Notice text={sale.needsCheck && `Check: ${sale.check}`}>
    <Row wrap gap={12}>
      <Answers sale={sale} />
    </Row>
  </Notice>
);

/** The same beside an open bill, while the customer is still at the till. */
export const CheckPanel = ({ sale }: { sale: Purchase }) => (
  <Card grow role="alert">
    <EmptyNotice
      icon="alert-circle-outline"
      tone="red"
      title={`Check ${saleTitle(sale)}`}
      body={sale.check ?? ''}
    />
    <Row wrap gap={12}>
      <Answers sale={sale} grow={1} />
    </Row>
  </Card>
);
