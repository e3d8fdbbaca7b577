import { useWatch } from 'react-hook-form';
import { LIMITS } from '@/domain/limits';
import { nameDuration } from '@/domain/wording';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { Choice } from '../ui/Field';
import { Column, Split } from '../ui/Flow';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';
import type { ShopForm } from './ShopFields';

export function DiaryFields({ form }: ShopForm) {
  const slot = useWatch({ control: form.control, name: 'slotMinutes' });
  return (
    <Split>
      <Card grow center>
        <Choice form={form} name="petsAtOnce">
          {({ value, onChange }) => (
            <Column center gap={24}>
              <Text kind="heading" center>
                How many pets can you work on at once?
              </Text>
              <Stepper
                label="Pets at once"
                value={value ?? 0}
                onChange={onChange}
                min={1}
                max={LIMITS.atOnce}
                show={(count) => String(count || '–')}
              />
              <Chips
                fill
                value={value}
                onChange={onChange}
                options={[
                  ...[1, 2, 3].map((count) => ({ value: count, label: String(count) })),
                  { value: null, label: 'No limit' },
                ]}
              />
              <Text quiet center>
                Members can never book more. Staff can, after one question.
              </Text>
            </Column>
          )}
        </Choice>
      </Card>
      <Card grow style={{ justifyContent: 'center' }}>
        <Choice form={form} name="slotMinutes" label="Slot length">
          {(field) => (
            <Chips
              {...field}
              fill={3}
              options={[10, 15, 20, 30, 45, 60].map((value) => ({ value, label: `${value} min` }))}
            />
          )}
        </Choice>
        <Text quiet>A booking can start every {nameDuration(slot)}, counting from opening time.</Text>
      </Card>
    </Split>
  );
}
