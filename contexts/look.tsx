import { createContext, type PropsWithChildren, useContext, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { usePreferences } from '@/services/preferences';
import { type Scale, SCALES, SCHEMES } from '@/theme/tokens';

function lookOf(scheme: keyof typeof SCHEMES, scale: Scale, wide: boolean, narrow: boolean) {
  const sizes = SCALES[scale];
  return {
    ...sizes,
    scheme,
    colors: SCHEMES[scheme],
    gutter: narrow ? SCALES.phone.gutter : sizes.gutter,
    /** Room for two columns. */
    wide,
    /** A phone's width. */
    narrow,
  };
}

const LookContext = createContext(lookOf('light', 'counter', true, false));

export function LookProvider({ scale, children }: PropsWithChildren<{ scale: Scale }>) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = usePreferences(({ appearance }) => (appearance === 'system' ? system : appearance));
  const { width } = useWindowDimensions();
  const wide = scale === 'counter' && width >= 1000;
  const narrow = scale === 'phone' || width < 700;
  const look = useMemo(() => lookOf(scheme, scale, wide, narrow), [scheme, scale, wide, narrow]);
  return <LookContext value={look}>{children}</LookContext>;
}

export const useLook = () => useContext(LookContext);
