import { router } from 'expo-router';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import * as z from 'zod';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { explain, showToast } from '@/contexts/toast';
import { isPaid } from '@/domain/bookings';
import { type Day, dayOf, type Instant, plusMinutes, timeOf } from '@/domain/calendar';
import { withoutId } from '@/domain/lists';
import { offerAt } from '@/domain/offers';
import { attachWrite } from '@/domain/queued-writes';
import type { Booking } from '@/domain/schemas/booking';
import { nextOpenDay, openingOn, slotsOn } from '@/domain/slots';
import { nameMoment } from '@/domain/wording';
import { useAppForm } from '@/hooks/useAppForm';
import { useMinute } from '@/hooks/useClock';
import { useDiary } from '@/hooks/useDiary';
import { useLeave } from '@/hooks/useLeave';
import { useMember } from '@/hooks/useMembers';
import { useOffers } from '@/hooks/useOffers';
import { newWriteMeta } from '@/hooks/useQueue';
import { useAskAboutWalkIn } from '@/hooks/useVisitPayment';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chips';
import { Grid, Split } from '../ui/Flow';
import { MonthGrid } from '../ui/MonthGrid';
import { EmptyNotice, Loaded } from '../ui/States';

interface Props {
  title: string;
  verb: 'Book' | 'Move to';
  from?: Day;
  memberId: string;
  petId: string;
  service: { id: string; durationMin: number };
  /** The booking being moved, whose own slot is not in its way. */
  moving?: Booking;
  onBack?(): void;
  onSave(startAt: Instant, id: string): Promise<Booking>;
}

/** The day and time of a new or moved booking. Once saved, the diary opens on that day. */
export function WhenScreen({ title, verb, from, memberId, petId, service, moving, onBack, onSave }: Props) {
  const { shop, today, queue } = useCounter();
  const { narrow, wide } = useLook();
  const leave = useLeave();
  const now = useMinute();
  // A walk-in can still have the slot that has just begun.
  const earliest = plusMinutes(now, -shop.slotMinutes);
  const [day, setDay] = useState(() =>
    nextOpenDay(shop, from && from > today ? from : today, service.durationMin, earliest),
  );
  const form = useAppForm({
    name: moving ? 'moveBooking' : 'newBooking',
    subject: moving?.id ?? memberId,
    schema: z.object({ time: z.string() }),
    initial: { time: '' },
  });
  const { value: picked, onChange: setPicked } = useController({ control: form.control, name: 'time' }).field;
  const diary = useDiary(day);
  const { live } = useOffers();
  const member = useMember(memberId).data;
  const askAboutWalkIn = useAskAboutWalkIn(today);
  const offerOn = (time: Instant) =>
    member &&
    offerAt(
      { shop, at: now, member: { ...member, visits: member.visits.filter(({ id }) => id !== moving?.id) } },
      live,
      service.id,
      time,
    );

  const others = withoutId(diary.data ?? [], moving?.id ?? form.id);
  const slots = slotsOn(shop, day, service, others).filter(
    ({ state, startAt }) => state !== 'taken' && startAt >= earliest,
  );
  const startAt = slots.find((slot) => slot.startAt === picked)?.startAt;

  async function confirm(time: Instant) {
    const walkIn =
      moving && isPaid(moving) ? null : await askAboutWalkIn({ petId, serviceId: service.id, startAt: time });
    if (walkIn === undefined) return;
    await form.submit(
      async ({ id }) => {
        // A cancellation that freed this slot may still be in the queue.
        await queue.run();
        return onSave(time, id);
      },
      (booking) => {
        if (walkIn)
          queue
            .add([attachWrite(newWriteMeta(), walkIn, booking)])
            .catch((error) => showToast(explain(error), { kind: 'problem' }));
        const saved = dayOf(shop, booking.startAt);
        showToast(`Booked: ${nameMoment(shop, booking.startAt, today)}.`);
        leave(() => router.dismissTo({ pathname: '/today', params: { day: saved === today ? '' : saved } }));
      },
    )();
  }

  return (
    <Screen
      title={title}
      onBack={onBack}
      problem={form.screen.problem}
      footer={
        <Button
          label={
            startAt ? `${verb} ${nameMoment(shop, startAt, today).replace(/^To/, 'to')}` : 'Choose a time'
          }
          disabled={!startAt}
          grow={1}
          commits
          onPress={() => startAt && confirm(startAt)}
        />
      }
    >
      <Split>
        <MonthGrid
          today={today}
          start={day}
          chosen={[day]}
          allows={(each) => openingOn(shop.hours, each).length > 0}
          onPick={setDay}
        />
        <Loaded key={day} from={diary}>
          {() =>
            slots.length === 0 ? (
              <EmptyNotice icon="time-outline" title="No free times" body="Try another day." />
            ) : (
              <Grid role="radiogroup" gap={8} columns={narrow ? 3 : wide ? 4 : 6}>
                {slots.map((slot) => {
                  const offer = offerOn(slot.startAt);
                  const note = slot.state === 'overlaps' ? 'Overlaps' : offer && `${offer.discountPct}% off`;
                  return (
                    <Chip
                      key={slot.startAt}
                      tight
                      label={timeOf(shop, slot.startAt)}
                      note={note}
                      noteTone={slot.state === 'overlaps' ? 'gold' : 'violet'}
                      chosen={slot.startAt === startAt}
                      onPress={() => setPicked(slot.startAt)}
                    />
                  );
                })}
              </Grid>
            )
          }
        </Loaded>
      </Split>
    </Screen>
  );
}
