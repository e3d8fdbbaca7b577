import { router } from 'expo-router';
import { useCounter } from '@/contexts/counter';
import { confirm } from '@/contexts/question';
import { isPaid, movesOf } from '@/domain/bookings';
import { dayOf } from '@/domain/calendar';
import type { BookingStatus, DiaryEntry } from '@/domain/schemas/booking';
import { formatDay, STATUS_WORDS } from '@/domain/wording';
import { useMarkBooking } from '@/hooks/useDiary';
import { goBack } from '@/hooks/useLeave';
import { useMember } from '@/hooks/useMembers';
import { useTicking } from '@/hooks/useTicking';
import { Button } from '../ui/Button';
import { ChargeButton } from './ChargeButton';

const BUTTONS = [
  { to: 'done', label: 'Done', icon: 'checkmark-circle', look: 'done', grow: 8 },
  { to: 'no_show', label: 'No-show', icon: 'close-circle-outline', look: 'warning', grow: 1 },
  { to: 'cancelled', label: 'Cancel', icon: 'ban-outline', look: 'plain', grow: 1 },
  { to: 'booked', label: 'Undo', icon: 'arrow-undo', look: 'plain', grow: 1 },
] as const;

export function OutcomeButtons({ entry }: { entry: DiaryEntry }) {
  const { shop, today } = useCounter();
  const mark = useMarkBooking();
  const member = useMember(entry.memberId).data;
  const moves = useTicking((now) => movesOf(entry, now).join());
  const { memberId, petId, serviceId } = entry;

  async function move(status: BookingStatus) {
    const day = dayOf(shop, entry.startAt);
    const early = day > today && (status === 'done' || status === 'no_show');
    if (
      early &&
      !(await confirm(
        'This booking isn’t today',
        `It is for ${formatDay(day)}.`,
        `Mark it ${STATUS_WORDS[status]} anyway`,
      ))
    )
      return;
    await mark(entry, status, member);
    if (status === 'done') goBack('/today');
  }

  return (
    <>
      {BUTTONS.map(
        ({ to, ...button }) =>
          moves.includes(to) && <Button key={to} {...button} size="huge" commits onPress={() => move(to)} />,
      )}
      {entry.status === 'done' && !isPaid(entry) ? (
        <ChargeButton booking={entry} huge />
      ) : (
        entry.status !== 'booked' &&
        member && (
          <Button
            look="soft"
            icon="calendar-outline"
            label="Book again"
            size="huge"
            grow={1}
            onPress={() => router.push({ pathname: '/booking/new', params: { memberId, petId, serviceId } })}
          />
        )
      )}
    </>
  );
}
