import { router, useLocalSearchParams } from 'expo-router';
import { CardBookings, CardOffers, CardReminders } from '@/components/card/CardSections';
import { OtherCards } from '@/components/card/DeadEnd';
import { WithCard } from '@/components/card/WithCard';
import { BrandScreen } from '@/components/layout/BrandScreen';
import { StampPanel } from '@/components/stamps/StampPanel';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flow';
import { Text } from '@/components/ui/Text';
import { useWallet } from '@/contexts/wallet';
import { firstName } from '@/domain/wording';
import { useOfflineNotice } from '@/services/connection';

export default function MyCard() {
  const { join } = useLocalSearchParams<{ join?: string }>();
  const twoPeople = useWallet(
    ({ cards }) => new Set(cards.map(({ memberName }) => memberName).filter(Boolean)).size > 1,
  );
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
              {twoPeople ? `${card.member.name}’s card` : 'My card'}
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
          {join && (
            <Button
              look="quiet"
              label={`I’m not ${firstName(card.member.name)}`}
              onPress={() => router.push(`/join/${join}?as=new`)}
            />
          )}
          <Text quiet center>
            Add this page to your home screen, or scan the shop’s QR again to come back to it.
          </Text>
        </BrandScreen>
      )}
    </WithCard>
  );
}
