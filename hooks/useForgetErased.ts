import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { closeBill, useBillStore } from '@/contexts/bill';
import { dropAllDrafts } from '@/contexts/drafts';
import { forgetMembers } from '@/repositories/members';
import { rosterQuery } from '@/repositories/roster';
import type { Queue } from '@/services/queue';

/** When a member is erased, on this tablet or another, their name leaves the cache, the bill, the drafts and the queue. */
export function useForgetErased(queue?: Queue) {
  const { data: erased } = useQuery({
    ...rosterQuery,
    enabled: false,
    select: (roster) => roster.erased?.join() ?? '',
  });
  // What was already known at the start has been seen to.
  const known = useRef(erased);
  useEffect(() => {
    if (!queue || erased === undefined) return;
    const ids = erased.split(',').filter((id) => id && !known.current?.includes(id));
    known.current = erased;
    if (ids.length === 0) return;
    forgetMembers(ids);
    dropAllDrafts();
    if (ids.includes(useBillStore.getState().memberId ?? '')) closeBill();
    void queue.eraseNames(ids);
  }, [erased, queue]);
}
