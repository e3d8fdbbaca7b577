import { Fragment, type PropsWithChildren, useEffect } from 'react';
import { useReady } from '@/hooks/useReady';
import { changeSession, restoreSession, TOKEN_KEY, useSession } from '@/repositories/session';
import { isSecureHost, keepAppOffline, onOtherWindowWrite } from '@/services/host';
import { readSecret } from '@/services/secrets';
import { BrandScreen } from '../layout/BrandScreen';
import { EmptyNotice } from '../ui/States';
import { SignIn } from './SignIn';

export function SessionGate({ children }: PropsWithChildren) {
  const ready = useReady(restoreSession);
  const token = useSession((session) => session.token);
  useEffect(
    () => onOtherWindowWrite((key) => key === TOKEN_KEY && readSecret(TOKEN_KEY).then(changeSession)),
    [],
  );
  useEffect(() => (token ? keepAppOffline() : undefined), [token]);

  if (!isSecureHost()) {
    return (
      <BrandScreen>
        <EmptyNotice
          icon="lock-closed-outline"
          tone="gold"
          title="The counter needs a secure address"
          body="Browsers allow PINs and the camera only on an address that starts with https, or on localhost. Open Wagtill there."
        />
      </BrandScreen>
    );
  }
  if (!ready) return null;
  return token ? <Fragment key={token}>{children}</Fragment> : <SignIn />;
}
