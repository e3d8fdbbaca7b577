import { useQuery } from '@tanstack/react-query';
import { minutesBetween } from '@/domain/calendar';
import { now } from '@/services/connection';
import { Unreachable } from '@/services/http';
import { useClock } from './useClock';

const ASK_EVERY_MS = 1500;
const TRUST_MINUTES = 4.5 / 60;

/**
 * A clinical or custody record. It lives in memory only, and is shown only while the server has vouched for it in the
 * last few seconds, so it locks on a revocation, offline, and on a connection that hangs.
 */
export function useRecord<Record>(name: string, readRecord: () => Promise<Record>) {
  const { data, refetch } = useQuery({
    queryKey: ['record', name],
    gcTime: 0,
    refetchInterval: ASK_EVERY_MS,
    async queryFn(): Promise<{ askedAt: string; record?: Record; error?: Error }> {
      const askedAt = now();
      return readRecord().then(
        (record) => ({ askedAt, record }),
        (error) => ({ askedAt, error }),
      );
    },
  });
  const stale = useClock((at) => data !== undefined && minutesBetween(data.askedAt, at) > TRUST_MINUTES);
  return {
    data: stale ? undefined : data?.record,
    error: data?.error ?? (stale ? new Unreachable() : null),
    refetch,
  };
}
