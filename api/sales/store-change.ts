import { applyToBooking, type SaleChange } from '@/domain/ledger';
import type { Purchase } from '@/domain/schemas/purchase';
import { saleTitle } from '@/domain/wording';
import { saveCard } from '../members/stamps';
import type { MemberView } from '../members/view';
import { refreshReminder } from '../reminders/refresh';
import type { ShopContext } from '../shop-context';
import type { Rows, Where } from '../store';

/** Stores all that follows from a change to a sale: the visit's payment, the code, the card and the reminder. */
export async function storeSaleChange(
  context: ShopContext,
  change: SaleChange,
  before: MemberView,
  after: MemberView,
) {
  const { db } = context;
  const { purchase } = change;
  const booking = change.booking && applyToBooking(change.booking, change);

  const code = after.codes.find(({ offerId }) => offerId && offerId === purchase.offerId);
  if (code) await db.codes.update({ id: code.id }, { spentOn: code.spentOn });
  const member = await saveCard(
    context,
    before,
    after,
    {
      reason: purchase.voidedAt ? `${saleTitle(purchase)}, undone` : saleTitle(purchase),
      staffId: purchase.voidedBy ?? purchase.staffId,
      at: purchase.voidedAt ?? purchase.createdAt,
    },
    {
      booking,
      newSale: change.kind === 'sale' ? { ...purchase, revision: context.shop.revision } : undefined,
    },
  );
  if (purchase.reminds && purchase.petId)
    await refreshReminder(context, member, purchase.petId, purchase.reminds);
  return { purchase, booking, member };
}

/** The revision is how other tablets' polls find the change. */
export const changeSales = (
  { db, shop }: ShopContext,
  where: Where<Rows['purchases']>,
  changes: Partial<Purchase>,
) => db.purchases.update(where, { ...changes, revision: shop.revision });
