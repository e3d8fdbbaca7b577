import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { ask } from '@/contexts/question';
import type { Instant } from '@/domain/calendar';
import { partySlotsOn } from '@/domain/capacity';
import { formatTime } from '@/domain/formats';
import { Chip } from '../ui/Chips';
import { Grid } from '../ui/Flow';
import { EmptyNotice } from '../ui/States';

export type PartySlots = ReturnType<typeof partySlotsOn>[number];

const OBSTACLES = { taken: 'Full', full: 'Full', blocked: 'Blocked', 'pet busy': 'Booked' };

interface Props {
  choices: PartySlots[];
  picked?: Instant;
  offerPctAt(time: Instant): number | undefined;
  onPick(time: Instant): void;
}

/** A day's times, each with how full it is. */
export function TimeChoices({ choices, picked, offerPctAt, onPick }: Props) {
  const { shop } = useCounter();
  const { narrow, wide } = useLook();
  if (choices.length === 0)
    return <EmptyNotice icon="time-outline" title="No times that day" body="Try another day." />;
  return (
    <Grid
      role="radiogroup"
      gap={8}
      columns={(narrow ? 3 : wide ? 4 : 6) - (shop.formats.clock === 12 ? 1 : 0)}
    >
      {choices.map((slots) => {
        const [{ startAt, used, limit }] = slots;
        const [obstacle] = slots.flatMap(({ state }) => (state === 'free' ? [] : [OBSTACLES[state]]));
        const offerPct = !obstacle && offerPctAt(startAt);
        return (
          <Chip
            key={startAt}
            tight
            label={formatTime(shop, startAt)}
            note={obstacle ?? `${used} of ${limit}${offerPct ? `\n${offerPct}% off` : ''}`}
            noteTone={obstacle ? 'gold' : offerPct ? 'violet' : 'grey'}
            chosen={startAt === picked}
            disabled={slots.some(({ state }) => state === 'taken')}
            onPress={() => onPick(startAt)}
          />
        );
      })}
    </Grid>
  );
}

/** The one question before staff book over a limit. */
export async function confirmOverlap(slots: PartySlots) {
  const reasons = {
    full: 'That time is already full.',
    blocked: 'That time is blocked.',
    'pet busy': 'This pet has another booking then.',
  };
  const body = [
    ...new Set(slots.flatMap(({ state }) => (state === 'free' || state === 'taken' ? [] : [reasons[state]]))),
  ].join(' ');
  return (
    !body ||
    Boolean(
      await ask({ title: 'Fit it in anyway?', body, answers: [{ label: 'Yes, fit it in', value: true }] }),
    )
  );
}
