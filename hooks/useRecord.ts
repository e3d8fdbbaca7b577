import { replaceEqualDeep, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useReducer, useState } from 'react';
import { indexById } from '@/domain/lists';
import type { Permission } from '@/domain/schemas/permission';
import { custodyQuery, inCareQuery, notesQuery, readPermissions } from '@/repositories/records';
import { useOfflineNotice } from '@/services/connection';
import { isFinal, Unreachable } from '@/services/http';
import { useSend } from './useWrites';

const ASK_EVERY_MS = 1500;
const TRUST_MS = 4500;
/** A line that hangs must leave connections for the till. */
const MOST_UNANSWERED = 4;

/**
 * What a pet's owner allows, for as long as the server keeps saying so. So a record locks on a withdrawal, offline and
 * on a line that hangs. It asks on a steady beat without waiting, so on a slow line the answers still come steadily.
 */
export function usePermissions(petId: string) {
  const [answer, setAnswer] = useState<{ data?: Permission[]; error: Error | null }>({ error: null });
  const [tries, refetch] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    let [asked, heard, unanswered] = [0, 0, 0];
    let trust: ReturnType<typeof setTimeout> | undefined;
    const lock = (error: Error = new Unreachable()) => setAnswer({ error });
    async function check() {
      if (unanswered === MOST_UNANSWERED) return;
      const turn = ++asked;
      unanswered++;
      const data = await readPermissions(petId).catch(
        (error) => void ((heard === 0 || isFinal(error)) && lock(error)),
      );
      unanswered--;
      if (!data || turn < heard) return;
      heard = turn;
      setAnswer((before) => replaceEqualDeep(before, { data, error: null }));
      clearTimeout(trust);
      trust = setTimeout(lock, TRUST_MS);
    }
    void check();
    const timer = setInterval(check, ASK_EVERY_MS);
    return () => {
      heard = Infinity;
      clearInterval(timer);
      clearTimeout(trust);
    };
  }, [petId, tries]);
  return { data: answer.data, error: answer.error, refetch };
}

/** Nothing offline, when a withdrawal could not be heard of. */
export function usePetsInCare() {
  const { data } = useQuery(inCareQuery);
  return useOfflineNotice() ? undefined : data;
}

export const useCustody = (petId: string) => useQuery(custodyQuery(petId));

export function useNotes(petId: string) {
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery(notesQuery(useSend(), petId));
  return {
    data: data && {
      items: [...indexById(data.pages.flatMap(({ items }) => items)).values()],
      weights: data.pages[0]?.weights ?? [],
    },
    error,
    refetch,
    more: hasNextPage ? fetchNextPage : undefined,
  };
}
