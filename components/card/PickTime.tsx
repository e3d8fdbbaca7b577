import { useState } from 'react';
import { useController } from 'react-hook-form';
import * as z from 'zod';
import { showToast } from '@/contexts/toast';
import { BOOK_AHEAD_DAYS } from '@/domain/bookings';
import { type Day, dayOf, shiftDay, timeOf } from '@/domain/calendar';
import { formatMoney } from '@/domain/money';
import type { Service } from '@/domain/schemas/catalogue';
import type { Pet } from '@/domain/schemas/pet';
import { nextOpenDay, openingOn } from '@/domain/slots';
import { nameDay, nameMoment } from '@/domain/wording';
import { useAppForm } from '@/hooks/useAppForm';
import { useMinute } from '@/hooks/useClock';
import { goBack, useLeave } from '@/hooks/useLeave';
import { type OwnCard, useCardWrites, useFreeSlots } from '@/hooks/useOwnCard';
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
    schema: z.object({ time: z.string() }),
    initial: { time: '' },
  });
  const { value: picked, onChange: setPicked } = useController({ control: form.control, name: 'time' }).field;
  const slots = useFreeSlots(card, service.id, day);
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
      }),
    () => {
      showToast(`Booked: ${nameMoment(shop, picked, today)}.`);
      leave(() => goBack('/card'));
    },
  );

  return (
    <Screen
      title={`${service.name} for ${pet.name}`}
      onBack={onBack}
      problem={form.screen.problem}
      footer={
        <Button
          label={
            slot
              ? `Book ${timeOf(shop, slot.startAt)} for ${formatMoney(slot.totalCents, shop.currency)}`
              : 'Choose a time'
          }
          disabled={!slot}
          grow={1}
          commits
          onPress={book}
        />
      }
    >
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
          label={nameDay(day, today)}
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
                  label={timeOf(shop, startAt)}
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
