import { useEffect, useState } from 'react';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { confirm } from '@/contexts/question';
import { isLive, isPaid, movesOf } from '@/domain/bookings';
import { dayOf } from '@/domain/calendar';
import { formatDay } from '@/domain/formats';
import { petsAtHome } from '@/domain/sales';
import type { BookingStatus, DiaryEntry } from '@/domain/schemas/booking';
import { dotted, firstName, nameTime, STATUS_WORDS } from '@/domain/wording';
import { useBookAgain } from '@/hooks/useBookAgain';
import { useClock } from '@/hooks/useClock';
import { useMarkBooking, wasChangedHere } from '@/hooks/useDiary';
import { goBack } from '@/hooks/useLeave';
import { useMember } from '@/hooks/useMembers';
import { useAskAboutWalkIn, useSettlePayment } from '@/hooks/useVisitPayment';
import { radii } from '@/theme/tokens';
import { Button } from '../ui/Button';
import { Column } from '../ui/Flow';
import { Text } from '../ui/Text';
import { ChargeButton } from './ChargeButton';

const BUTTONS = [
  { to: 'done', label: 'Done', icon: 'checkmark-circle', look: 'done', grow: 8 },
  { to: 'no_show', label: 'No-show', icon: 'close-circle-outline', look: 'warning', grow: 1 },
  { to: 'cancelled', label: 'Cancel booking', icon: 'ban-outline', look: 'plain', grow: 1 },
] as const;

/** Long enough for a finger that was already on its way. */
const SETTLE_MS = 1500;

/** Stands where Done was and cannot be pressed, so a tap meant for Done does nothing once it is too late. */
function Outcome({ entry }: { entry: DiaryEntry }) {
  const { shop, staff, today } = useCounter();
  const { colors, narrow } = useLook();
  const who = staff.find(({ id }) => id === entry.updatedBy);
  return (
    <Column
      gap={0}
      center
      role="status"
      style={{
        flex: 1,
        minWidth: narrow ? '100%' : '22%',
        padding: 12,
        borderRadius: radii.card,
        backgroundColor: colors.well,
      }}
    >
      <Text kind="heading" center>{`Marked ${STATUS_WORDS[entry.status]}`}</Text>
      <Text quiet center>
        {dotted(nameTime(shop, entry.changedAt, today), who && firstName(who.name))}
      </Text>
    </Column>
  );
}

export function OutcomeButtons({ entry }: { entry: DiaryEntry }) {
  const { shop, today } = useCounter();
  const day = dayOf(shop, entry.startAt);
  const mark = useMarkBooking();
  const settlePayment = useSettlePayment();
  const askAboutWalkIn = useAskAboutWalkIn(day);
  const member = useMember(entry.memberId).data;
  const bookAgain = useBookAgain();
  const atHome = member && petsAtHome(member).some(({ id }) => id === entry.petId);
  const canUndo = useClock((now) => movesOf(entry, now).includes('booked')) && (atHome || isLive(entry));
  const { changeId } = entry;

  const [settledId, setSettledId] = useState(changeId);
  useEffect(() => {
    const timer = setTimeout(() => setSettledId(changeId), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [changeId]);
  const stretch = useLook().narrow && { grow: 1 };
  const button = {
    ...stretch,
    size: 'huge',
    commits: true,
    disabled: settledId !== changeId && !wasChangedHere(entry),
  } as const;

  async function move(status: BookingStatus) {
    const early = day > today && (status === 'done' || status === 'no_show');
    if (
      early &&
      !(await confirm(
        'This booking isn’t today',
        `It is for ${formatDay(shop, day)}.`,
        `Mark it ${STATUS_WORDS[status]} anyway`,
      ))
    )
      return;
    if (!isLive({ status }) && isPaid(entry) && !(await settlePayment(entry))) return;
    const walkIn = isLive(entry) || isPaid(entry) ? null : await askAboutWalkIn(entry);
    if (walkIn === undefined) return;
    await mark(entry, status, member, walkIn);
    if (status === 'done') goBack('/today');
  }

  if (entry.status === 'booked')
    return BUTTONS.map(({ to, ...look }) => (
      <Button key={to} {...look} {...button} onPress={() => move(to)} />
    ));
  return (
    <>
      <Outcome entry={entry} />
      {canUndo && (
        <Button look="plain" icon="arrow-undo" label="Undo" {...button} onPress={() => move('booked')} />
      )}
      {entry.status === 'done' && !isPaid(entry) ? (
        <ChargeButton booking={entry} {...button} />
      ) : (
        atHome && (
          <Button
            look="soft"
            icon="calendar-outline"
            label="Book again"
            {...button}
            onPress={() => bookAgain(entry)}
          />
        )
      )}
    </>
  );
}
