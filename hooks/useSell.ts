import { useRef } from 'react';
import { addToBill } from '@/contexts/bill';
import { useCounter } from '@/contexts/counter';
import { hideToast } from '@/contexts/toast';
import { isLive, isPaid } from '@/domain/bookings';
import type { SaleChoice } from '@/domain/pricing';
import { saleWrite } from '@/domain/queued-writes';
import { conflict } from '@/domain/refusal';
import type { Member } from '@/domain/schemas/member';
import { stampsOn } from '@/domain/stamps';
import { type PlannedSale, planSales, splitQuantity } from '@/domain/till';
import { STATUS_WORDS } from '@/domain/wording';
import { now } from '@/services/connection';
import { feelSaved } from '@/services/haptics';
import { askAboutSale } from './till-questions';
import { latestMember } from './useMembers';
import { newWriteMeta } from './useQueue';

const LEAVING_MS = 1000;
export const PAID_ELSEWHERE = 'Already paid on another tablet';

/** While a question is open, another tablet may take the visit or the free one. */
function refuseOutdated({ choice: { booking, useFree }, change }: PlannedSale) {
  if (booking && isPaid(booking)) throw conflict('already_paid', PAID_ELSEWHERE);
  if (booking && !isLive(booking))
    throw conflict(
      'booking_changed',
      `That visit is now marked ${STATUS_WORDS[booking.status]}, so nothing was charged.`,
    );
  if (useFree && change.purchase.reason !== 'free')
    throw conflict('no_free_one', 'The free one was just used on another tablet.');
}

/** Asks what a sale leaves open, then saves it on the tablet and puts it on the bill. Answers whether it did. */
export function useSell() {
  const counter = useCounter();
  const { shop, services, queue } = counter;
  const busyUntil = useRef(0);

  async function sellAll(buyer: Member, choices: SaleChoice[]): Promise<boolean> {
    const member = latestMember(queue, buyer.id) ?? buyer;
    const plan = planSales({ shop, services, member, at: now() }, choices);
    plan.forEach(refuseOutdated);
    const open = plan.find(({ question }) => question);
    if (open) {
      const answer = await askAboutSale(counter, member, open);
      const answered = choices.map((choice, index) =>
        plan[index] === open ? { ...open.choice, ...answer } : choice,
      );
      return answer !== undefined && sellAll(buyer, answered);
    }
    const writes = plan.map(({ change }) => saleWrite(newWriteMeta(), change, shop));
    await queue.add(writes);
    addToBill(
      member.id,
      writes.map(({ change }) => change.purchase),
      stampsOn(member.stampCard),
    );
    hideToast();
    feelSaved();
    return true;
  }
  const sell = (buyer: Member, choice: SaleChoice) => sellAll(buyer, splitQuantity(choice));

  return {
    sell,
    /** A second finger, or a tap that slides to the next tile before the screen has changed, is not a second sale. */
    async sellOnTap(buyer: Member, choice: SaleChoice) {
      if (performance.now() < busyUntil.current) return false;
      busyUntil.current = Infinity;
      const sold = await sell(buyer, choice).finally(() => (busyUntil.current = 0));
      if (sold) busyUntil.current = performance.now() + LEAVING_MS;
      return sold;
    },
  };
}
