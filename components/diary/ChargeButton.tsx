import { useCounter } from '@/contexts/counter';
import type { Booking } from '@/domain/schemas/booking';
import { useCharge } from '@/hooks/useCharge';
import { Button } from '../ui/Button';

export function ChargeButton({
  booking,
  ...button
}: {
  booking: Booking;
  size?: 'huge';
  disabled?: boolean;
  grow?: number;
}) {
  const { money } = useCounter();
  const due = useCharge(booking);
  return (
    due && <Button label={`Charge ${money(due.price.totalCents)}`} commits onPress={due.charge} {...button} />
  );
}
