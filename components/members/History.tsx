import { useCounter } from '@/contexts/counter';
import { applyToBooking, bookingIdOf } from '@/domain/ledger';
import type { DiaryEntry } from '@/domain/schemas/booking';
import { dotted, nameMoment, plural } from '@/domain/wording';
import type { History } from '@/hooks/useMembers';
import { usePendingChanges } from '@/hooks/useQueue';
import { useWithPendingSales } from '@/hooks/useSales';
import { openBooking } from '../diary/DiaryRow';
import { OutcomeBadge } from '../diary/OutcomeBadge';
import { SaleList } from '../purchase/SaleList';
import { Badge } from '../ui/Badge';
import { PetAvatar } from '../ui/Icon';
import { List } from '../ui/List';
import { ListRow } from '../ui/ListRow';
import { EmptyNotice } from '../ui/States';

type Props = History & { memberId: string; onEndReached(): void };

export function StampHistory({ stamps, onEndReached }: Props) {
  const { shop, staff, today } = useCounter();
  return (
    <List
      onEndReached={onEndReached}
      data={stamps}
      renderItem={({ item }) => (
        <ListRow
          title={item.reason}
          detail={dotted(nameMoment(shop, item.at, today), staff.find(({ id }) => id === item.staffId)?.name)}
        >
          {item.freeUsed !== 0 && (
            <Badge tone="green" icon="gift" label={item.freeUsed > 0 ? 'Free one used' : 'Free one back'} />
          )}
          {item.stamps !== 0 && (
            <Badge
              tone={item.stamps > 0 ? 'gold' : 'grey'}
              icon="paw"
              label={`${item.stamps > 0 ? '+' : '−'}${plural(Math.abs(item.stamps), 'stamp')}`}
            />
          )}
        </ListRow>
      )}
      ListEmptyComponent={
        <EmptyNotice
          icon="paw-outline"
          tone="gold"
          title="No stamps yet"
          body="Each bath or groom adds one."
        />
      }
    />
  );
}

export function BookingHistory({ bookings, onEndReached }: Props) {
  const { shop, today } = useCounter();
  const changes = usePendingChanges(bookingIdOf);
  return (
    <List
      onEndReached={onEndReached}
      data={bookings.map((entry) => changes.reduce<DiaryEntry>(applyToBooking, entry))}
      renderItem={({ item }) => (
        <ListRow
          title={`${item.service.name} for ${item.pet.name}`}
          detail={nameMoment(shop, item.startAt, today)}
          lead={<PetAvatar pet={item.pet} />}
          chevron
          onPress={() => openBooking(shop, item)}
        >
          <OutcomeBadge status={item.status} />
        </ListRow>
      )}
      ListEmptyComponent={
        <EmptyNotice
          icon="calendar-outline"
          title="No bookings yet"
          body="Go back and tap Book to make the first."
        />
      }
    />
  );
}

export function PurchaseHistory({ purchases, memberId, onEndReached }: Props) {
  const shown = useWithPendingSales(purchases, (sale) => sale.memberId === memberId);
  return (
    <SaleList
      onEndReached={onEndReached}
      {...shown}
      title="No purchases yet"
      body="Go back and tap Purchase to log the first."
    />
  );
}
