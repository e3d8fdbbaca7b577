import { useQuery } from '@tanstack/react-query';
import { codesApi } from '@/domain/endpoints/offers';
import { read } from '@/repositories/server';

/**
 * Looks four digits up, once. If Confirm's reply is lost the code is already spent, and a fresh look would hide the
 * button whose retry finishes the job.
 */
export const useCodeLookup = (code: string) =>
  useQuery({
    queryKey: ['code', code],
    enabled: code.length === 4,
    gcTime: 0,
    staleTime: 'static',
    queryFn: () => read(codesApi.check, { body: { code } }),
  });
