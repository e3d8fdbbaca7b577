import type { Product, Service } from '@/domain/schemas/catalogue';
import type { Purchase } from '@/domain/schemas/purchase';

export interface SaleQueries {
  /** What a new sale must look up, in one round trip: its item, and any sale that already has its id. */
  saleLookup(
    shopId: string,
    itemId: string,
    saleId: string,
  ): Promise<{ services: Service[]; products: Product[]; sales: Purchase[] }>;
}
