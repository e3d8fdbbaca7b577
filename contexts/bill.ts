import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { applyToSales, type Change, subjectOf } from '@/domain/ledger';
import { idsOf } from '@/domain/lists';
import { standing } from '@/domain/sales';
import type { Purchase } from '@/domain/schemas/purchase';
import { spareStorage } from '@/services/cache-storage';
import { useSession } from './session';

/** One customer's turn at the till. It lasts until Finish or another member, through a restart too. */
interface OpenBill {
  memberId: string | null;
  /** The pet that staff selected, or whose tag was scanned. */
  petId?: string;
  /** As last seen, oldest first, so that the bill is whole on a day whose sales the tablet no longer keeps. */
  sales: Purchase[];
  /** The member's stamps before the latest sale. */
  stampsBefore?: number;
}

const NO_BILL: OpenBill = { memberId: null, sales: [] };

export const useBillStore = create(
  persist(() => NO_BILL, {
    name: 'wagtill.bill',
    storage: createJSONStorage(() => spareStorage),
    skipHydration: true,
  }),
);

export const closeBill = () => useBillStore.setState(NO_BILL, true);
export const selectPet = (petId?: string) => useBillStore.setState({ petId });

/** Carries on with this member's bill, or starts one. */
export function openBill(memberId: string) {
  if (useBillStore.getState().memberId !== memberId) useBillStore.setState({ ...NO_BILL, memberId }, true);
}

export function addToBill(memberId: string, added: readonly Purchase[], stampsBefore: number) {
  openBill(memberId);
  useBillStore.setState(({ sales }) => ({ sales: [...standing(sales), ...added], stampsBefore }));
}

/** Lays changes over those of their sales that are on the bill. */
export const amendBill = (changes: readonly Change[]) =>
  useBillStore.setState(({ sales }) => ({
    sales: applyToSales(
      sales,
      changes.filter((change) => idsOf(sales).includes(subjectOf(change))),
    ),
  }));

export const dropFromBill = (saleId: string) =>
  useBillStore.setState(({ sales }) => ({ sales: sales.filter(({ id }) => id !== saleId) }));

// It names a member, so it goes with the rest of the shop's data.
useSession.subscribe(({ token }, before) => before.token && token !== before.token && closeBill());
