import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useLook } from '@/contexts/look';
import { type Day, daysOfMonth, firstOfMonth, shiftMonth, weekdayOf } from '@/domain/calendar';
import { formatDay, type Local, weekOf } from '@/domain/formats';
import { brand, radii } from '@/theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { Grid, Row } from './Flow';
import { Press } from './Press';
import { Text } from './Text';

interface Props {
  shop: Local;
  today: Day;
  /** The month to open at. */
  start?: Day;
  chosen: readonly Day[];
  /** Which days from today on can be picked. Without it, every day can, past ones too. */
  allows?(day: Day): boolean;
  /** Drawn under each day's number. */
  Detail?(props: { day: Day; chosen: boolean }): ReactNode;
  onPick(day: Day): void;
}

export function MonthGrid({ shop, today, start = today, chosen, allows, Detail, onPick }: Props) {
  const { colors, target } = useLook();
  const [first, setFirst] = useState(firstOfMonth(start));
  const week = weekOf(shop);
  const blanks = week.slice(0, week.indexOf(weekdayOf(first)));
  const days = daysOfMonth(first);
  const cell = {
    minHeight: target,
    flexGrow: 1,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  return (
    <Card grow={Boolean(Detail)} style={{ padding: 12, gap: 8 }}>
      <Row spread gap={8}>
        <Button
          look="quiet"
          size="small"
          iconOnly
          icon="chevron-back"
          label="Earlier month"
          disabled={allows && first <= today}
          onPress={() => setFirst(shiftMonth(first, -1))}
        />
        <Text kind="heading" center>
          {formatDay(shop, first, 'MMMM yyyy')}
        </Text>
        <Button
          look="quiet"
          size="small"
          iconOnly
          icon="chevron-forward"
          label="Later month"
          onPress={() => setFirst(shiftMonth(first, 1))}
        />
      </Row>
      <Grid grow columns={7} gap={0}>
        {week.map((weekday) => (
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
              aria-label={Detail ? undefined : formatDay(shop, day, 'EEEE d MMMM')}
              disabled={allows && (day < today || !allows(day))}
              onPress={() => onPick(day)}
              style={[cell, { backgroundColor }]}
            >
              <Text kind="button" color={picked ? brand.white : undefined}>
                {Number(day.slice(8))}
              </Text>
              {Detail && <Detail day={day} chosen={picked} />}
            </Press>
          );
        })}
      </Grid>
    </Card>
  );
}
