import { Platform, StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { useLook } from '@/contexts/look';
import { FONTS, SCALES, type TypeStyle } from '@/theme/tokens';

interface Props extends TextProps {
  kind?: TypeStyle;
  color?: string;
  quiet?: boolean;
  center?: boolean;
  struck?: boolean;
  lines?: number;
}

/** Without this, a browser sets letters that Figtree lacks in a thin serif. */
export const fontOf = (fontFamily: string) =>
  Platform.OS === 'web'
    ? ({
        fontFamily: `${fontFamily}, sans-serif`,
        fontWeight: fontFamily === FONTS.medium ? 'normal' : 'bold',
        fontSynthesis: 'none',
      } as const)
    : { fontFamily };

/** The type is already large, so the system's text size adds only this much. */
export const MOST_FONT_SCALE = 1.2;

// Registered styles become CSS classes in a browser, which draw faster than inline ones.
const FACES = new Map(
  Object.values(SCALES)
    .flatMap(({ type }) => Object.values(type))
    .map((face) => [
      face,
      StyleSheet.create({ text: { ...face, ...fontOf(face.fontFamily), flexShrink: 1, maxWidth: '100%' } })
        .text,
    ]),
);
const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  struck: { textDecorationLine: 'line-through' },
});

export function Text({ kind = 'body', color, quiet, center, struck, lines, style, ...rest }: Props) {
  const { colors, type } = useLook();
  const ink = { color: color ?? (quiet ? colors.quiet : colors.ink) };
  return (
    <NativeText
      numberOfLines={lines}
      maxFontSizeMultiplier={MOST_FONT_SCALE}
      style={[FACES.get(type[kind]), center && styles.center, struck && styles.struck, ink, style]}
      {...rest}
    />
  );
}
