import { useEffect } from 'react';
import { useSession } from '@/contexts/session';
import { followOtherWindows, restoreSession } from '@/repositories/session';
import { keepAppOffline } from '@/services/host';
import { preparePrinter } from '@/services/printer';
import { prepareScanner } from '@/services/scanner';
import { useReady } from './useReady';

/** The counter's token: undefined until storage has been read, and null when signed out. */
export function useToken() {
  const ready = useReady(restoreSession);
  const token = useSession((session) => session.token);
  useEffect(() => followOtherWindows(), []);
  useEffect(
    () => (token ? keepAppOffline(() => Promise.all([prepareScanner(), preparePrinter()])) : undefined),
    [token],
  );
  return ready ? token : undefined;
}
