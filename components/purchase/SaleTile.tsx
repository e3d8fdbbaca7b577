import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { holdsStamp } from '@/domain/bookings';
import type { SaleChoice, Till } from '@/domain/pricing';
import { petsAtHome, takings } from '@/domain/sales';
import { isService } from '@/domain/schemas/catalogue';
import { planSales, splitQuantity } from '@/domain/till';
import { paysFor } from '@/domain/wording';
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
  usual: boolean;
  /** Puts the name and price first, so that they show above the keyboard. */
  brief: boolean;
  disabled: boolean;
  onPress(): unknown;
}

/** Shows what tapping it will charge this member, for which pet, and whether that pays for a visit. */
export function SaleTile({ till, choice, usual, brief, disabled, onPress }: Props) {
  const { shop, today, money } = useCounter();
  const { colors, type } = useLook();
  const { item } = choice;
  const plan = planSales(till, splitQuantity(choice));
  const sales = plan.map(({ change }) => change.purchase);
  const total = takings(sales);
  const full = sales.reduce((sum, sale) => sum + sale.unitPriceCents * sale.quantity, 0);
  const { purchase, booking } = plan[0]?.change ?? {};
  const unselectedPet = !choice.petId && petsAtHome(till.member).length > 1 && purchase?.petName;
  const note = booking ? paysFor(shop, booking.startAt, today) : unselectedPet && `For ${unselectedPet}`;

  function badge() {
    if (purchase?.reason === 'offer') return <OfferBadge pct={purchase.discountPct} />;
    if (usual) return <Badge tone="green" label="Usual" />;
    if (booking && holdsStamp(booking)) return null;
    return (
      <ItemBadge
        item={isService(item) ? item : { ...item, defaultPackDays: choice.packDays ?? item.defaultPackDays }}
      />
    );
  }

  return (
    <Press
      commits
      disabled={disabled}
      onPress={onPress}
      style={[
        cardSurface(colors),
        { flexGrow: 1, padding: 20, justifyContent: 'space-between' },
        brief && { flexDirection: 'column-reverse', gap: 12 },
      ]}
    >
      <Row spread gap={8}>
        <ItemIcon item={item} />
        {badge()}
      </Row>
      <Column gap={0}>
        {/* The line is kept when it is empty, so that selecting a pet moves no tile. */}
        <Text
          kind="label"
          color={booking ? colors.green.ink : colors.quiet}
          lines={1}
          style={{ minHeight: type.label.lineHeight }}
        >
          {note}
        </Text>
        <Text kind="button">{item.name}</Text>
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
