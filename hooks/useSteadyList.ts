import { useState } from 'react';
import { indexById } from '@/domain/lists';

/**
 * A list whose items keep their places while it is `inView`. New ones go at the end, and one that has left the list
 * stays, though it `isGone`.
 */
export function useSteadyList<Item extends { id: string }>(items: Item[], inView: boolean) {
  const [first, setFirst] = useState({ items, inView });
  if (first.inView !== inView) setFirst({ items, inView });
  const current = indexById(items);
  return {
    items: [...indexById([...first.items, ...items]).values()],
    isGone: ({ id }: Item) => !current.has(id),
  };
}
