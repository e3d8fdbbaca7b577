import type { PropsWithChildren, ReactElement } from 'react';
import { type Control, type FieldValues, type Path, type PathValue, useController } from 'react-hook-form';
import { useLook } from '@/contexts/look';
import { Column, Row } from './Flow';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextBox, type TextBoxProps } from './TextBox';

/** A control with its label above and its error below. */
export function Labelled({ label, error, children }: PropsWithChildren<{ label?: string; error?: string }>) {
  const { ink } = useLook().colors.red;
  return (
    <Column gap={8}>
      {label && <Text kind="label">{label}</Text>}
      {children}
      {error && (
        <Row gap={8} role="alert">
          <Icon name="alert-circle" color={ink} />
          <Text kind="label" color={ink}>
            {error}
          </Text>
        </Row>
      )}
    </Column>
  );
}

export interface InForm<Values extends FieldValues> {
  form: { control: Control<Values, unknown, FieldValues> };
}

/** A form's text field. */
export function Field<Values extends FieldValues>({
  form,
  name,
  ...rest
}: InForm<Values> & TextBoxProps & { name: Path<Values> }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <Labelled label={rest.label} error={error?.message}>
      <TextBox ref={ref} value={value} onChangeText={onChange} wrong={Boolean(error)} {...rest} />
    </Labelled>
  );
}

interface ChoiceProps<Values extends FieldValues, Name extends Path<Values>> extends InForm<Values> {
  name: Name;
  label?: string;
  children(field: {
    value: PathValue<Values, Name>;
    onChange(value: PathValue<Values, Name>): void;
  }): ReactElement;
}

/** Ties any other control to a form. */
export function Choice<Values extends FieldValues, Name extends Path<Values>>({
  form,
  name,
  label,
  children,
}: ChoiceProps<Values, Name>) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <Labelled label={label} error={error?.message}>
      {children({ value, onChange })}
    </Labelled>
  );
}
