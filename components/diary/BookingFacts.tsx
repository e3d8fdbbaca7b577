import { useCounter } from '@/contexts/counter';
import { endOf, isLive, isPaid, paidCents } from '@/domain/bookings';
import { formatTime } from '@/domain/formats';
import { visitMessage } from '@/domain/messages';
import { subjectOfVisit } from '@/domain/reminders';
import type { DiaryEntry } from '@/domain/schemas/booking';
import { freeOnes } from '@/domain/stamps';
import { nameMoment } from '@/domain/wording';
import { useCharge } from '@/hooks/useCharge';
import { MessageButton } from '../reminders/MessageButton';
import { StampBadge } from '../stamps/StampBadge';
import { Badge } from '../ui/Badge';
import { Card, Fact, Rule } from '../ui/Card';
import { Row } from '../ui/Flow';
import { Text } from '../ui/Text';

export function BookingFacts({ entry }: { entry: DiaryEntry }) {
  const { shop, today, money } = useCounter();
  const due = useCharge(entry);
  const card = due?.member.stampCard;
  const remindable = entry.status === 'booked' && due?.member.wantsReminders;

  const price = isLive(entry) && !isPaid(entry) ? due?.price : undefined;
  return (
    <Card grow style={{ justifyContent: 'space-around' }}>
      <Fact
        label="When"
        value={`${nameMoment(shop, entry.startAt, today)} to ${formatTime(shop, endOf(entry))}`}
      />
      <Fact label="Service" value={entry.service.name} />
      <Fact label="Owner" value={entry.member.name} />
      {entry.member.phone !== '' && (remindable || entry.status === 'done') ? (
        <Row spread wrap gap={8}>
          <MessageButton
            look="soft"
            member={entry.member}
            text={visitMessage(shop, entry, today)}
            subject={remindable ? subjectOfVisit(entry) : undefined}
          />
          <Text kind="label">{entry.member.phone}</Text>
        </Row>
      ) : (
        <Fact label="Phone" value={entry.member.phone || 'None given'} />
      )}
      {card && (
        <Row spread wrap>
          <Text quiet>Stamps</Text>
          {price && due.canUseFree && freeOnes(card) === 0 ? (
            <Badge tone="green" icon="gift" label="This is the tenth: free" />
          ) : (
            <StampBadge card={card} />
          )}
        </Row>
      )}
      {(price || isPaid(entry)) && <Rule />}
      {price && (
        <Fact
          label={price.discountPct ? `To pay, ${price.discountPct}% off` : 'To pay'}
          kind="title"
          value={money(price.totalCents)}
        />
      )}
      {isPaid(entry) && <Fact label="Paid" kind="title" value={money(paidCents(entry))} />}
    </Card>
  );
}
