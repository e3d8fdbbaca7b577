import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useLook } from '@/contexts/look';
import { PAW } from '@/theme/paw';
import { brand, radii } from '@/theme/tokens';

export const Paw = ({ size, color }: { size: number; color: string }) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
    <Path d={PAW} fill={color} />
  </Svg>
);

interface Props {
  /** Where the faint paw goes, or null for none. */
  paw?: ({ size: number } & Pick<ViewStyle, 'top' | 'right' | 'bottom' | 'left'>) | null;
  style?: StyleProp<ViewStyle>;
}

/** The blue gradient. Text on it is white. */
export function Banner({
  paw = { size: 240, top: -36, right: -40 },
  style,
  children,
}: PropsWithChildren<Props>) {
  const { size = 0, ...place } = paw ?? {};
  return (
    <LinearGradient
      colors={brand.gradient}
      locations={[0, 0.65, 1]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[{ borderRadius: radii.banner, padding: useLook().gutter, gap: 16, overflow: 'hidden' }, style]}
    >
      {paw && (
        <View style={[StyleSheet.absoluteFill, { overflow: 'hidden', pointerEvents: 'none' }]}>
          <View style={{ position: 'absolute', transform: [{ rotate: '16deg' }], ...place }}>
            <Paw size={size} color={brand.watermark} />
          </View>
        </View>
      )}
      {children}
    </LinearGradient>
  );
}
