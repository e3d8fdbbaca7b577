import { View } from 'react-native';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { type Day, firstOfMonth } from '@/domain/calendar';
import { fullness } from '@/domain/capacity';
import { openingOn } from '@/domain/slots';
import { useMonthLoad } from '@/hooks/useDiary';
import { brand } from '@/theme/tokens';
import { Column } from '../ui/Flow';
import { Text } from '../ui/Text';

const BAR_HEIGHT = 8;

/** How full a day is, in a month's grid. It shows nothing until that is known. */
export function DayLoad({ day, chosen }: { day: Day; chosen: boolean }) {
  const { shop, services } = useCounter();
  const { colors, type, wide, narrow } = useLook();
  const load = useMonthLoad(firstOfMonth(day)).data?.find(({ date }) => date === day);
  if (!load) return <View style={{ height: (narrow ? 0 : type.body.lineHeight) + 2 * BAR_HEIGHT }} />;
  const closed = openingOn(shop.hours, day).length === 0;
  const share = fullness(shop, services, day, load.minutes);
  const count = load.bookings ? `${load.bookings} ${wide ? 'booked' : 'in'}` : closed ? 'Closed' : '\u00a0';
  return (
    <Column
      gap={0}
      center
      style={{ alignSelf: 'stretch', paddingHorizontal: narrow ? 4 : 12, paddingBottom: BAR_HEIGHT }}
    >
      {!narrow && (
        <Text lines={1} color={chosen ? brand.white : colors.quiet}>
          {count}
        </Text>
      )}
      <View
        style={{
          alignSelf: 'stretch',
          height: BAR_HEIGHT,
          borderRadius: 4,
          overflow: 'hidden',
          opacity: share || !closed ? 1 : 0,
          backgroundColor: chosen ? brand.glass : colors.edge,
        }}
      >
        <View
          style={{
            flex: 1,
            width: `${share * 100}%`,
            backgroundColor: chosen ? brand.white : colors[share < 0.85 ? 'blue' : 'gold'].ink,
          }}
        />
      </View>
    </Column>
  );
}
