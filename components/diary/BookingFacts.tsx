import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { endOf, isLive, isPaid, paidCents } from '@/domain/bookings';
import { timeOf } from '@/domain/calendar';
import { describeReason } from '@/domain/sales';
import type { DiaryEntry } from '@/domain/schemas/booking';
import { CARD_SIZE, freeOnes } from '@/domain/stamps';
import { describePet, nameMoment } from '@/domain/wording';
import { useCharge } from '@/hooks/useCharge';
import { StampBadge } from '../stamps/StampBadge';
import { Badge } from '../ui/Badge';
import { Card, Fact, Rule } from '../ui/Card';
import { Column, Split } from '../ui/Flow';
import { Avatar } from '../ui/Icon';
import { Text } from '../ui/Text';

export function PetPortrait({ pet }: Pick<DiaryEntry, 'pet'>) {
  const { today } = useCounter();
  const { narrow } = useLook();
  return (
    <Column center gap={8} style={{ alignSelf: 'stretch' }}>
      {!narrow && <Avatar pet name={pet.name} size={144} />}
      <Text kind={pet.name.length > 9 ? 'title' : 'figure'} center lines={3}>
        {pet.name}
      </Text>
      <Text quiet center>
        {describePet(pet, today)}
      </Text>
    </Column>
  );
}

export function BookingFacts({ entry }: { entry: DiaryEntry }) {
  const { shop, today, money } = useCounter();
  const due = useCharge(entry);
  const card = due?.member.stampCard;

  const price = isLive(entry) && !isPaid(entry) ? due?.price : undefined;
  return (
    <Split>
      <Card grow center>
        <PetPortrait pet={entry.pet} />
        {card &&
          (price && due.canUseFree && freeOnes(card) === 0 ? (
            <Badge tone="gold" icon="paw" label={`${card.count} of ${CARD_SIZE} · this one is free`} />
          ) : (
            <StampBadge card={card} />
          ))}
      </Card>
      <Card grow style={{ justifyContent: 'space-around' }}>
        <Fact
          label="When"
          value={`${nameMoment(shop, entry.startAt, today)} to ${timeOf(shop, endOf(entry))}`}
        />
        <Fact label="Service" value={entry.service.name} />
        <Fact label="Owner" value={entry.member.name} />
        <Fact label="Phone" value={entry.member.phone} />
        {price && <Fact label="Price" value={describeReason(price)} />}
        {(price || isPaid(entry)) && <Rule />}
        {price && <Fact label="To pay" kind="title" value={money(price.totalCents)} />}
        {isPaid(entry) && <Fact label="Paid" kind="title" value={money(paidCents(entry))} />}
      </Card>
    </Split>
  );
}
