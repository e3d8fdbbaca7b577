import { router, useLocalSearchParams } from 'expo-router';
import { AboutShop } from '@/components/card/AboutShop';
import { CardReminders } from '@/components/card/CardCalendar';
import { CardBookings, CardOffers } from '@/components/card/CardSections';
import { OtherCards } from '@/components/card/DeadEnd';
import { WithCard } from '@/components/card/WithCard';
import { BrandScreen } from '@/components/layout/BrandScreen';
import { ChoiceTicks } from '@/components/members/ChoiceTicks';
import { StampPanel } from '@/components/stamps/StampPanel';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flow';
import { Text } from '@/components/ui/Text';
import { useWallet } from '@/contexts/wallet';
import { firstName } from '@/domain/wording';
import { type OwnCard, useCardWrites } from '@/hooks/useOwnCard';
import { useOfflineNotice } from '@/services/connection';

const HappyToGet = ({ card }: { card: OwnCard }) => (
  <Section title="I’m happy to get">
    <ChoiceTicks value={card} onChange={useCardWrites(card).choose} />
  </Section>
);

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
          <AboutShop shop={card.shop} />
          <HappyToGet card={card} />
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
