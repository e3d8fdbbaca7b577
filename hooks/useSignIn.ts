import { useEffect } from 'react';
import { useSession } from '@/contexts/session';
import { followOtherWindows, restoreSession } from '@/repositories/session';
import { clearCacheIfOnline, signIn, signOut } from '@/repositories/sign-in';
import { keepAppOffline } from '@/services/host';
import { useReady } from './useReady';

/** The counter's token: undefined until storage has been read, and null when signed out. */
export function useToken() {
  const ready = useReady(restoreSession);
  const token = useSession((session) => session.token);
  useEffect(() => followOtherWindows(), []);
  useEffect(() => (token ? keepAppOffline() : undefined), [token]);
  return ready ? token : undefined;
}

const ACTIONS = { signIn, signOut, clearCacheIfOnline };
export const useSessionActions = () => ACTIONS;
