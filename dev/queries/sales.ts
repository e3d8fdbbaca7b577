import type { SaleQueries } from '@/api/sales/queries';
import type { Arrays } from './arrays';

export const saleTwins = ({ rows }: Arrays): SaleQueries => ({
  saleLookup: async (shopId, id, saleId) => ({
    services: rows('services', { id, shopId }),
    products: rows('products', { id, shopId }),
    sales: rows('purchases', { id: saleId }),
  }),
});
