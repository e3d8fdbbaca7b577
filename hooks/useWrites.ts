import { useContext } from 'react';
import { ApproverContext, useSession } from '@/contexts/session';
import { catalogueWrites } from '@/repositories/catalogue';
import { diaryWrites } from '@/repositories/diary';
import { listWrites } from '@/repositories/lists';
import { memberWrites } from '@/repositories/members';
import { offerWrites } from '@/repositories/offers';
import { recordWrites } from '@/repositories/records';
import { reminderWrites } from '@/repositories/reminders';
import { sendAs } from '@/repositories/server';
import { shopWrites } from '@/repositories/shop';
import { staffWrites } from '@/repositories/staff';

// Each feature's writes, made in the name of whoever is acting: the person whose PIN opened the screen, or is at the till.

export function useSend() {
  const atTill = useSession((session) => session.atTill?.staffId);
  return sendAs(useContext(ApproverContext)?.id ?? atTill);
}

export const useShopWrites = () => shopWrites(useSend());
export const useStaffWrites = () => staffWrites(useSend());
export const useCatalogueWrites = () => catalogueWrites(useSend());
export const useDiaryWrites = () => diaryWrites(useSend());
export const useOfferWrites = () => offerWrites(useSend());
export const useMemberWrites = () => memberWrites(useSend());
export const useRecordWrites = () => recordWrites(useSend());

export const useReminderWrites = () => reminderWrites(useSend());

export const useListWrites = () => listWrites(useSend());
