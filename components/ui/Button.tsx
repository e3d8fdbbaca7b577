import { ActivityIndicator } from 'react-native';
import { useLook } from '@/contexts/look';
import { brand, type Colors, radii } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Press, type PressProps } from './Press';
import { Text } from './Text';

const LOOKS = {
  main: (colors) => [colors.main, brand.white],
  done: () => [brand.done, brand.white],
  danger: () => [brand.danger, brand.white],
  soft: ({ blue }) => [blue.tint, blue.ink],
  warning: ({ red }) => [red.tint, red.ink],
  waiting: ({ gold }) => [gold.tint, gold.ink],
  quiet: (colors) => [colors.well, colors.ink],
  plain: (colors) => [colors.card, colors.ink, colors.edge],
} satisfies Record<string, (colors: Colors) => [ground: string, ink: string, edge?: string]>;

interface Props extends PressProps {
  label: string;
  icon?: IconName;
  /** Shows the icon alone. The label is still read out. */
  iconOnly?: boolean;
  look?: keyof typeof LOOKS;
  size?: 'small' | 'normal' | 'large' | 'huge';
  /** Its share of a row. */
  grow?: number;
}

export function Button({
  label,
  icon,
  iconOnly,
  look = 'main',
  size = 'normal',
  grow,
  style,
  ...rest
}: Props) {
  const { colors, control, target, gutter, narrow, icon: iconSize } = useLook();
  const [backgroundColor, ink, borderColor = backgroundColor] = LOOKS[look](colors) as string[];
  const huge = size === 'huge' && !narrow;
  const minHeight =
    size === 'small' ? target : narrow ? control : { normal: control, large: 96, huge: 124 }[size];
  const box = {
    minHeight,
    backgroundColor,
    borderColor,
    borderWidth: 2,
    borderRadius: huge ? radii.card : radii.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
  } as const;
  const canWrap = label.includes(' ');
  const width = iconOnly
    ? { width: minHeight }
    : ({ paddingHorizontal: gutter - 2, paddingVertical: 2, maxWidth: '100%' } as const);
  return (
    <Press
      aria-label={label}
      style={[box, width, grow !== undefined && { flexGrow: grow, flexShrink: canWrap ? 1 : 0 }, style]}
      {...rest}
    >
      {(busy) => (
        <>
          {busy ? (
            <ActivityIndicator aria-hidden color={ink} style={{ width: iconSize }} />
          ) : (
            icon && <Icon name={icon} color={ink} size={huge ? 44 : iconSize} />
          )}
          {!iconOnly && (
            <Text kind="button" color={ink} center style={huge && { fontSize: 34, lineHeight: 42 }}>
              {label}
            </Text>
          )}
        </>
      )}
    </Press>
  );
}
