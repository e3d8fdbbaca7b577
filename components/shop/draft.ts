import countryToCurrency, { type Countries } from 'country-to-currency';
import { getCalendars, getLocales } from 'expo-localization';
import * as z from 'zod';
import { USUAL_HOURS } from '@/domain/hours';
import { keepsRecords, shopFields } from '@/domain/schemas/shop';

/** The shop as Setup and Settings edit it. `logoUrl` is a data address while a new logo waits to be saved. */
export const shopDraft = shopFields.extend({ logoUrl: z.string().nullable() });
export type ShopDraft = z.infer<typeof shopDraft>;

export const NEW_LOGO = 'data:image/png;base64,';

export const firstDraft = (): ShopDraft => ({
  name: '',
  type: 'groomer',
  phone: '',
  address: '',
  logoUrl: null,
  hours: {
    weekly: {
      mon: USUAL_HOURS,
      tue: USUAL_HOURS,
      wed: USUAL_HOURS,
      thu: USUAL_HOURS,
      fri: USUAL_HOURS,
      sat: USUAL_HOURS,
      sun: [],
    },
    closedDates: [],
  },
  slotMinutes: 30,
  petsAtOnce: 1,
  memberDiscountPct: 10,
  country: getLocales()[0].regionCode?.match(/^[A-Z]{2}$/)?.[0] ?? null,
  timeZone: getCalendars()[0].timeZone ?? 'UTC',
  currency: getLocales()[0].currencyCode ?? currencyOfRegion(getLocales()[0].regionCode),
  clock: null,
  weightUnit: null,
  clinicalEnabled: true,
  custodyEnabled: true,
  bathIntervalDays: 30,
});

/** A browser tells its region but not its currency. */
export const currencyOfRegion = (region: string | null) => countryToCurrency[region as Countries] ?? 'EUR';

/** Records that were ticked for a clinic don't follow a change of mind to a groomer. */
export const withoutStrayRecords = (draft: ShopDraft): ShopDraft =>
  keepsRecords(draft.type) ? draft : { ...draft, clinicalEnabled: false, custodyEnabled: false };

export const logoImage = (logoUrl: string | null) => logoUrl?.slice(NEW_LOGO.length) ?? null;
