import type { Path } from 'react-hook-form';
import { useCounter } from '@/contexts/counter';
import { currencySign } from '@/domain/formats';
import { typedNumber } from '@/domain/schemas/fields';
import { readMoney } from '@/domain/typed-number';
import { Field, type InForm } from '../ui/Field';
import type { TextBoxProps } from '../ui/TextBox';

export const typedPrice = (currency: string) => ({
  priceCents: typedNumber((text) => readMoney(text, currency)),
});

export function PriceField<Values extends { priceCents: string }>(
  props: InForm<Values> & Partial<TextBoxProps>,
) {
  return (
    <Field
      name={'priceCents' as Path<Values>}
      label={`Price (${currencySign(useCounter().shop.currency)})`}
      inputMode="decimal"
      {...props}
    />
  );
}
