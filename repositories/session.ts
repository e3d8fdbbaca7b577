import { create } from 'zustand';
import type { Instant } from '@/domain/calendar';
import { now } from '@/services/connection';
import { usePreferences } from '@/services/preferences';
import { writeSecret, readSecret } from '@/services/secrets';
import { clearCache, restoreCache } from './cache';

export const TOKEN_KEY = 'wagtill.token';

interface Session {
  token: string | null;
  /** Who is at the till, and when they gave their PIN. Never stored, so every start asks again. */
  atTill: { staffId: string; since: Instant } | null;
  /** From the end of Shop Setup until the first services are chosen. */
  firstRun: boolean;
  /** Whether the server, and not the owner, ended the last session. */
  expired: boolean;
}

export const useSession = create<Session>(() => ({
  token: null,
  atTill: null,
  firstRun: false,
  expired: false,
}));

export async function restoreSession() {
  const token = await readSecret(TOKEN_KEY);
  if (token) await restoreCache();
  useSession.setState({ token });
}

/** Starts or ends a session. The shop's cached data goes; its queue stays. */
export async function changeSession(token: string | null, expired = false) {
  await writeSecret(TOKEN_KEY, token);
  const cleared = clearCache();
  useSession.setState({ token, expired, atTill: null, firstRun: false });
  usePreferences.setState({ counterMode: false });
  await cleared;
}

export const takeTill = (staffId: string) => useSession.setState({ atTill: { staffId, since: now() } });

export const lockTill = () => useSession.setState({ atTill: null });
