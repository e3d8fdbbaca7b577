import { useCounter } from '@/contexts/counter';
import { isLive, isPaid, paidCents } from '@/domain/bookings';
import { quote, type SaleChoice, type Till } from '@/domain/pricing';
import type { Booking } from '@/domain/schemas/booking';
import { nameWhen, STATUS_WORDS } from '@/domain/wording';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { PetAvatar } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface Props {
  till: Till;
  booking: Booking;
  /** "Other price" */
  unitPriceCents?: number;
  onSell(choice: SaleChoice): unknown;
}

/** A visit with its own Charge. Once it is paid or cancelled it says so and stays, so that nothing below it moves. */
export function UnpaidVisit({ till, booking, unitPriceCents, onSell }: Props) {
  const { shop, today, money } = useCounter();
  const item = till.services.find(({ id }) => id === booking.serviceId);
  const pet = till.member.pets.find(({ id }) => id === booking.petId);
  if (!item || !pet) return null;
  const choice = { item, booking, unitPriceCents };
  const due = isLive(booking) && !isPaid(booking);
  const price = quote(till, choice);
  return (
    <ListRow
      title={`${pet.name}’s ${booking.serviceName}`}
      detail={`${STATUS_WORDS[booking.status]} ${nameWhen(shop, booking.startAt, today)}${due ? ', not paid yet' : ''}`}
      lead={<PetAvatar pet={pet} />}
    >
      {isPaid(booking) && (
        <Badge tone="green" icon="checkmark-circle" label={`Paid ${money(paidCents(booking))}`} />
      )}
      {due && (
        <Button
          look="soft"
          icon={price.offerId ? 'flash' : undefined}
          label={`Charge ${money(price.totalCents)}`}
          commits
          onPress={() => onSell(choice)}
        />
      )}
    </ListRow>
  );
}
