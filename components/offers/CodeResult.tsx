import { useCounter } from '@/contexts/counter';
import { formatTime } from '@/domain/formats';
import { lineTotal } from '@/domain/money';
import { discountOf, visitWithOffer } from '@/domain/offers';
import { nameTime, petNames } from '@/domain/wording';
import type { FoundCode } from '@/hooks/useOffers';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Column, Fill, Row } from '../ui/Flow';
import { Avatar } from '../ui/Icon';
import { Text } from '../ui/Text';

export function CodeResult({
  found: { code, offer, member },
  onConfirm,
}: {
  found: FoundCode;
  onConfirm(): unknown;
}) {
  const { shop, services, today, money } = useCounter();
  const service = services.find(({ id }) => id === offer?.serviceId);
  const pct = discountOf(shop, code).discountPct;
  const visit = offer && visitWithOffer(member, offer.id);
  const until = nameTime(shop, code.expiresAt, today);
  const scope = offer ? 'Any one service' : 'On everything, as always';
  return (
    <Column grow style={{ justifyContent: 'space-between' }}>
      <Row>
        <Badge tone="green" icon="checkmark-circle" label={`Valid until ${until}`} />
      </Row>
      <Column gap={0}>
        <Text kind="total">{`${pct}% off`}</Text>
        <Text kind="heading" lines={2}>
          {offer?.title ?? 'Member discount'}
        </Text>
        <Text quiet>
          {service
            ? `${service.name} · ${money(lineTotal(service.priceCents, 1, pct))}, usually ${money(service.priceCents)}`
            : scope}
        </Text>
        {visit && (
          <Text kind="label">{`It is already on their ${formatTime(shop, visit.startAt)} booking.`}</Text>
        )}
      </Column>
      <Row>
        <Avatar name={member.name} />
        <Fill>
          <Text kind="heading" lines={1}>
            {member.name}
          </Text>
          <Text quiet lines={1}>
            {petNames(member.pets)}
          </Text>
        </Fill>
      </Row>
      <Button label="Confirm" size="huge" commits onPress={onConfirm} />
    </Column>
  );
}
