import { Redirect, usePathname } from 'expo-router';
import { Fragment, type PropsWithChildren, useEffect } from 'react';
import { chooseCounter, useChoseCounter } from '@/contexts/session';
import { useCards } from '@/hooks/useOwnCard';
import { useToken } from '@/hooks/useToken';
import { isSecureHost, nameOnHomeScreen } from '@/services/host';
import { BrandScreen } from '../layout/BrandScreen';
import { EmptyNotice } from '../ui/States';
import { SignIn } from './SignIn';

/** At the site's root, a phone that holds a card goes to it. */
function SignedOut() {
  const choseCounter = useChoseCounter();
  const atRoot = usePathname() === '/';
  const cards = useCards();
  if (choseCounter || !atRoot || cards?.length === 0) return <SignIn />;
  return cards && <Redirect href="/card" />;
}

export function SessionGate({ children }: PropsWithChildren) {
  const token = useToken();
  useEffect(() => {
    if (token) chooseCounter();
  }, [token]);
  useEffect(() => nameOnHomeScreen('Wagtill', '/counter.webmanifest'), []);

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
  return token ? <Fragment key={token}>{children}</Fragment> : <SignedOut />;
}
