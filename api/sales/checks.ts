import { standingPayments } from '@/domain/bookings';
import { checkFields, CHECKS, whyCheck } from '@/domain/checks';
import { idsOf } from '@/domain/lists';
import type { Booking } from '@/domain/schemas/booking';
import type { MemberView } from '../members/view';
import type { ShopContext } from '../shop-context';
import { changeSales } from './store-change';

/** Marks Check the payments of cancelled or missed visits, apart from those that staff chose to keep. */
export async function flagPayments(
  context: ShopContext,
  visits: readonly Booking[],
  kept: readonly string[] = [],
) {
  const ids = visits.flatMap(standingPayments).flatMap(({ id }) => (kept.includes(id) ? [] : [id]));
  if (ids.length > 0)
    await changeSales(
      context,
      { id: { in: ids }, needsCheck: false },
      checkFields(visits[0]?.status === 'no_show' ? CHECKS.missed : CHECKS.cancelled),
    );
}

/** A Check goes when its cause does: undoing either of two payments settles both. */
export async function reviewChecks(context: ShopContext, before: MemberView, after: MemberView) {
  const { db, shop } = context;
  const open = await db.purchases.find({ shopId: shop.id, needsCheck: true, memberId: after.id });
  const outdated = open.filter(
    (sale) => sale.check !== CHECKS.moved && whyCheck(before, sale) && !whyCheck(after, sale),
  );
  if (outdated.length > 0) await changeSales(context, { id: { in: idsOf(outdated) } }, checkFields(null));
}
