import { replaceEqualDeep, useQueries } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { openBill, selectPet, useBillStore } from '@/contexts/bill';
import { useCounter } from '@/contexts/counter';
import { dayOf } from '@/domain/calendar';
import { applyToSales, subjectOf } from '@/domain/ledger';
import type { Purchase } from '@/domain/schemas/purchase';
import { salesQuery } from '@/repositories/sales';
import { useIsHeldUp, usePendingChanges } from './useQueue';
import { useScreenStore } from './useScreenStore';

const known = (days: { data?: Purchase[] }[]) => days.flatMap(({ data }) => data ?? []);

/** The open bill's sales as they now stand, on the server or in the queue. */
export function useBill() {
  const { shop } = useCounter();
  const { sales: held, ...bill } = useScreenStore(useBillStore, (state) => state);
  const days = new Set(held.map(({ createdAt }) => dayOf(shop, createdAt)));
  const heard = useQueries({ queries: [...days].map(salesQuery), combine: known });
  const changes = usePendingChanges((change) => held.some(({ id }) => id === subjectOf(change)));
  const sales = applyToSales(
    held.map((sale) => heard.find(({ id }) => id === sale.id) ?? sale),
    changes,
  );

  useEffect(() => {
    if (useBillStore.getState().sales === held && replaceEqualDeep(held, sales) !== held)
      useBillStore.setState({ sales });
  });
  return {
    ...bill,
    sales: sales.filter(({ shopId }) => shopId === shop.id),
    pending: useIsHeldUp() && changes.length > 0,
  };
}

/** Opens the item screen for a member, with a scanned pet selected. With `finish`, Finish leads back here. */
export function startSale(
  memberId: string,
  { petId, finish, replace }: { petId?: string; finish?: 'back'; replace?: boolean } = {},
) {
  openBill(memberId);
  selectPet(petId);
  router[replace ? 'replace' : 'push']({ pathname: '/purchase/[memberId]', params: { memberId, finish } });
}
