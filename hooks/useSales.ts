import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { amendBill } from '@/contexts/bill';
import { useCounter } from '@/contexts/counter';
import { showToast } from '@/contexts/toast';
import { type Day, dayRange } from '@/domain/calendar';
import { applyToSales, subjectOf } from '@/domain/ledger';
import { sortBy } from '@/domain/lists';
import { acceptWrite, voidWrite } from '@/domain/queued-writes';
import { roleToVoid, takings } from '@/domain/sales';
import type { Purchase } from '@/domain/schemas/purchase';
import { checksQuery, monthQuery, salesQuery } from '@/repositories/sales';
import { now } from '@/services/connection';
import { newWriteMeta, useIsHeldUp, usePendingChanges } from './useQueue';
import { useRole } from './useRole';
import { useSend } from './useWrites';

/** Sales with the unsent ones that belong among them, newest first, and the ids of those still on their way. */
export function useWithPendingSales(known: Purchase[] | undefined, belongs: (sale: Purchase) => boolean) {
  const changes = usePendingChanges((change) => change.kind !== 'outcome' && belongs(change.purchase));
  return {
    sales: useMemo(
      () => sortBy(applyToSales(known ?? [], changes), ({ createdAt }) => createdAt, 'desc'),
      [known, changes],
    ),
    pendingIds: new Set(useIsHeldUp() ? changes.map(subjectOf) : []),
  };
}

/** `whole` is false while the tablet knows only of its own sales. */
export function useSales(day: Day) {
  const { data, error, refetch } = useQuery(salesQuery(day));
  const { gte, lt } = dayRange(useCounter().shop, day);
  return {
    ...useWithPendingSales(data, ({ createdAt }) => createdAt >= gte && createdAt < lt),
    whole: data !== undefined,
    error,
    refetch,
  };
}

/** The sales that a person must look at, from any day and any tablet. */
export function useChecks() {
  const { data, error, refetch } = useQuery(checksQuery);
  const { sales } = useWithPendingSales(data, ({ check }) => check !== null);
  return { data: data && sales.filter(({ needsCheck }) => needsCheck), error, refetch };
}

export function useAcceptSale() {
  const { queue } = useCounter();
  return (sale: Purchase) => queue.add([acceptWrite(newWriteMeta(), sale)]);
}

/** Undoes sales, after the owner's PIN if any is over 10 minutes old. Answers whether it did. */
export function useUndoSales() {
  const { queue, money } = useCounter();
  const { approve } = useRole();
  return async (sales: readonly Purchase[]) => {
    const approver = await approve(
      sales.some((sale) => roleToVoid(sale, now()) === 'owner') ? 'owner' : 'staff',
    );
    if (!approver) return false;
    const writes = sales.map((sale) => voidWrite(newWriteMeta(approver.id), sale));
    await queue.add(writes);
    amendBill(writes.map(({ change }) => change));
    showToast(`Sale of ${money(takings(sales))} undone.`);
    return true;
  };
}

export const useMonthFigures = (first: Day) => useQuery(monthQuery(useSend(), first));
export type MonthFigures = NonNullable<ReturnType<typeof useMonthFigures>['data']>;
