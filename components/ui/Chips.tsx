import { useLook } from '@/contexts/look';
import { brand, radii, type Tone } from '@/theme/tokens';
import { Row } from './Flow';
import { Icon, type IconName } from './Icon';
import { Press, type PressProps } from './Press';
import { Text } from './Text';

interface ChipProps extends PressProps {
  label: string;
  /** A second line, such as "2 of 3". */
  note?: string;
  noteTone?: Tone;
  icon?: IconName;
  chosen: boolean;
  /** For a cell of a grid, whose width is set for it. */
  tight?: boolean;
}

export function Chip({ label, note, noteTone = 'violet', icon, chosen, tight, style, ...rest }: ChipProps) {
  const { colors, control, target, gutter } = useLook();
  const ink = chosen ? brand.white : colors.ink;
  const box = {
    minHeight: control,
    minWidth: target,
    maxWidth: '100%',
    paddingHorizontal: tight ? 0 : gutter - 8,
    paddingVertical: 4,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: chosen ? colors.main : colors.edge,
    backgroundColor: chosen ? colors.main : colors.card,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  return (
    <Press role="radio" aria-checked={chosen} style={[box, tight && { flexGrow: 1 }, style]} {...rest}>
      <Row gap={8}>
        {icon && <Icon name={icon} color={ink} />}
        <Text kind="button" color={ink} center lines={tight ? 1 : undefined}>
          {label}
        </Text>
      </Row>
      {note && (
        <Text kind="label" color={chosen ? ink : colors[noteTone].ink} center>
          {note}
        </Text>
      )}
    </Press>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export const optionsOf = <Value extends string>(words: Record<Value, string>) =>
  (Object.keys(words) as Value[]).map((value) => ({ value, label: words[value] as string }));

/** One choice from a few, all in view. With `fill` they share the row's width, and a number caps how many go in a row. */
export function Chips<Value>({
  options,
  value,
  onChange,
  fill,
}: {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): unknown;
  fill?: boolean | number;
}) {
  return (
    <Row gap={8} wrap role="radiogroup">
      {options.map(({ value: own, ...option }) => (
        <Chip
          key={String(own)}
          {...option}
          chosen={own === value}
          onPress={() => onChange(own)}
          style={[
            Boolean(fill) && { flexGrow: 1 },
            typeof fill === 'number' && { minWidth: `${100 / (fill + 1)}%` },
          ]}
        />
      ))}
    </Row>
  );
}
