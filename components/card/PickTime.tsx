import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { showToast } from '@/contexts/toast';
import { BOOK_AHEAD_DAYS } from '@/domain/bookings';
import { type Day, dayOf, type Instant, shiftDay, timeOf } from '@/domain/calendar';
import { meApi } from '@/domain/endpoints/me';
import { formatMoney } from '@/domain/money';
import type { Service } from '@/domain/schemas/catalogue';
import type { Pet } from '@/domain/schemas/pet';
import { nextOpenDay, openingOn } from '@/domain/slots';
import { nameDay, nameMoment } from '@/domain/wording';
import { useMinute } from '@/hooks/useClock';
import { goBack, useLeave } from '@/hooks/useLeave';
import { MEMBER_POLL_MS, type OwnCard } from '@/hooks/useOwnCard';
import { callAsMember } from '@/repositories/wallet';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chips';
import { Grid, Row } from '../ui/Flow';
import { MonthGrid } from '../ui/MonthGrid';
import { EmptyNotice, Loaded } from '../ui/States';

export function PickTime({
  card: { shop, token },
  pet,
  service,
  onBack,
}: {
  card: OwnCard;
  pet: Pet;
  service: Service;
  onBack(): void;
}) {
  const leave = useLeave();
  const now = useMinute();
  const today = dayOf(shop, now);
  const lastDay = shiftDay(today, BOOK_AHEAD_DAYS);
  const [day, setDay] = useState(() => nextOpenDay(shop, today, service.durationMin, now));
  const [calendar, setCalendar] = useState(false);
  const [picked, setPicked] = useState<Instant>();
  const params = { shopId: shop.id };
  const slots = useQuery({
    queryKey: ['slots', token, service.id, day],
    refetchInterval: MEMBER_POLL_MS,
    queryFn: () => callAsMember(token, meApi.slots, { params, query: { serviceId: service.id, date: day } }),
  });
  const slot = slots.data?.items.find(({ startAt }) => startAt === picked);

  function show(wanted: Day) {
    setDay(wanted);
    setCalendar(false);
  }

  async function book({ startAt, totalCents }: { startAt: Instant; totalCents: number }) {
    await callAsMember(token, meApi.book, {
      params,
      body: { petId: pet.id, serviceId: service.id, startAt, totalCents },
    });
    showToast(`Booked: ${nameMoment(shop, startAt, today)}.`);
    leave(() => goBack('/card'));
  }

  return (
    <Screen
      title={`${service.name} for ${pet.name}`}
      onBack={onBack}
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
          onPress={() => slot && book(slot)}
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
