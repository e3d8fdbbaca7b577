import { useState } from 'react';
import { View } from 'react-native';
import { useLook } from '@/contexts/look';
import { type Day, shiftDay, weekdayOf, WEEKDAYS } from '@/domain/calendar';
import { formatDay } from '@/domain/wording';
import { brand, radii } from '@/theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { Grid, Row } from './Flow';
import { Press } from './Press';
import { Text } from './Text';

interface Props {
  today: Day;
  /** The month to open at. */
  start?: Day;
  chosen: readonly Day[];
  allows(day: Day): boolean;
  onPick(day: Day): void;
}

const firstOf = (day: Day) => `${day.slice(0, 8)}01`;

/** A month to pick days from, today or later. */
export function MonthGrid({ today, start = today, chosen, allows, onPick }: Props) {
  const { colors, target } = useLook();
  const [first, setFirst] = useState(firstOf(start));
  const blanks = WEEKDAYS.slice(0, WEEKDAYS.indexOf(weekdayOf(first)));
  const days = Array.from({ length: 31 }, (_, index) => shiftDay(first, index)).filter(
    (day) => firstOf(day) === first,
  );
  const cell = {
    minHeight: target,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  return (
    <Card style={{ padding: 12, gap: 8 }}>
      <Row spread gap={8}>
        <Button
          look="quiet"
          size="small"
          iconOnly
          icon="chevron-back"
          label="Earlier month"
          disabled={first <= today}
          onPress={() => setFirst(firstOf(shiftDay(first, -1)))}
        />
        <Text kind="heading" center>
          {formatDay(first, 'MMMM yyyy')}
        </Text>
        <Button
          look="quiet"
          size="small"
          iconOnly
          icon="chevron-forward"
          label="Later month"
          onPress={() => setFirst(firstOf(shiftDay(first, 31)))}
        />
      </Row>
      <Grid columns={7} gap={0}>
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} aria-hidden quiet center>
            {weekday[0]?.toUpperCase()}
          </Text>
        ))}
        {blanks.map((weekday) => (
          <View key={weekday} />
        ))}
        {days.map((day) => {
          const picked = chosen.includes(day);
          const backgroundColor = picked ? colors.main : day === today ? colors.blue.tint : colors.card;
          return (
            <Press
              key={day}
              role="checkbox"
              aria-checked={picked}
              aria-label={formatDay(day, 'EEEE d MMMM')}
              disabled={day < today || !allows(day)}
              onPress={() => onPick(day)}
              style={[cell, { backgroundColor }]}
            >
              <Text kind="button" color={picked ? brand.white : undefined}>
                {Number(day.slice(8))}
              </Text>
            </Press>
          );
        })}
      </Grid>
    </Card>
  );
}
