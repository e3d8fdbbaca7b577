import { createContext, useContext } from 'react';
import type { Day } from '@/domain/calendar';
import type { Product, Service } from '@/domain/schemas/catalogue';
import type { Shop } from '@/domain/schemas/shop';
import type { Staff } from '@/domain/schemas/staff';
import type { Queue } from '@/services/queue';

/** What every counter screen can count on, online or not. */
export interface Counter {
  shop: Shop;
  staff: Staff[];
  services: Service[];
  products: Product[];
  queue: Queue;
  today: Day;
  money(cents: number): string;
}

export const CounterContext = createContext<Counter | null>(null);

export function useCounter(): Counter {
  const counter = useContext(CounterContext);
  if (!counter) throw new Error('This screen belongs inside the counter’s layout');
  return counter;
}
