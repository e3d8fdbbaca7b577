import { router, useLocalSearchParams } from 'expo-router';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { type Day, shiftDay } from '@/domain/calendar';
import { formatDay } from '@/domain/formats';
import { day as realDay } from '@/domain/schemas/fields';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flow';
import { Text } from '../ui/Text';

/** The day that the address names. Today is "no day", so a tablet left on overnight moves on by itself. */
export function useShownDay(): Day {
  const { today } = useCounter();
  const { day } = useLocalSearchParams<{ day?: string }>();
  return (day && realDay.safeParse(day).data) || today;
}

export const showDiary = (day: Day, today: Day) =>
  router.dismissTo({ pathname: '/today', params: { day: day === today ? '' : day } });

export function DayArrows({ last, onDatePress }: { last?: Day; onDatePress?(): void }) {
  const { shop, today } = useCounter();
  const { narrow } = useLook();
  const day = useShownDay();
  const show = (wanted: Day) => router.setParams({ day: wanted === today ? '' : wanted });
  return (
    <>
      {day !== today && (
        <Button look="plain" label="Today" style={{ paddingHorizontal: 12 }} onPress={() => show(today)} />
      )}
      <Row gap={8}>
        <Button
          look="quiet"
          iconOnly
          icon="chevron-back"
          label="Day before"
          onPress={() => show(shiftDay(day, -1))}
        />
        {onDatePress ? (
          <Button
            look="plain"
            icon="calendar-outline"
            label={formatDay(shop, day, narrow ? 'd MMM' : undefined)}
            style={!narrow && { width: 236 }}
            commits
            onPress={onDatePress}
          />
        ) : (
          <Text kind="button" center style={{ minWidth: narrow ? 120 : 140 }}>
            {formatDay(shop, day, narrow ? 'd MMM' : undefined)}
          </Text>
        )}
        <Button
          look="quiet"
          iconOnly
          icon="chevron-forward"
          label="Day after"
          disabled={day === last}
          onPress={() => show(shiftDay(day, 1))}
        />
      </Row>
    </>
  );
}
