import type { Instant } from '@/domain/calendar';
import type { Product, Service } from '@/domain/schemas/catalogue';
import type { Purchase } from '@/domain/schemas/purchase';

export interface SaleQueries {
  /** The standing sales of each day between these bounds that has any. */
  takingsPerDay(
    shopId: string,
    bounds: readonly Instant[],
  ): Promise<{ day: number; sales: number; cents: number }[]>;
  /** By takings, under today's names. */
  bestSellers(
    shopId: string,
    bounds: readonly Instant[],
    limit: number,
  ): Promise<{ name: string; quantity: number; cents: number }[]>;
  memberFigures(
    shopId: string,
    bounds: readonly Instant[],
  ): Promise<{ joined: number; offerSlots: number; noShows: number }>;
  /** What a new sale must look up, in one round trip: its item, and any sale that already has its id. */
  saleLookup(
    shopId: string,
    itemId: string,
    saleId: string,
  ): Promise<{ services: Service[]; products: Product[]; sales: Purchase[] }>;
}
