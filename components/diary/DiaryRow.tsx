import { router } from 'expo-router';
import { memo, type PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { isPaid, paidCents } from '@/domain/bookings';
import { dayOf, type Instant, type Zoned } from '@/domain/calendar';
import { isSame } from '@/domain/changes';
import { formatTime, type Local } from '@/domain/formats';
import { idsOf, sumOf } from '@/domain/lists';
import { priceOf } from '@/domain/pricing';
import type { Block, Booking, DiaryEntry } from '@/domain/schemas/booking';
import { isWithinHours, overlap, spanOf } from '@/domain/slots';
import { dotted } from '@/domain/wording';
import { useUnseenBookings } from '@/hooks/useDiary';
import { useChecks } from '@/hooks/useSales';
import { PENDING_BADGE } from '../sync/SyncStatus';
import { Badge, type BadgeProps } from '../ui/Badge';
import { Fill, Row } from '../ui/Flow';
import { PetAvatar } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { ChargeButton } from './ChargeButton';
import { OutcomeBadge } from './OutcomeBadge';

export const timeWidth = ({ formats }: Local) => (formats.clock === 12 ? 146 : 96);

export const openBooking = (shop: Zoned, { id, startAt }: Pick<Booking, 'id' | 'startAt'>) =>
  router.push({ pathname: '/booking/[id]', params: { id, day: dayOf(shop, startAt) } });

export function AtTime({ at, children }: PropsWithChildren<{ at: Instant }>) {
  const { shop } = useCounter();
  return (
    <Row gap={12}>
      {!useLook().narrow && (
        <Text kind="heading" allowFontScaling={false} style={{ width: timeWidth(shop) }}>
          {formatTime(shop, at)}
        </Text>
      )}
      <Fill>{children}</Fill>
    </Row>
  );
}

/** For each booking, its badges, and whether they need a line of their own to leave the names whole. */
export function useRowLayout(pendingIds: Set<unknown>, blocks: readonly Block[]) {
  const { shop, services, money } = useCounter();
  const { wide } = useLook();
  const toCheck = useChecks().data;
  const unseen = useUnseenBookings().data;
  // What is left beside the time, the avatar, the names and the status.
  const room = useWindowDimensions().width - timeWidth(shop) - (wide ? 680 : 430);

  return (entry: DiaryEntry) => {
    const booked = entry.status === 'booked';
    const item = services.find(({ id }) => id === entry.serviceId);
    const price =
      item && booked && !isPaid(entry) ? priceOf(shop, { item, booking: entry }, entry) : undefined;
    const badges: BadgeProps[] = [];
    if (entry.pet.warning && booked) badges.push({ tone: 'red', icon: 'warning', label: entry.pet.warning });
    if (toCheck?.some(({ bookingId }) => bookingId === entry.id))
      badges.push({ tone: 'red', icon: 'alert-circle', label: 'Check' });
    if (entry.unseen && (!unseen || idsOf(unseen).includes(entry.id)))
      badges.push({ tone: 'violet', icon: 'phone-portrait-outline', label: 'New' });
    if (booked && !isWithinHours(shop, entry))
      badges.push({ tone: 'gold', icon: 'moon', label: 'Outside hours' });
    else if (booked && blocks.some((each) => overlap(each, spanOf(entry))))
      badges.push({ tone: 'gold', icon: 'cafe', label: 'In blocked time' });
    if (price?.offerId) badges.push({ tone: 'violet', icon: 'flash', label: `${price.discountPct}% offer` });
    if (pendingIds.has(entry.id)) badges.push(PENDING_BADGE);
    const paid = isPaid(entry) && `Paid ${money(paidCents(entry))}`;
    const due = entry.status === 'done' && !paid;
    const needed = sumOf(badges, ({ label }) => 84 + label.length * 12) + (paid ? 150 : due ? 220 : 0);
    return { entry, badges, paid, due, stacked: needed > Math.max(0, room) };
  };
}

type Props = ReturnType<ReturnType<typeof useRowLayout>>;

export const DiaryRow = memo(
  function DiaryRow({ entry, badges, paid, due, stacked }: Props) {
    const { shop } = useCounter();
    const { wide, narrow } = useLook();
    const extras = (
      <>
        {badges.map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
        {paid && (
          <Text kind="label" quiet>
            {paid}
          </Text>
        )}
        {due && <ChargeButton booking={entry} />}
      </>
    );
    return (
      <AtTime at={entry.startAt}>
        <ListRow
          title={narrow ? `${formatTime(shop, entry.startAt)} ${entry.pet.name}` : entry.pet.name}
          detail={dotted(entry.service.name, entry.member.name)}
          lead={wide && <PetAvatar pet={entry.pet} />}
          below={
            stacked && (
              <Row wrap style={!narrow && { justifyContent: 'flex-end' }}>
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
      </AtTime>
    );
  },
  ({ entry, ...before }, { entry: next, ...after }) => entry === next && isSame(before, after),
);
