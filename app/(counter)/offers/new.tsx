import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Screen } from '@/components/layout/Screen';
import { Audience } from '@/components/offers/Audience';
import { offerDraft, OfferTerms, OfferTimes } from '@/components/offers/OfferFields';
import { Button } from '@/components/ui/Button';
import { Missing } from '@/components/ui/States';
import { useCounter } from '@/contexts/counter';
import { showToast } from '@/contexts/toast';
import { instantAt, toMinutes } from '@/domain/calendar';
import { freeTimesToday } from '@/domain/offers';
import { openingOn } from '@/domain/slots';
import { useAppForm } from '@/hooks/useAppForm';
import { useDiary } from '@/hooks/useDiary';
import { useLeave } from '@/hooks/useLeave';
import { useShopToday } from '@/hooks/useOffers';
import { useOfferWrites } from '@/hooks/useWrites';

export default function NewOffer() {
  const { shop, services, today } = useCounter();
  const [timing, setTiming] = useState(false);
  const leave = useLeave();
  const writes = useOfferWrites();
  const form = useAppForm({
    name: 'newOffer',
    schema: offerDraft,
    initial: {
      title: '',
      serviceId: services.find(({ archived }) => !archived)?.id ?? null,
      discountPct: Math.max(20, shop.memberDiscountPct + 10),
      slotTimes: [],
      endsAt: toMinutes(openingOn(shop.hours, today).at(-1)?.close ?? '24:00'),
    },
  });
  const [serviceId, ticked] = useWatch({ control: form.control, name: ['serviceId', 'slotTimes'] });
  const diary = useShopToday();
  const free = diary && freeTimesToday(diary, serviceId);
  const slotTimes = free?.filter((time) => ticked.includes(time)) ?? [];
  const source = useDiary(today);

  const publish = form.submit(
    ({ id, values: { endsAt, ...terms } }) =>
      writes.publish({ id, ...terms, slotTimes, expiresAt: instantAt(shop, today, endsAt) }),
    () => {
      showToast(`${form.getValues('title').trim()} is live.`);
      leave();
    },
  );

  if (!timing) {
    return (
      <Screen
        title="New offer"
        {...form.screen}
        footer={
          <Button
            label="Choose times"
            commits
            grow={1}
            onPress={async () => setTiming(await form.trigger(['title', 'serviceId', 'discountPct']))}
          />
        }
      >
        <OfferTerms form={form} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Which times?"
      problem={form.screen.problem}
      onBack={() => setTiming(false)}
      footer={
        <Button
          icon="flash"
          label="Publish"
          disabled={slotTimes.length === 0}
          grow={1}
          commits
          onPress={publish}
        />
      }
    >
      <Audience />
      {free ? <OfferTimes form={form} free={free} /> : <Missing {...source} />}
    </Screen>
  );
}
