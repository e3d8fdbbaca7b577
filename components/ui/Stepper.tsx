import { useLook } from '@/contexts/look';
import { formatMinutes } from '@/domain/formats';
import type { Formats } from '@/domain/schemas/shop';
import { Button } from './Button';
import { Row } from './Flow';
import { Text } from './Text';

interface Props {
  /** What is being set, for a screen reader. */
  label: string;
  value: number;
  onChange(value: number): void;
  min: number;
  max: number;
  step?: number;
  /** Where the steps below the value are smaller than those above. */
  stepDown?: number;
  show?(value: number): string;
  /** Room for the widest value, so that the buttons stay under the finger. */
  width?: number;
}

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  stepDown = step,
  show = String,
  width = 120,
}: Props) {
  return (
    <Row gap={8}>
      <Button
        look="plain"
        iconOnly
        icon="remove"
        label={`${label}: less`}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - stepDown))}
      />
      <Text
        kind="title"
        center
        aria-live="polite"
        style={{ minWidth: useLook().narrow ? Math.min(width, 140) : width }}
      >
        {show(value)}
      </Text>
      <Button
        look="plain"
        iconOnly
        icon="add"
        label={`${label}: more`}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

/** A time of day, in minutes past midnight, by the quarter hour. */
export const TimeStepper = ({ formats, ...props }: Props & { formats: Formats }) => (
  <Row spread wrap gap={8}>
    <Text kind="label">{props.label}</Text>
    <Stepper
      step={15}
      width={formats.clock === 12 ? 176 : 120}
      show={(minutes) => formatMinutes({ formats }, minutes)}
      {...props}
    />
  </Row>
);
