import { useState } from 'react';
import { useController } from 'react-hook-form';
import { ask } from '@/contexts/question';
import { showToast } from '@/contexts/toast';
import { BOOK_AHEAD_DAYS, CANCEL_HOURS, cancelUntil } from '@/domain/bookings';
import { type Day, dayOf, shiftDay } from '@/domain/calendar';
import { formatDay, formatMoney, formatTime } from '@/domain/formats';
import { withoutId } from '@/domain/lists';
import { petsAtHome } from '@/domain/sales';
import type { Service } from '@/domain/schemas/catalogue';
import type { Pet } from '@/domain/schemas/pet';
import { nextOpenDay, openingOn } from '@/domain/slots';
import { dotted, nameDay, nameMoment } from '@/domain/wording';
import { useAppForm } from '@/hooks/useAppForm';
import { useMinute } from '@/hooks/useClock';
import { goBack, useLeave } from '@/hooks/useLeave';
import { type OwnCard, useCardWrites, useFreeSlots } from '@/hooks/useOwnCard';
import { AlsoBook, partyDraft } from '../diary/AlsoBook';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chips';
import { Grid, Row } from '../ui/Flow';
import { MonthGrid } from '../ui/MonthGrid';
import { EmptyNotice, Loaded } from '../ui/States';

export function PickTime({
  card,
  pet,
  service,
  onBack,
}: {
  card: OwnCard;
  pet: Pet;
  service: Service;
  onBack(): void;
}) {
  const { shop } = card;
  const writes = useCardWrites(card);
  const leave = useLeave();
  const now = useMinute();
  const today = dayOf(shop, now);
  const lastDay = shiftDay(today, BOOK_AHEAD_DAYS);
  const [day, setDay] = useState(() => nextOpenDay(shop, today, service.durationMin, now));
  const [calendar, setCalendar] = useState(false);
  const form = useAppForm({
    name: 'ownBooking',
    subject: shop.id,
    schema: partyDraft,
    initial: { time: '', also: [] },
  });
  const { value: picked, onChange: setPicked } = useController({ control: form.control, name: 'time' }).field;
  const also = useController({ control: form.control, name: 'also' }).field;
  const others = also.value.filter(({ petId }) => petId !== pet.id);
  const slots = useFreeSlots(card, {
    serviceId: service.id,
    petId: pet.id,
    date: day,
    also: others.map(({ petId, serviceId }) => `${petId}:${serviceId}`).join() || undefined,
  });
  const slot = slots.data?.items.find(({ startAt }) => startAt === picked);

  function show(wanted: Day) {
    setDay(wanted);
    setCalendar(false);
  }

  const book = form.submit(
    ({ id }) =>
      writes.book({
        id,
        petId: pet.id,
        serviceId: service.id,
        startAt: picked,
        totalCents: slot?.totalCents,
        also: others.map((other, index) => ({ ...other, startAt: slot?.starts[index + 1] ?? picked })),
      }),
    () => {
      showToast(`Booked: ${nameMoment(shop, picked, today)}.`);
      leave(() => goBack('/card'));
    },
  );

  const confirmIfSoon = async () =>
    cancelUntil({ startAt: picked }) > now ||
    ask({
      title: 'This is too soon to cancel',
      body: `A visit less than ${CANCEL_HOURS} hours away can be cancelled only by calling the shop.`,
      answers: [{ label: 'Book it', value: true }],
    });

  return (
    <Screen
      onDiscard={form.discard}
      title={`${service.name} for ${pet.name}`}
      onBack={onBack}
      problem={form.screen.problem}
      footer={
        <Button
          label={
            slot
              ? `Book ${[...new Set(slot.starts)].map((start) => formatTime(shop, start)).join(' and ')} for ${formatMoney(slot.totalCents, shop)}`
              : 'Choose a time'
          }
          disabled={!slot}
          grow={1}
          commits
          onPress={async () => (await confirmIfSoon()) && book()}
        />
      }
    >
      <AlsoBook
        pets={withoutId(petsAtHome(card), pet.id)}
        services={card.services}
        value={others}
        onChange={also.onChange}
      />
      <Row gap={8}>
        <Button
          look="plain"
          iconOnly
          icon="chevron-back"
          label="Day before"
          disabled={day <= today}
          onPress={() => show(shiftDay(day, -1))}
        />
        <Button
          look="soft"
          icon="calendar-outline"
          label={dotted(...new Set([nameDay(shop, day, today), formatDay(shop, day)]))}
          grow={1}
          onPress={() => setCalendar(!calendar)}
        />
        <Button
          look="plain"
          iconOnly
          icon="chevron-forward"
          label="Day after"
          disabled={day >= lastDay}
          onPress={() => show(shiftDay(day, 1))}
        />
      </Row>
      {calendar && (
        <MonthGrid
          shop={shop}
          today={today}
          start={day}
          chosen={[day]}
          allows={(each) => each <= lastDay && openingOn(shop.hours, each).length > 0}
          onPick={show}
        />
      )}
      <Loaded key={day} from={slots}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyNotice
              icon="time-outline"
              title={openingOn(shop.hours, day).length ? 'No free times' : 'Closed that day'}
              body="Try another day."
            />
          ) : (
            <Grid role="radiogroup" columns={3} gap={8}>
              {items.map(({ startAt, offerPct }) => (
                <Chip
                  key={startAt}
                  tight
                  label={formatTime(shop, startAt)}
                  note={offerPct ? `${offerPct}% off` : undefined}
                  chosen={startAt === picked}
                  onPress={() => setPicked(startAt)}
                />
              ))}
            </Grid>
          )
        }
      </Loaded>
    </Screen>
  );
}
