import { LIMITS } from '@/domain/limits';
import { decimalsOf } from '@/domain/money';
import type { ShopContext } from '../shop-context';

/** Keeps prices at their face value when the new currency has another number of decimals: 40.00 becomes 40, not 4,000. */
export async function repriceCatalogue({ db, shop }: ShopContext, currency: string) {
  const scale = 10 ** (decimalsOf(currency) - decimalsOf(shop.currency));
  const scaled = (cents: number) => ({ priceCents: Math.min(LIMITS.priceCents, Math.round(cents * scale)) });
  for (const { id, priceCents } of await db.services.find({ shopId: shop.id }))
    await db.services.update({ id }, scaled(priceCents));
  for (const { id, priceCents } of await db.products.find({ shopId: shop.id }))
    await db.products.update({ id }, scaled(priceCents));
}
