import { Text as NativeText, Platform, type TextProps } from 'react-native';
import { useLook } from '@/contexts/look';
import { FONTS, type TypeStyle } from '@/theme/tokens';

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

export function Text({ kind = 'body', color, quiet, center, struck, lines, style, ...rest }: Props) {
  const { colors, type } = useLook();
  const face = {
    ...type[kind],
    ...fontOf(type[kind].fontFamily),
    color: color ?? (quiet ? colors.quiet : colors.ink),
    flexShrink: 1,
    maxWidth: '100%',
    textAlign: center ? 'center' : undefined,
    textDecorationLine: struck ? 'line-through' : undefined,
  } as const;
  return (
    <NativeText
      numberOfLines={lines}
      maxFontSizeMultiplier={MOST_FONT_SCALE}
      style={[face, style]}
      {...rest}
    />
  );
}
