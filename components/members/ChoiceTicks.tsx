import { useLook } from '@/contexts/look';
import type { Choices } from '@/domain/schemas/member';
import { Grid } from '../ui/Flow';
import { Tick } from '../ui/Tick';

/** What a member hears of. Each tap is saved at once. */
export const ChoiceTicks = ({
  value,
  onChange,
}: {
  value: Choices;
  onChange(changes: Partial<Choices>): Promise<unknown>;
}) => (
  <Grid columns={useLook().narrow ? 1 : 2} gap={12}>
    <Tick
      label="Reminders"
      value={value.wantsReminders}
      onChange={(wantsReminders) => onChange({ wantsReminders })}
    />
    <Tick label="Offers" value={value.wantsOffers} onChange={(wantsOffers) => onChange({ wantsOffers })} />
  </Grid>
);
