import { dayOf, shiftDay, WEEKDAYS } from '@/domain/calendar';
import { formatDay, formatOpening } from '@/domain/formats';
import { callLink } from '@/domain/links';
import type { ShopFront } from '@/domain/schemas/shop';
import { openingOn } from '@/domain/slots';
import { useMinute } from '@/hooks/useClock';
import { openLink } from '@/services/messaging';
import { Button } from '../ui/Button';
import { Card, Fact, Section } from '../ui/Card';
import { Text } from '../ui/Text';

export function AboutShop({ shop }: { shop: ShopFront }) {
  const today = dayOf(shop, useMinute());
  const week = WEEKDAYS.map((_, ahead) => shiftDay(today, ahead));
  return (
    <Section title="Find us">
      <Card style={{ gap: 8 }}>
        {shop.address !== '' && (
          <Text kind="label" selectable>
            {shop.address}
          </Text>
        )}
        {week.map((day) => (
          <Fact
            key={day}
            label={day === today ? 'Today' : formatDay(shop, day, 'EEEE')}
            value={formatOpening(shop, openingOn(shop.hours, day))}
          />
        ))}
        {shop.phone !== '' && (
          <Button
            look="soft"
            icon="call-outline"
            label={`Call ${shop.phone}`}
            onPress={() => openLink(callLink(shop.phone))}
          />
        )}
      </Card>
    </Section>
  );
}
