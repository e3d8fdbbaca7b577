import { router } from 'expo-router';
import { CardBookings, CardOffers, CardReminders } from '@/components/card/CardSections';
import { OtherCards } from '@/components/card/DeadEnd';
import { WithCard } from '@/components/card/WithCard';
import { BrandScreen } from '@/components/layout/BrandScreen';
import { StampPanel } from '@/components/stamps/StampPanel';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flow';
import { Text } from '@/components/ui/Text';
import { useOfflineNotice } from '@/services/connection';

export default function MyCard() {
  const offline = useOfflineNotice();
  return (
    <WithCard>
      {(card) => (
        <BrandScreen
          shop={card.shop}
          problem={offline}
          footer={
            <>
              <Button
                look="plain"
                label="Pets and privacy"
                grow={1}
                onPress={() => router.push('/card/pets')}
              />
              <Button label="Book a visit" grow={2} onPress={() => router.push('/card/book')} />
            </>
          }
        >
          <Row spread wrap gap={8}>
            <Text kind="heading" role="heading" aria-level={2}>
              My card
            </Text>
            {card.shop.memberDiscountPct > 0 && (
              <Badge tone="blue" icon="pricetag" label={`You always save ${card.shop.memberDiscountPct}%`} />
            )}
          </Row>
          <StampPanel card={card.stampCard} />
          <CardOffers card={card} />
          <CardBookings card={card} />
          <CardReminders card={card} />
          <OtherCards from={1} />
          <Text quiet center>
            Bookmark this page, or scan the shop’s QR again to come back to it.
          </Text>
        </BrandScreen>
      )}
    </WithCard>
  );
}
