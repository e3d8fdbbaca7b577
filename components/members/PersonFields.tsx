import type { FieldValues, Path, PathValue } from 'react-hook-form';
import type { Formats } from '@/domain/schemas/shop';
import { SPECIES_WORDS } from '@/domain/wording';
import { Chips, optionsOf } from '../ui/Chips';
import { Choice, Field, type InForm } from '../ui/Field';
import { Fill, Row } from '../ui/Flow';
import { TextBox } from '../ui/TextBox';

// The fields for a member and a pet, at the counter and on the member's phone.

/** `own` is for people typing their own details, which their phone may fill in. */
export const ContactFields = <Values extends FieldValues>({
  form,
  own,
}: InForm<Values> & { own?: boolean }) => (
  <>
    <Field
      form={form}
      name={'name' as Path<Values>}
      label={own ? 'Your name' : 'Name'}
      autoCapitalize="words"
      autoComplete={own ? 'name' : 'off'}
    />
    <Field
      form={form}
      name={'phone' as Path<Values>}
      label={own ? 'Phone' : 'Phone (optional)'}
      inputMode="tel"
      autoComplete={own ? 'tel' : 'off'}
    />
    <Field
      form={form}
      name={'email' as Path<Values>}
      label="Email (optional)"
      inputMode="email"
      autoCapitalize="none"
      autoComplete={own ? 'email' : 'off'}
    />
  </>
);

const DATE_PARTS = {
  dmy: ['Day', 'Month', 'Year'],
  mdy: ['Month', 'Day', 'Year'],
  ymd: ['Year', 'Month', 'Day'],
} as const;

function DateBoxes({
  order,
  value,
  onChange,
}: {
  order: Formats['dateOrder'];
  value: string;
  onChange(value: string): void;
}) {
  const [Year = '', Month = '', Day = ''] = value.split('-');
  const parts = { Year, Month, Day };
  return (
    <Row gap={8}>
      {DATE_PARTS[order].map((part) => (
        <Fill key={part} style={{ flex: part === 'Day' ? 4 : 5 }}>
          <TextBox
            label={part}
            placeholder={part}
            inputMode="numeric"
            value={parts[part]}
            onChangeText={(text) =>
              onChange(Object.values({ ...parts, [part]: text.replace(/-/g, '') }).join('-'))
            }
          />
        </Fill>
      ))}
    </Row>
  );
}

/** `at` is where the pet sits in the form, such as "pets.0.". With no `dateOrder` it leaves out what is optional. */
export function PetFields<Values extends FieldValues>({
  form,
  at = '',
  dateOrder,
  optional,
}: InForm<Values> & { at?: string; optional?: boolean; dateOrder?: Formats['dateOrder'] }) {
  type Value = PathValue<Values, Path<Values>>;
  const path = (name: string) => (at + name) as Path<Values>;
  return (
    <>
      <Field
        form={form}
        name={path('name')}
        label={optional ? 'Pet’s name (optional)' : 'Pet’s name'}
        autoCapitalize="words"
        autoComplete="off"
      />
      <Choice form={form} name={path('species')}>
        {({ value, onChange }) => (
          <Chips<string>
            fill
            options={optionsOf(SPECIES_WORDS)}
            value={value}
            onChange={(species) => onChange(species as Value)}
          />
        )}
      </Choice>
      {dateOrder && (
        <>
          <Field form={form} name={path('breed')} label="Breed (optional)" autoCapitalize="words" />
          <Choice
            form={form}
            name={path('birthDate')}
            label={`Born: ${DATE_PARTS[dateOrder].join(', ').toLowerCase()} (optional)`}
          >
            {({ value, onChange }) => (
              <DateBoxes order={dateOrder} value={value} onChange={(date) => onChange(date as Value)} />
            )}
          </Choice>
        </>
      )}
    </>
  );
}
