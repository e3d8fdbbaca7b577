import { View } from 'react-native';
import { useCounter } from '@/contexts/counter';
import { formatTime } from '@/domain/formats';
import { remainingSlots } from '@/domain/offers';
import type { Offer } from '@/domain/schemas/offer';
import { useOffers, useShopToday } from '@/hooks/useOffers';
import { brand, radii } from '@/theme/tokens';
import { Badge } from '../ui/Badge';
import { Column, Row } from '../ui/Flow';
import { Text } from '../ui/Text';
import { useSignLayout } from './useSignLayout';

const MOST_SLOTS = 6;

/** The newest live offer that can still be had, else the member discount, else the stamp card. */
export function Headline() {
  const { shop, services } = useCounter();
  const { wide, narrow, tight, width } = useSignLayout();
  const today = useShopToday();
  const slotsOf = (each: Offer) => (today ? remainingSlots(today, each) : []);
  const offer = useOffers().live.find((each) => each.slotTimes.length === 0 || slotsOf(each).length > 0);
  const pct = offer?.discountPct ?? shop.memberDiscountPct;
  const fontSize = Math.min(tight ? 96 : 140, width / (wide ? 8.8 : 4.6));
  const service = services.find(({ id }) => id === offer?.serviceId)?.name ?? 'Any service';
  const slots = offer ? slotsOf(offer).slice(0, narrow ? 2 : tight ? 3 : MOST_SLOTS) : [];

  return (
    <>
      <Column gap={12}>
        <Row>
          <Badge
            tone="stamp"
            icon={offer ? 'flash' : 'paw'}
            label={offer ? `Today only · ${service}` : 'Free to join'}
          />
        </Row>
        <Text
          kind="total"
          color={brand.white}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.05, letterSpacing: fontSize * -0.03 }}
        >
          {pct ? `${pct}% off` : '10th free'}
        </Text>
        <Text kind={tight ? 'title' : 'display'} color={brand.white} lines={2}>
          {offer?.title ?? (pct ? 'for members, every time' : 'Every bath or groom earns a stamp')}
        </Text>
        <Row wrap gap={12}>
          {slots.map((time) => (
            <View
              key={time}
              style={{
                paddingVertical: 16,
                paddingHorizontal: 24,
                borderRadius: radii.control,
                backgroundColor: brand.glass,
              }}
            >
              <Text kind="heading" color={brand.white}>
                {formatTime(shop, time)}
              </Text>
            </View>
          ))}
        </Row>
      </Column>
      <Text kind="button" color={brand.white}>
        {offer && shop.memberDiscountPct
          ? `Members always save ${shop.memberDiscountPct}%`
          : 'Join in half a minute'}
      </Text>
    </>
  );
}
