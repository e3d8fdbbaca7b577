import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { dayOf } from '@/domain/calendar';
import { groupBy } from '@/domain/lists';
import { bathDue, foodDue } from '@/domain/reminders';
import { describeReason, standing, takings } from '@/domain/sales';
import type { Purchase } from '@/domain/schemas/purchase';
import { formatDay, plural, saleTitle } from '@/domain/wording';
import { useMember } from '@/hooks/useMembers';
import { useSales } from '@/hooks/useSales';
import { Card, Fact, Rule } from '../ui/Card';
import { Column, Fill, Row } from '../ui/Flow';
import { IconSquare } from '../ui/Icon';
import { Text } from '../ui/Text';

const listTotal = (sales: readonly Purchase[]) =>
  sales.reduce((sum, sale) => sum + sale.unitPriceCents * sale.quantity, 0);

/** The reminder that a food or bath sale has set. */
function NextReminder({ sale }: { sale: Purchase }) {
  const { shop } = useCounter();
  const packs = useSales(dayOf(shop, sale.createdAt)).sales.filter(
    ({ petId, voidedAt }) => petId === sale.petId && !voidedAt,
  );
  const visit = useMember(sale.memberId).data?.visits.filter(({ id }) => id === sale.bookingId) ?? [];
  const bath = sale.reminds === 'bath' ? bathDue(shop, visit, sale.bookingId ? [] : [sale]) : null;
  const dueAt = (sale.packDays ? foodDue(shop, packs) : bath)?.dueAt;
  return sale.petId && dueAt ? (
    <Fact label={`Next ${sale.reminds} reminder`} value={formatDay(dayOf(shop, dueAt), 'd MMM')} />
  ) : null;
}

/** What to pay, and why it is that. */
export function Bill({ sale, latest, earlier }: { sale: Purchase; latest: Purchase[]; earlier: Purchase[] }) {
  const { money } = useCounter();
  const { narrow, colors } = useLook();
  const discounts = [
    ...groupBy(
      latest.filter((each) => listTotal([each]) !== each.chargedCents && !each.check),
      describeReason,
    ),
  ];
  const soFar = standing(earlier);
  const total = money(takings([...latest, ...earlier]));
  return (
    <Card grow style={{ justifyContent: 'space-between' }}>
      <Row>
        <IconSquare name="checkmark" tone="green" />
        <Fill>
          <Text kind="heading" lines={2}>
            {latest.every(({ petId }) => petId === sale.petId) ? saleTitle(sale) : sale.itemName}
          </Text>
          <Text quiet lines={1}>
            {sale.memberName}
          </Text>
        </Fill>
      </Row>
      <Column gap={12}>
        <Fact
          label={`${sale.quantity * latest.length} × ${sale.itemName}`}
          value={money(listTotal(latest))}
        />
        {discounts.map(([reason, sales]) => (
          <Fact key={reason} label={reason} value={`−${money(listTotal(sales) - takings(sales))}`} />
        ))}
        {soFar.length > 0 && (
          <Fact label={plural(soFar.length, 'earlier item')} value={money(takings(soFar))} />
        )}
        <NextReminder sale={sale} />
        {sale.check && <Text kind="label" color={colors.red.ink}>{`Check: ${sale.check}`}</Text>}
      </Column>
      <Column gap={12}>
        <Rule />
        <Column gap={0}>
          <Text quiet>{soFar.length > 0 ? 'To pay, in all' : 'To pay'}</Text>
          <Text kind={narrow || total.length > 8 ? 'figure' : 'total'}>{total}</Text>
        </Column>
      </Column>
    </Card>
  );
}
