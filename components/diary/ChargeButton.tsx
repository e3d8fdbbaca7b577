import { useCounter } from '@/contexts/counter';
import type { Booking } from '@/domain/schemas/booking';
import { useCharge } from '@/hooks/useCharge';
import { Button } from '../ui/Button';

export function ChargeButton({ booking, huge }: { booking: Booking; huge?: boolean }) {
  const { money } = useCounter();
  const due = useCharge(booking);
  return (
    due && (
      <Button
        label={`Charge ${money(due.price.totalCents)}`}
        commits
        onPress={due.charge}
        {...(huge && { size: 'huge', grow: 3 })}
      />
    )
  );
}
