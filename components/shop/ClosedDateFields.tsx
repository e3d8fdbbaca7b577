import { useController } from 'react-hook-form';
import { useCounter } from '@/contexts/counter';
import type { Day } from '@/domain/calendar';
import { formatDay } from '@/domain/formats';
import { Button } from '../ui/Button';
import { Column, Split } from '../ui/Flow';
import { ListRow } from '../ui/ListRow';
import { MonthGrid } from '../ui/MonthGrid';
import { EmptyNotice } from '../ui/States';
import type { ShopForm } from './ShopFields';

export function ClosedDateFields({ form }: ShopForm) {
  const { shop, today } = useCounter();
  const { value: hours, onChange } = useController({ control: form.control, name: 'hours' }).field;
  const dates = hours.closedDates.filter((day) => day >= today);
  const toggle = (day: Day) =>
    onChange({
      ...hours,
      closedDates: dates.includes(day) ? dates.filter((each) => each !== day) : [...dates, day].sort(),
    });
  return (
    <Split>
      <MonthGrid shop={shop} today={today} chosen={dates} allows={() => true} onPick={toggle} />
      {dates.length === 0 ? (
        <EmptyNotice
          icon="sunny-outline"
          tone="gold"
          title="No closed dates"
          body="Tap a holiday on the calendar, and nobody can book that day."
        />
      ) : (
        <Column gap={12}>
          {dates.map((day) => (
            <ListRow key={day} title={formatDay(shop, day, 'EEE d MMM yyyy')}>
              <Button look="plain" label="Reopen" onPress={() => toggle(day)} />
            </ListRow>
          ))}
        </Column>
      )}
    </Split>
  );
}
