import { router } from 'expo-router';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { timeOf } from '@/domain/calendar';
import { formatTime } from '@/domain/formats';
import { takings } from '@/domain/sales';
import { useMinute } from '@/hooks/useClock';
import { useDiary } from '@/hooks/useDiary';
import { useSales } from '@/hooks/useSales';
import { brand, radii } from '@/theme/tokens';
import { Banner } from '../ui/Banner';
import { Column, Fill, Row } from '../ui/Flow';
import { Icon } from '../ui/Icon';
import { Press } from '../ui/Press';
import { Text } from '../ui/Text';

const Figure = ({ value, caption }: { value: string; caption: string }) => (
  <Column gap={0}>
    <Text kind="title" color={brand.white} lines={2}>
      {value}
    </Text>
    <Text color={brand.white} lines={1}>
      {caption}
    </Text>
  </Column>
);

export function DayBanner({ name }: { name: string }) {
  const { shop, today, money } = useCounter();
  const { narrow } = useLook();
  const now = useMinute();
  const diary = useDiary(today).data;
  const bookings = (diary ?? []).filter(({ status }) => status !== 'cancelled');
  const { sales, whole } = useSales(today);
  const next = bookings.find(({ status, startAt }) => status === 'booked' && startAt >= now);
  const time = timeOf(shop, now);

  return (
    <Banner paw={{ size: 220, top: -16, left: '36%' }} style={!narrow && { paddingHorizontal: 32 }}>
      <Row wrap gap={32} style={{ rowGap: 16 }}>
        <Fill style={{ minWidth: 300 }}>
          <Figure
            value={`Good ${time < '12:00' ? 'morning' : time < '18:00' ? 'afternoon' : 'evening'}, ${name}`}
            caption={
              next
                ? `Next: ${next.pet.name} at ${formatTime(shop, next.startAt)}, ${next.service.name}`
                : diary
                  ? `No ${bookings.length ? 'more ' : ''}bookings today`
                  : 'Today’s diary has not loaded'
            }
          />
        </Fill>
        {bookings.length > 0 && !narrow && (
          <Figure
            value={`${bookings.filter(({ status }) => status === 'done').length} of ${bookings.length}`}
            caption="done today"
          />
        )}
        <Press
          onPress={() => router.push('/sales')}
          style={{
            flexDirection: 'row',
            alignItems: 'center',
            gap: 12,
            padding: 12,
            paddingLeft: 24,
            borderRadius: radii.control,
            backgroundColor: brand.glass,
          }}
        >
          <Figure value={whole ? money(takings(sales)) : '—'} caption="Sales today" />
          <Icon name="chevron-forward" color={brand.white} />
        </Press>
      </Row>
    </Banner>
  );
}
