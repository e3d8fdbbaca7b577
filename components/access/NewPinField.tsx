import { type Path, useController } from 'react-hook-form';
import * as z from 'zod';
import { PIN_LENGTH } from '@/domain/pin';
import { type InForm, Labelled } from '../ui/Field';
import { Column } from '../ui/Flow';
import { Keypad } from '../ui/Keypad';

export const newPin = z.string().length(PIN_LENGTH, 'Choose four digits');

export function NewPinField<Values extends { pin: string }>({
  form,
  label,
}: InForm<Values> & { label: string }) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'pin' as Path<Values> });
  return (
    <Column grow gap={8}>
      <Labelled label={label} error={fieldState.error?.message} />
      <Keypad value={value} onChange={onChange} />
    </Column>
  );
}
