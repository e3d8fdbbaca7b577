import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { dayOf } from '@/domain/calendar';
import { formatDay } from '@/domain/formats';
import { indexById } from '@/domain/lists';
import { foodDue } from '@/domain/reminders';
import { standing, takings } from '@/domain/sales';
import type { Purchase } from '@/domain/schemas/purchase';
import { dotted, nameDay, paysFor, saleTitle } from '@/domain/wording';
import { useMember } from '@/hooks/useMembers';
import { useQueueItems } from '@/hooks/useQueue';
import { useSales } from '@/hooks/useSales';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card, Rule } from '../ui/Card';
import { Column, Fill, Row } from '../ui/Flow';
import { IconSquare } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  sales: Purchase[];
  onUndo(sale: Purchase): unknown;
}

const LINE_HEIGHT = 96;

function Line({ sale, sales, onUndo }: Props & { sale: Purchase }) {
  const { shop, today, money } = useCounter();
  const { colors, narrow, control } = useLook();
  const day = dayOf(shop, sale.createdAt);
  const visit = useMember(sale.memberId).data?.visits.find(({ id }) => id === sale.bookingId);
  const refusal = useQueueItems().notSaved.find(({ key }) => key === sale.id)?.refusal;
  const sameDay = indexById([...useSales(day).sales, ...sales]);
  const due = foodDue(
    shop,
    standing([...sameDay.values()]).filter(({ petId }) => petId && petId === sale.petId),
  );
  const undone = sale.voidedAt !== null;
  const title = saleTitle(sale.productId ? { ...sale, petName: null } : sale);
  const price = money(sale.unitPriceCents * sale.quantity);
  const terms = {
    list: 'Full price',
    member: `${price}, member ${sale.discountPct}% off`,
    offer: `${price}, offer ${sale.discountPct}% off`,
    free: 'Free one',
  }[sale.reason];
  const detail = dotted(
    day !== today && nameDay(shop, day, today),
    sale.productId && sale.petName && `For ${sale.petName}`,
    due?.sourceId === sale.id ? `reminder ${formatDay(shop, dayOf(shop, due.dueAt), 'd MMM')}` : terms,
  );

  const stacked = narrow || title.length > 40;

  return (
    <Row wrap={stacked} style={{ minHeight: control, rowGap: 0, justifyContent: 'flex-end' }}>
      <Fill style={stacked && { minWidth: '100%' }}>
        <Text kind="button" struck={undone} quiet={undone}>
          {title}
        </Text>
        <Text quiet>{detail}</Text>
        {visit && !undone && <Text color={colors.green.ink}>{paysFor(shop, visit.startAt, today)}</Text>}
        {refusal && <Text kind="label" color={colors.red.ink}>{`Not saved: ${refusal}`}</Text>}
      </Fill>
      {undone ? (
        <Badge tone="grey" icon="arrow-undo" label="Undone" />
      ) : (
        <>
          <Text kind="heading" style={{ flexShrink: 0 }}>
            {money(sale.chargedCents)}
          </Text>
          <Button
            look="plain"
            iconOnly
            icon="arrow-undo"
            label={`Undo ${saleTitle(sale)}`}
            commits
            onPress={() => onUndo(sale)}
          />
        </>
      )}
    </Row>
  );
}

/** Every line of the bill, each with its Undo. A long one scrolls, and the total stays in view. */
export function Bill({ name, ...props }: Props & { name: string }) {
  const { narrow, wide } = useLook();
  const list = useRef<ScrollView>(null);
  const total = useCounter().money(takings(props.sales));
  const lines = props.sales.map((sale) => <Line key={sale.id} sale={sale} {...props} />);
  return (
    <Card grow>
      <Row>
        <IconSquare name="checkmark" tone="green" />
        <Text kind="heading" lines={2} style={{ flex: 1, minWidth: 0 }}>
          {name}
        </Text>
      </Row>
      {narrow ? (
        lines
      ) : (
        <ScrollView
          ref={list}
          style={
            wide
              ? { flexGrow: 1, flexBasis: LINE_HEIGHT, height: LINE_HEIGHT }
              : { maxHeight: LINE_HEIGHT * 5.5 }
          }
          contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', gap: 16 }}
          onContentSizeChange={() => list.current?.scrollToEnd({ animated: false })}
        >
          {lines}
        </ScrollView>
      )}
      <Rule />
      <Column gap={0}>
        <Text quiet>
          {standing(props.sales).length > 2 ? `To pay, for ${standing(props.sales).length} items` : 'To pay'}
        </Text>
        <Text kind={narrow || total.length > 8 ? 'figure' : 'total'}>{total}</Text>
      </Column>
    </Card>
  );
}
