import { REFERENCES, type ShopQueries } from '@/api/shop/queries';
import { LIMITS } from '@/domain/limits';
import type { Arrays } from './arrays';

export const shopTwins = ({ rows, add, change }: Arrays): ShopQueries => ({
  insertMany: add,

  isReferenced: async (shopId, kind, id) =>
    REFERENCES[kind].some(([name, field]) => rows(name, { shopId, [field]: id }).length > 0),

  async scalePrices(shopId, factor) {
    for (const name of ['services', 'products', 'bookings'] as const)
      await change(name, { shopId }, ({ priceCents }) => ({
        priceCents: Math.min(LIMITS.priceCents, Math.round(priceCents * factor)),
      }));
  },
});
