import { router } from 'expo-router';
import { memo } from 'react';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { isPaid, paidCents } from '@/domain/bookings';
import { dayOf, timeOf, type Zoned } from '@/domain/calendar';
import { priceOf } from '@/domain/pricing';
import type { Booking, DiaryEntry } from '@/domain/schemas/booking';
import { PendingBadge } from '../sync/SyncStatus';
import { Badge } from '../ui/Badge';
import { Fill, Row } from '../ui/Flow';
import { Avatar } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { ChargeButton } from './ChargeButton';
import { OfferBadge, OutcomeBadge } from './OutcomeBadge';

export const TIME_WIDTH = 96;

export const openBooking = (shop: Zoned, { id, startAt }: Pick<Booking, 'id' | 'startAt'>) =>
  router.push({ pathname: '/booking/[id]', params: { id, day: dayOf(shop, startAt) } });

export const needsSecondLine = (entry: DiaryEntry, pending: boolean, wide: boolean) =>
  !wide && pending && (isPaid(entry) || entry.status === 'done');

export const DiaryRow = memo(function DiaryRow({
  entry,
  pending,
  toCheck,
}: {
  entry: DiaryEntry;
  pending: boolean;
  toCheck: boolean;
}) {
  const { shop, services, money } = useCounter();
  const { wide, narrow } = useLook();
  const item = services.find(({ id }) => id === entry.serviceId);
  const paid = isPaid(entry);
  const due = entry.status === 'done' && !paid;
  const price =
    item && entry.status === 'booked' && !paid ? priceOf(shop, { item, booking: entry }, entry) : undefined;
  const stacked = narrow
    ? pending || paid || due || Boolean(price?.offerId)
    : needsSecondLine(entry, pending, wide);
  const time = timeOf(shop, entry.startAt);
  const extras = (
    <>
      {toCheck ? (
        <Badge tone="red" icon="alert-circle" label="Check" />
      ) : (
        paid && <Text kind="label" quiet>{`Paid ${money(paidCents(entry))}`}</Text>
      )}
      {pending ? <PendingBadge /> : price?.offerId && <OfferBadge pct={price.discountPct} />}
      {due && <ChargeButton booking={entry} />}
    </>
  );
  return (
    <Row gap={12}>
      {!narrow && (
        <Text kind="heading" allowFontScaling={false} style={{ width: TIME_WIDTH }}>
          {time}
        </Text>
      )}
      <Fill>
        <ListRow
          title={narrow ? `${time} ${entry.pet.name}` : entry.pet.name}
          detail={`${entry.service.name} · ${entry.member.name}`}
          oneLine={!narrow}
          lead={wide && <Avatar pet name={entry.pet.name} />}
          below={
            stacked && (
              <Row wrap style={!narrow && { minHeight: 72, justifyContent: 'flex-end' }}>
                {extras}
              </Row>
            )
          }
          chevron={wide}
          holdsButton={due}
          onPress={() => openBooking(shop, entry)}
        >
          {!stacked && extras}
          <OutcomeBadge status={entry.status} />
        </ListRow>
      </Fill>
    </Row>
  );
});
