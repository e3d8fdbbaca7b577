import { useLocalSearchParams } from 'expo-router';
import { useCounter } from '@/contexts/counter';
import { useSales } from '@/hooks/useSales';
import type { Receipt } from '@/hooks/useSell';

/** One customer's turn at the till, kept in the address so that it survives a reload. */
export type Basket = Partial<Receipt> & {
  /** The sales before this one, for the running total. */
  earlier?: string;
  scanned?: string;
  /** Where Finish leads, if not Home. */
  finish?: 'back';
};

export function useBasket() {
  const params = useLocalSearchParams<Basket>();
  const { today } = useCounter();
  const { sales, pendingIds } = useSales(params.day ?? today);
  const named = (ids = '') => sales.filter(({ id }) => ids.includes(id)).reverse();
  return { params, latest: named(params.ids), earlier: named(params.earlier), pendingIds };
}
