import { minutesInDay } from 'date-fns/constants';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { showDiary, useShownDay } from '@/components/diary/DayArrows';
import { useAffectedReview } from '@/components/diary/useAffectedReview';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Split } from '@/components/ui/Flow';
import { TimeStepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useCounter } from '@/contexts/counter';
import { instantAt } from '@/domain/calendar';
import { formatMinutes } from '@/domain/formats';
import { blockInput } from '@/domain/schemas/booking';
import { nameDay } from '@/domain/wording';
import { useAppForm } from '@/hooks/useAppForm';
import { useLeave } from '@/hooks/useLeave';
import { useDiaryWrites } from '@/hooks/useWrites';

const LABELS = ['Lunch', 'Break', 'Training'].map((value) => ({ value, label: value }));
const STEP = 15;
/** The times are minutes past midnight. */
const schema = z.object({ label: blockInput.shape.label, from: z.number(), until: z.number() });

export default function BlockTime() {
  const { shop, today } = useCounter();
  const day = useShownDay();
  const writes = useDiaryWrites();
  const leave = useLeave();
  const form = useAppForm({
    name: 'block',
    subject: day,
    schema,
    initial: { label: 'Lunch', from: 13 * 60, until: 14 * 60 },
  });
  const [label, from, until] = useWatch({ control: form.control, name: ['label', 'from', 'until'] });
  const span = { from: instantAt(shop, day, from), until: instantAt(shop, day, until) };
  const { review, reviewThenSave } = useAffectedReview(
    form.submit(
      ({ id, values }) => writes.block({ id, label: values.label, ...span }),
      () => leave(() => showDiary(day, today)),
    ),
    form.screen.problem,
  );
  const set = (field: 'label' | 'from' | 'until') => (value: string | number) =>
    form.setValue(field, value, { shouldDirty: true });

  return (
    review ?? (
      <Screen
        title={`Block time · ${nameDay(shop, day, today)}`}
        {...form.screen}
        footer={
          <Button
            label={`Block ${formatMinutes(shop, from)} to ${formatMinutes(shop, until)}`}
            grow={1}
            commits
            onPress={() => reviewThenSave({ block: span })}
          />
        }
      >
        <Split>
          <Card grow style={{ justifyContent: 'center' }}>
            <Field form={form} name="label" label="What for?" />
            <Chips fill options={LABELS} value={label} onChange={set('label')} />
            <Text quiet>Members cannot book this time, and offers leave it out.</Text>
          </Card>
          <Card grow style={{ justifyContent: 'center', gap: 32 }}>
            <TimeStepper
              formats={shop.formats}
              label="From"
              value={from}
              min={0}
              max={minutesInDay - STEP}
              onChange={(start) => {
                set('from')(start);
                set('until')(Math.min(minutesInDay, start + until - from));
              }}
            />
            <TimeStepper
              formats={shop.formats}
              label="Until"
              value={until}
              min={from + STEP}
              max={minutesInDay}
              onChange={set('until')}
            />
          </Card>
        </Split>
      </Screen>
    )
  );
}
