import { useSession } from '@/contexts/session';
import { onOtherWindowWrite } from '@/services/host';
import { usePreferences } from '@/services/preferences';
import { readSecret, writeSecret } from '@/services/secrets';
import { clearCache, restoreCache } from './persistence';

const TOKEN_KEY = 'wagtill.token';

export async function restoreSession() {
  const token = await readSecret(TOKEN_KEY);
  if (token) await restoreCache();
  useSession.setState({ token });
}

/** Starts or ends a session. The shop's cached data goes; its queue stays. */
export async function changeSession(token: string | null, expired = false) {
  await writeSecret(TOKEN_KEY, token);
  const cleared = clearCache();
  useSession.setState({ token, expired, atTill: null, setup: null, handedOver: undefined });
  usePreferences.setState({ counterMode: false });
  await cleared;
}

export const followOtherWindows = () =>
  onOtherWindowWrite((key) => key === TOKEN_KEY && readSecret(TOKEN_KEY).then(changeSession));
