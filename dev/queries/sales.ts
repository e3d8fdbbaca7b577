import type { SaleQueries } from '@/api/sales/queries';
import { isLive } from '@/domain/bookings';
import type { Instant } from '@/domain/calendar';
import { groupBy, sortBy, sumOf } from '@/domain/lists';
import { takings } from '@/domain/sales';
import { byName } from '@/domain/search';
import { type Arrays, perDay } from './arrays';

const between = (bounds: readonly Instant[]) => ({ gte: bounds[0], lt: bounds.at(-1) });

export const saleTwins = ({ rows }: Arrays): SaleQueries => ({
  takingsPerDay: async (shopId, bounds) =>
    perDay(bounds, (createdAt) => rows('purchases', { shopId, createdAt, voidedAt: null })).map(
      ({ day, rows: sales }) => ({ day, sales: sales.length, cents: takings(sales) }),
    ),

  async bestSellers(shopId, bounds, limit) {
    const sold = groupBy(
      rows('purchases', { shopId, createdAt: between(bounds), voidedAt: null }),
      ({ serviceId, productId }) => String(serviceId ?? productId),
    );
    const items = byName([...rows('services', { shopId }), ...rows('products', { shopId })]).flatMap(
      ({ id, name }) => {
        const sales = sold.get(id);
        return sales
          ? [{ name, quantity: sumOf(sales, ({ quantity }) => quantity), cents: takings(sales) }]
          : [];
      },
    );
    return sortBy(items, ({ cents }) => cents, 'desc').slice(0, limit);
  },

  async memberFigures(shopId, bounds) {
    const visits = rows('bookings', { shopId, startAt: between(bounds) });
    return {
      joined: rows('memberships', { shopId, joinedAt: between(bounds), importId: null, mergedInto: null })
        .length,
      offerSlots: visits.filter((visit) => visit.offerId && isLive(visit)).length,
      noShows: visits.filter(({ status }) => status === 'no_show').length,
    };
  },

  saleLookup: async (shopId, id, saleId) => ({
    services: rows('services', { id, shopId }),
    products: rows('products', { id, shopId }),
    sales: rows('purchases', { id: saleId }),
  }),
});
