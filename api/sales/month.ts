import { type Day, dayBounds, daysOfMonth, shiftMonth } from '@/domain/calendar';
import { sumOf } from '@/domain/lists';
import type { ShopContext } from '../shop-context';

const BEST_SELLERS = 3;

export async function monthFigures({ db, shop }: ShopContext, date: Day) {
  const bounds = dayBounds(shop, date);
  const sold = await db.takingsPerDay(shop.id, bounds);
  const totalOf = (days: typeof sold) => sumOf(days, ({ cents }) => cents);
  return {
    days: daysOfMonth(date).map((each, index) => ({
      date: each,
      sales: 0,
      cents: 0,
      ...sold.find(({ day }) => day === index),
    })),
    totalCents: totalOf(sold),
    lastMonthCents: totalOf(await db.takingsPerDay(shop.id, dayBounds(shop, shiftMonth(date, -1)))),
    bestSellers: await db.bestSellers(shop.id, bounds, BEST_SELLERS),
    ...(await db.memberFigures(shop.id, bounds)),
  };
}
