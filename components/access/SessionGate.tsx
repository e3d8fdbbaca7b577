import { Fragment, type PropsWithChildren } from 'react';
import { useToken } from '@/hooks/useSignIn';
import { isSecureHost } from '@/services/host';
import { BrandScreen } from '../layout/BrandScreen';
import { EmptyNotice } from '../ui/States';
import { SignIn } from './SignIn';

export function SessionGate({ children }: PropsWithChildren) {
  const token = useToken();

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
  if (token === undefined) return null;
  return token ? <Fragment key={token}>{children}</Fragment> : <SignIn />;
}
