import { useCounter } from '@/contexts/counter';
import { ask } from '@/contexts/question';
import { paidCents, standingPayments } from '@/domain/bookings';
import type { Day } from '@/domain/calendar';
import { formatTime } from '@/domain/formats';
import { couldPayFor } from '@/domain/sales';
import type { Booking, DiaryEntry } from '@/domain/schemas/booking';
import type { Purchase } from '@/domain/schemas/purchase';
import { saleTitle } from '@/domain/wording';
import { findSales } from '@/repositories/sales';
import { pendingChanges } from '@/services/queue';
import { useSales, useUndoSales } from './useSales';

type Visit = Pick<Booking, 'petId' | 'serviceId' | 'startAt'>;

/**
 * Asks whether a walk-in sale of that day was for the visit that is being added, moved or brought back. It answers
 * with that sale, with null if none was, and with undefined if staff back out.
 */
export function useAskAboutWalkIn(day: Day) {
  const { shop, money } = useCounter();
  const { sales } = useSales(day);
  return async (visit: Visit) => {
    const sale = sales.findLast((each) => couldPayFor(shop, each, visit));
    if (!sale) return null;
    return ask<Purchase | null>({
      title: 'Is this visit already paid?',
      body: `${saleTitle(sale)} was sold at ${formatTime(shop, sale.createdAt)} for ${money(sale.chargedCents)}, with no booking.`,
      answers: [
        { label: 'Yes, that sale was for it', value: sale, look: 'soft' },
        { label: 'No, it is another visit', value: null, look: 'soft' },
      ],
    });
  };
}

/** Asks what becomes of the payment for a visit that will not happen, and does it. False if staff back out. */
export function useSettlePayment() {
  const { queue, money } = useCounter();
  const undo = useUndoSales();
  return async (entry: DiaryEntry) => {
    const paid = money(paidCents(entry));
    const giveBack = await ask({
      title: 'What about the payment?',
      body: `${entry.pet.name}’s ${entry.service.name} is already paid: ${paid}.`,
      answers: [
        { label: `Undo the sale and give ${paid} back`, value: true, look: 'soft' },
        { label: 'Keep the payment', value: false, look: 'soft' },
      ],
    });
    if (!giveBack) return giveBack === false;
    const ids = standingPayments(entry).map(({ id }) => id);
    return undo(await findSales(ids, pendingChanges(queue.state.getState().items)));
  };
}
