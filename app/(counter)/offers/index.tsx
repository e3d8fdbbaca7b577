import { router } from 'expo-router';
import { Screen } from '@/components/layout/Screen';
import { DiscountSample } from '@/components/offers/DiscountSample';
import { EndedOffer, LiveOffer } from '@/components/offers/OfferCard';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Column, Split } from '@/components/ui/Flow';
import { EmptyNotice, Missing } from '@/components/ui/States';
import { useCounter } from '@/contexts/counter';
import { useOffers } from '@/hooks/useOffers';
import { useRole } from '@/hooks/useRole';

export default function Offers() {
  const { shop, services } = useCounter();
  const { live, ended, data, ...source } = useOffers();
  return (
    <Screen
      title="Offers"
      footer={
        <Button
          icon="flash"
          label="New offer"
          size="large"
          grow={1}
          onPress={() => router.push('/offers/new')}
        />
      }
    >
      <Split shares={[2, 3]}>
        <DiscountSample
          pct={shop.memberDiscountPct}
          shop={shop}
          sample={services.find(({ archived }) => !archived)}
        >
          {useRole().me?.role === 'owner' && (
            <Button
              look="plain"
              icon="create-outline"
              label="Change discount"
              onPress={() => router.push('/offers/discount')}
            />
          )}
        </DiscountSample>
        <Column grow>
          {live.length > 0 ? (
            <Section title="Live now">
              {live.map((offer) => (
                <LiveOffer key={offer.id} offer={offer} />
              ))}
            </Section>
          ) : (
            <Card grow>
              {data ? (
                <EmptyNotice
                  icon="flash-outline"
                  tone="violet"
                  title="No live offer"
                  body="Quiet afternoon? Offer today’s free slots to your members."
                />
              ) : (
                <Missing {...source} />
              )}
            </Card>
          )}
          {ended.length > 0 && (
            <Section title="Past week">
              {ended.map((offer) => (
                <EndedOffer key={offer.id} offer={offer} />
              ))}
            </Section>
          )}
        </Column>
      </Split>
    </Screen>
  );
}
