import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { PickTime } from '@/components/card/PickTime';
import { WithCard } from '@/components/card/WithCard';
import { ItemIcon } from '@/components/catalogue/ItemRow';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { PetAvatar } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { EmptyNotice } from '@/components/ui/States';
import { formatMoney } from '@/domain/formats';
import { lineTotal } from '@/domain/money';
import { discountOf, termsOf } from '@/domain/offers';
import { petsAtHome } from '@/domain/sales';
import { nameDuration } from '@/domain/wording';
import { goBack } from '@/hooks/useLeave';
import type { OwnCard } from '@/hooks/useOwnCard';

function Steps({ card }: { card: OwnCard }) {
  const { shop } = card;
  const { offerId } = useLocalSearchParams<{ offerId?: string }>();
  // As it was on arrival, so that its last slot going does not change the question.
  const [offer] = useState(card.offers.find(({ id, serviceIds }) => id === offerId && serviceIds.length > 0));
  const services = card.services.filter(({ id }) => offer?.serviceIds.includes(id) ?? true);
  const taken = offer?.used || card.bookings.some((each) => each.offerId === offerId);
  const { discountPct } = discountOf(shop, termsOf(taken ? null : offer));
  const pets = petsAtHome(card);
  const [petId, setPetId] = useState<string>();
  const [serviceId, setServiceId] = useState(offer?.serviceId);
  const pet = pets.length === 1 ? pets[0] : pets.find(({ id }) => id === petId);
  const service = services.find(({ id }) => id === serviceId);
  const priceOf = (cents: number) => formatMoney(lineTotal(cents, 1, discountPct), shop);

  function question() {
    if (services.length === 0)
      return (
        <EmptyNotice
          icon="calendar-outline"
          title="Nothing to book yet"
          body="This shop has no services to book. Ask at the counter."
        />
      );
    if (pets.length === 0) {
      return (
        <EmptyNotice icon="paw-outline" title="Add a pet first" body="A booking is for one of your pets.">
          <Button label="Pets and privacy" onPress={() => router.replace('/card/pets')} />
        </EmptyNotice>
      );
    }
    if (!pet)
      return (
        <Section title="Which pet?">
          {pets.map(({ id, name, species }) => (
            <ListRow
              key={id}
              title={name}
              lead={<PetAvatar pet={{ name, species }} />}
              chevron
              onPress={() => setPetId(id)}
            />
          ))}
        </Section>
      );
    return (
      <Section title={`What does ${pet.name} need?`}>
        {services.map((item) => (
          <ListRow
            key={item.id}
            title={item.name}
            detail={`${priceOf(item.priceCents)} · ${nameDuration(item.durationMin)}`}
            lead={<ItemIcon item={item} />}
            chevron
            onPress={() => setServiceId(item.id)}
          />
        ))}
      </Section>
    );
  }

  if (pet && service)
    return <PickTime card={card} pet={pet} service={service} onBack={() => setServiceId(undefined)} />;
  return (
    <Screen title="Book" onBack={() => (petId ? setPetId(undefined) : goBack('/card'))}>
      {question()}
    </Screen>
  );
}

export default function Book() {
  return <WithCard>{(card) => <Steps card={card} />}</WithCard>;
}
