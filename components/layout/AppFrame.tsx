import Ionicons from '@expo/vector-icons/Ionicons';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, useEffect } from 'react';
import { ThemeProvider } from 'react-native-paper';
import { useBillStore } from '@/contexts/bill';
import { LookProvider, useLook } from '@/contexts/look';
import { useWallet } from '@/contexts/wallet';
import { CacheProvider } from '@/hooks/CacheProvider';
import { useReady } from '@/hooks/useReady';
import { onOtherWindowWrite } from '@/services/host';
import { usePreferences } from '@/services/preferences';
import { PAPER_THEMES } from '@/theme/paper';

void SplashScreen.preventAutoHideAsync();

const PERSISTED_STORES = [usePreferences.persist, useWallet.persist, useBillStore.persist];

const rehydrateStores = () => Promise.all(PERSISTED_STORES.map((store) => store.rehydrate()));

function Themed({ children }: PropsWithChildren) {
  const { scheme, colors } = useLook();
  useEffect(() => void setBackgroundColorAsync(colors.page), [colors]);
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ThemeProvider theme={PAPER_THEMES[scheme]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}

/** Holds the splash until the fonts and the device's own settings are in. */
export function AppFrame({ children }: PropsWithChildren) {
  const [fontsIn, fontsFailed] = useFonts({
    Figtree_500Medium,
    Figtree_700Bold,
    Figtree_800ExtraBold,
    ...Ionicons.font,
  });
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
