import { useWatch } from 'react-hook-form';
import type { Formats } from '@/domain/schemas/shop';
import { useRegions, useShop } from '@/hooks/useShop';
import type { ShopForm } from './ShopFields';

const UNTIL_KNOWN: Formats = {
  clock: 24,
  weightUnit: 'kg',
  weekStart: 'mon',
  dateOrder: 'dmy',
  numberLocale: 'en',
};

/** The formats that the shop will have once this form is saved. */
export function useDraftFormats({ control }: ShopForm['form']): Formats {
  const [country, clock, weightUnit] = useWatch({ control, name: ['country', 'clock', 'weightUnit'] });
  const saved = useShop().data?.formats;
  const usual =
    useRegions().data?.countries.find(({ code }) => code === country)?.formats ?? saved ?? UNTIL_KNOWN;
  return { ...usual, clock: clock ?? usual.clock, weightUnit: weightUnit ?? usual.weightUnit };
}
