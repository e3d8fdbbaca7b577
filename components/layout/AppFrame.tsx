import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, useEffect } from 'react';
import { useBillStore } from '@/contexts/bill';
import { LookProvider, useLook } from '@/contexts/look';
import { useWallet } from '@/contexts/wallet';
import { CacheProvider } from '@/hooks/CacheProvider';
import { useReady } from '@/hooks/useReady';
import { FONT_FILES } from '@/services/fonts';
import { onOtherWindowWrite, showApp } from '@/services/host';
import { usePreferences } from '@/services/preferences';

void SplashScreen.preventAutoHideAsync();

const PERSISTED_STORES = [usePreferences.persist, useWallet.persist, useBillStore.persist];

const rehydrateStores = () => Promise.all(PERSISTED_STORES.map((store) => store.rehydrate()));

function Themed({ children }: PropsWithChildren) {
  const { scheme, colors } = useLook();
  useEffect(() => void setBackgroundColorAsync(colors.page), [colors]);
  useEffect(() => {
    SplashScreen.hide();
    showApp();
  }, []);
  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </>
  );
}

/** Holds the splash until the fonts and the device's own settings are in. */
export function AppFrame({ children }: PropsWithChildren) {
  const [fontsIn, fontsFailed] = useFonts(FONT_FILES);
  const rehydrated = useReady(rehydrateStores);
  useEffect(
    () =>
      onOtherWindowWrite((key) =>
        PERSISTED_STORES.find((store) => store.getOptions().name === key)?.rehydrate(),
      ),
    [],
  );
  if (!rehydrated || !(fontsIn || fontsFailed)) return null;
  return (
    <CacheProvider>
      <LookProvider scale="counter">
        <Themed>{children}</Themed>
      </LookProvider>
    </CacheProvider>
  );
}
