import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useCounter } from '@/contexts/counter';
import { showToast } from '@/contexts/toast';
import { isPaid } from '@/domain/bookings';
import { type Day, dayOf, type Instant, later, plusMinutes } from '@/domain/calendar';
import { partySlotsOn, type Wish } from '@/domain/capacity';
import { formatDay, formatTime } from '@/domain/formats';
import { withoutId } from '@/domain/lists';
import { offerAt } from '@/domain/offers';
import { attachWrite } from '@/domain/queued-writes';
import { couldPayFor, petsAtHome } from '@/domain/sales';
import type { Booking, BookingInput } from '@/domain/schemas/booking';
import type { Member } from '@/domain/schemas/member';
import type { Purchase } from '@/domain/schemas/purchase';
import { nextOpenDay, openingOn } from '@/domain/slots';
import { nameDay, nameMoment, nameWhen } from '@/domain/wording';
import { useAppForm } from '@/hooks/useAppForm';
import { useMinute } from '@/hooks/useClock';
import { useDiary } from '@/hooks/useDiary';
import { useLeave } from '@/hooks/useLeave';
import { useOffers } from '@/hooks/useOffers';
import { newWriteMeta } from '@/hooks/useQueue';
import { useAskAboutWalkIn } from '@/hooks/useVisitPayment';
import { Screen } from '../layout/Screen';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Column, Split } from '../ui/Flow';
import { MonthGrid } from '../ui/MonthGrid';
import { Loaded } from '../ui/States';
import { Text } from '../ui/Text';
import { type Also, AlsoBook, partyDraft } from './AlsoBook';
import { showDiary } from './DayArrows';
import { confirmOverlap, TimeChoices } from './TimeChoices';

type Visit = Omit<BookingInput, 'memberId'>;

interface Props {
  title: string;
  member: Member;
  first: Required<Wish>;
  /** What is chosen when it opens. */
  start?: { day?: Day; time?: Instant; also?: Also };
  /** The booking being moved, whose own slot is not in its way. */
  moving?: Booking;
  onBack?(): void;
  onSave(visits: [Visit, ...Visit[]], id: string): Promise<Booking[]>;
}

/** The day and time of a new or moved booking. Once saved, the diary opens on that day, unless the address says to go back. */
export function WhenScreen({ title, member, first, start = {}, moving, onBack, onSave }: Props) {
  const { shop, services, today, queue } = useCounter();
  const { then } = useLocalSearchParams<{ then?: 'back' }>();
  const leave = useLeave();
  const minute = useMinute();
  // A walk-in can still have the slot that has just begun.
  const earliest = plusMinutes(minute, -shop.slotMinutes);
  const [day, setDay] = useState(() =>
    nextOpenDay(shop, later(start.day ?? today, today), first.service.durationMin, earliest),
  );
  const form = useAppForm({
    name: moving ? 'moveBooking' : 'newBooking',
    subject: moving?.id ?? member.id,
    schema: partyDraft,
    initial: { time: start.time ?? '', also: start.also ?? [] },
  });
  const time = useController({ control: form.control, name: 'time' }).field;
  const also = useController({ control: form.control, name: 'also' }).field;
  const diary = useDiary(day);
  const { live } = useOffers();
  const askAboutWalkIn = useAskAboutWalkIn(today);

  const bookable = services.filter(({ archived }) => !archived);
  const others = also.value.flatMap(({ petId, serviceId }) =>
    bookable
      .filter(({ id }) => id === serviceId && petId !== first.petId)
      .map((service) => ({ petId, service })),
  );
  const ownId = moving?.id ?? form.id;
  const bookings = diary.data?.filter(({ id, bookedWith }) => id !== ownId && bookedWith !== form.id) ?? [];
  const choices = partySlotsOn(shop, day, [first, ...others], { bookings, blocks: diary.blocks }).filter(
    ([{ startAt }]) => startAt >= earliest,
  );
  const chosen =
    diary.data &&
    choices.find((slots) => slots[0].startAt === time.value && slots.every(({ state }) => state !== 'taken'));
  const buyer = { shop, at: minute, member: { ...member, visits: withoutId(member.visits, ownId) } };
  const visitOf = ({ petId, service }: Required<Wish>, index: number) => ({
    petId,
    serviceId: service.id,
    startAt: chosen?.[index]?.startAt ?? time.value,
  });
  const visits: [Visit, ...Visit[]] = [
    visitOf(first, 0),
    ...others.map((wish, index) => visitOf(wish, index + 1)),
  ];

  async function save() {
    if (!chosen || !(await confirmOverlap(chosen))) return;
    const walkIns: Purchase[] = [];
    for (const visit of moving && isPaid(moving) ? [] : visits) {
      const walkIn = await askAboutWalkIn(visit);
      if (walkIn === undefined) return;
      if (walkIn) walkIns.push(walkIn);
    }
    await form.submit(
      async ({ id }) => {
        // A cancellation that freed this slot may still be in the queue.
        await queue.run();
        const saved = await onSave(visits, id);
        const paid = walkIns.flatMap((sale) =>
          saved
            .filter((each) => couldPayFor(shop, sale, each))
            .map((each) => attachWrite(newWriteMeta(), sale, each)),
        );
        if (paid.length > 0) await queue.add(paid);
      },
      () => {
        showToast(`${moving ? 'Moved' : 'Booked'}: ${nameMoment(shop, time.value, today)}.`);
        leave(then ? undefined : () => showDiary(dayOf(shop, time.value), today));
      },
    )();
  }

  const nameVisit = ({ petId, startAt }: Visit) =>
    `${member.pets.find(({ id }) => id === petId)?.name} at ${formatTime(shop, startAt)}`;
  const when =
    chosen &&
    (others.length > 0
      ? `${nameDay(shop, day, today)}: ${visits.map(nameVisit).join(', ')}`
      : nameMoment(shop, time.value, today));
  return (
    <Screen
      title={title}
      onBack={onBack}
      onDiscard={form.discard}
      problem={form.screen.problem}
      actions={
        moving && <Badge tone="blue" icon="time" label={`Now ${nameWhen(shop, moving.startAt, today)}`} />
      }
      footer={
        <Button
          label={when ? `${moving ? 'Move to' : 'Book'} ${when.replace(/^To/, 'to')}` : 'Choose a time'}
          disabled={!chosen}
          grow={1}
          commits
          onPress={save}
        />
      }
    >
      <Split>
        <Column gap={12}>
          {!moving && (
            <AlsoBook
              pets={withoutId(petsAtHome(member), first.petId)}
              services={bookable}
              value={also.value}
              onChange={also.onChange}
            />
          )}
          <MonthGrid
            shop={shop}
            today={today}
            start={day}
            chosen={[day]}
            allows={(each) => openingOn(shop.hours, each).length > 0}
            onPick={setDay}
          />
        </Column>
        <Column grow gap={12}>
          <Text kind="heading" role="heading" aria-level={2}>
            {formatDay(shop, day, 'EEEE d MMMM')}
          </Text>
          <Loaded key={day} from={diary}>
            {() => (
              <TimeChoices
                choices={choices}
                picked={chosen && time.value}
                offerPctAt={(at) => offerAt(buyer, live, first.service.id, at)?.discountPct}
                onPick={time.onChange}
              />
            )}
          </Loaded>
        </Column>
      </Split>
    </Screen>
  );
}
