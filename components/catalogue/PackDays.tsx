import { LIMITS } from '@/domain/limits';
import { plural } from '@/domain/wording';
import { Chips } from '../ui/Chips';
import { Column, Row } from '../ui/Flow';
import { Stepper } from '../ui/Stepper';

const USUAL = [7, 14, 30, 60, 90].map((value) => ({ value, label: String(value) }));

export const PackDays = (field: { value: number; onChange(days: number): void }) => (
  <Column>
    <Row center>
      <Stepper
        {...field}
        label="Pack days"
        min={1}
        max={LIMITS.packDays}
        width={150}
        show={(days) => plural(days, 'day')}
      />
    </Row>
    <Chips {...field} fill options={USUAL} />
  </Column>
);
