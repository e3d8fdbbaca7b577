import { useState } from 'react';
import type { Path } from 'react-hook-form';
import { Button } from '../ui/Button';
import { Field, type InForm } from '../ui/Field';

export function PasswordField<Values extends { password: string }>({
  form,
  label,
  onSubmit,
}: InForm<Values> & { label: string; onSubmit?(): void }) {
  const [shown, setShown] = useState(false);
  const toggle = (
    <Button
      look="quiet"
      size="small"
      iconOnly
      icon={shown ? 'eye-off-outline' : 'eye-outline'}
      label={shown ? 'Hide it' : 'Show it'}
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <Field
      form={form}
      name={'password' as Path<Values>}
      label={label}
      secureTextEntry={!shown}
      keepsScans
      autoCapitalize="none"
      autoComplete="current-password"
      onSubmitEditing={onSubmit}
      end={toggle}
    />
  );
}
