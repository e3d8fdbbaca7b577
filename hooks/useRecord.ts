import { useQuery } from '@tanstack/react-query';
import { minutesBetween } from '@/domain/calendar';
import { custodyQuery, inCareQuery, notesQuery, type RecordQuery } from '@/repositories/records';
import { Unreachable } from '@/services/http';
import { useClock } from './useClock';
import { useSend } from './useWrites';

const TRUST_MINUTES = 4.5 / 60;

/**
 * A clinical or custody record. It lives in memory only, and is shown only while the server has vouched for it in the
 * last few seconds, so it locks on a revocation, offline, and on a connection that hangs.
 */
function useRecord<Content>(query: RecordQuery<Content>) {
  const { data, refetch } = useQuery(query);
  const stale = useClock((at) => data !== undefined && minutesBetween(data.askedAt, at) > TRUST_MINUTES);
  return {
    data: stale ? undefined : data?.record,
    error: data?.error ?? (stale ? new Unreachable() : null),
    refetch,
  };
}

export const usePetsInCare = () => useRecord(inCareQuery);
export const useNotes = (petId: string) => useRecord(notesQuery(useSend(), petId));
export const useCustody = (petId: string) => useRecord(custodyQuery(petId));
