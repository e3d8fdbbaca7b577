import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useLook } from '@/contexts/look';
import { toMinutes, toTime, type Weekday, WEEKDAYS } from '@/domain/calendar';
import { formatOpening, weekOf } from '@/domain/formats';
import { type Ranges, reshaped } from '@/domain/hours';
import type { Formats } from '@/domain/schemas/shop';
import { radii } from '@/theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { Column, Grid, Split } from '../ui/Flow';
import { Press } from '../ui/Press';
import { TimeStepper } from '../ui/Stepper';
import { Text } from '../ui/Text';
import type { ShopForm } from './ShopFields';
import { useDraftFormats } from './useDraftFormats';

const NAMES: Record<Weekday, string> = {
  mon: 'Monday',
  tue: 'Tuesday',
  wed: 'Wednesday',
  thu: 'Thursday',
  fri: 'Friday',
  sat: 'Saturday',
  sun: 'Sunday',
};
const SHAPES = ['Closed', 'Open', 'With a break'].map((label, value) => ({ label, value }));
const STEP = 15;

/** Each time stays between its neighbours, so the hours cannot be made invalid. */
function Times({
  formats,
  ranges,
  onChange,
}: {
  formats: Formats;
  ranges: Ranges;
  onChange(ranges: Ranges): void;
}) {
  const times = ranges.flatMap(({ open, close }) => [toMinutes(open), toMinutes(close)]);
  return times.map((time, index) => {
    const label =
      index === 0
        ? 'Opens'
        : index === times.length - 1
          ? 'Closes'
          : index % 2
            ? 'Break from'
            : 'Break until';
    const set = (minutes: number) =>
      onChange(
        ranges.map((range, at) =>
          at === Math.floor(index / 2)
            ? { ...range, [index % 2 ? 'close' : 'open']: toTime(minutes) }
            : range,
        ),
      );
    return (
      <TimeStepper
        formats={formats}
        key={index}
        label={label}
        value={time}
        onChange={set}
        min={(times[index - 1] ?? -STEP) + STEP}
        max={(times[index + 1] ?? 24 * 60 + STEP) - STEP}
      />
    );
  });
}

export function HoursFields({ form }: ShopForm) {
  const formats = useDraftFormats(form);
  const { colors, target, wide, narrow } = useLook();
  const { value: hours, onChange } = useController({ control: form.control, name: 'hours' }).field;
  const [day, setDay] = useState<Weekday>('mon');
  const ranges = hours.weekly[day];
  const set = (days: readonly Weekday[], to: Ranges) =>
    onChange({
      ...hours,
      weekly: { ...hours.weekly, ...Object.fromEntries(days.map((each) => [each, to])) },
    });
  const row = {
    flexGrow: 1,
    minHeight: target,
    paddingHorizontal: 16,
    gap: 16,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: radii.control,
  } as const;

  return (
    <Split shares={[5, 6]}>
      <Grid grow stretchLast columns={wide || narrow ? 1 : 2} gap={8} role="radiogroup">
        {weekOf({ formats }).map((each) => (
          <Press
            key={each}
            role="radio"
            aria-checked={each === day}
            onPress={() => setDay(each)}
            style={[
              row,
              each === day
                ? { borderColor: colors.main, backgroundColor: colors.blue.tint }
                : { borderColor: colors.edge, backgroundColor: colors.card },
            ]}
          >
            <Text kind="button">{NAMES[each].slice(0, 3)}</Text>
            <Text quiet={hours.weekly[each].length === 0} style={{ flex: 1, textAlign: 'right' }}>
              {formatOpening({ formats }, hours.weekly[each])}
            </Text>
          </Press>
        ))}
      </Grid>
      <Card grow style={{ gap: 8, paddingVertical: 16, justifyContent: 'space-between' }}>
        <Column gap={8}>
          <Text kind="heading">{NAMES[day]}</Text>
          <Chips
            fill
            options={SHAPES}
            value={Math.min(2, ranges.length)}
            onChange={(count) => set([day], reshaped(ranges, count))}
          />
        </Column>
        <Column gap={8}>
          <Times formats={formats} ranges={ranges} onChange={(to) => set([day], to)} />
        </Column>
        {ranges.length > 0 && (
          <Button
            look="soft"
            icon="copy-outline"
            label="Use for every open day"
            onPress={() =>
              set(
                WEEKDAYS.filter((each) => hours.weekly[each].length),
                ranges,
              )
            }
          />
        )}
      </Card>
    </Split>
  );
}
