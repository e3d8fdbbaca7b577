import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { holdsStamp } from '@/domain/bookings';
import { dayOf } from '@/domain/calendar';
import type { SaleChoice, Till } from '@/domain/pricing';
import { takings } from '@/domain/sales';
import { isService } from '@/domain/schemas/catalogue';
import { previewSales } from '@/domain/taps';
import { nameDay, saleTitle } from '@/domain/wording';
import { ItemBadge, ItemIcon } from '../catalogue/ItemRow';
import { OfferBadge } from '../diary/OutcomeBadge';
import { Badge } from '../ui/Badge';
import { cardSurface } from '../ui/Card';
import { Column, Row } from '../ui/Flow';
import { Press } from '../ui/Press';
import { Text } from '../ui/Text';

interface Props {
  till: Till;
  choice: SaleChoice;
  /** Puts the name and price first, so that they show above the keyboard. */
  brief: boolean;
  onPress(): unknown;
}

/** Shows exactly what tapping it will charge this member. */
export function SaleTile({ till, choice, brief, onPress }: Props) {
  const { shop, today, money } = useCounter();
  const { colors, narrow } = useLook();
  const { item, booking } = choice;
  const sales = previewSales(till, choice);
  const [first] = sales;
  const total = takings(sales.map(({ purchase }) => purchase));
  const full = sales.reduce((sum, { purchase }) => sum + purchase.unitPriceCents * purchase.quantity, 0);
  const namePet =
    first && (booking || (first.purchase.reminds && till.member.pets.length > 1 && sales.length === 1));

  function badge() {
    if (booking)
      return (
        <Badge tone="green" icon="checkmark-circle" label={nameDay(dayOf(shop, booking.startAt), today)} />
      );
    if (first?.purchase.reason === 'offer') return <OfferBadge pct={first.purchase.discountPct} />;
    if (first?.booking && holdsStamp(first.booking)) return null;
    return (
      <ItemBadge
        item={isService(item) ? item : { ...item, defaultPackDays: choice.packDays ?? item.defaultPackDays }}
      />
    );
  }

  return (
    <Press
      commits
      onPress={onPress}
      style={[
        cardSurface(colors),
        { flexGrow: 1, minHeight: narrow ? 0 : 236, padding: 20, gap: 12, justifyContent: 'space-between' },
        brief && { flexDirection: 'column-reverse', minHeight: 0 },
        booking && { borderColor: colors.green.ink, borderWidth: 2 },
      ]}
    >
      <Row spread gap={8}>
        <ItemIcon item={item} />
        {badge()}
      </Row>
      <Column gap={0}>
        <Text kind="button" lines={2}>
          {namePet ? saleTitle(first.purchase) : item.name}
        </Text>
        <Row gap={12} wrap style={{ rowGap: 0 }}>
          <Text kind="title">{money(total)}</Text>
          {full !== total && (
            <Text quiet struck>
              {money(full)}
            </Text>
          )}
        </Row>
      </Column>
    </Press>
  );
}
