import * as z from 'zod';
import { WEEKDAYS } from '../calendar';
import { LIMITS } from '../limits';
import { day, id, instant, line, named, optionalLine, optionalPhone, wholeNumber } from './fields';
import { staffInput } from './staff';

export const SHOP_TYPES = ['pet_shop', 'groomer', 'clinic', 'hotel', 'daycare'] as const;
export type ShopType = (typeof SHOP_TYPES)[number];

/** Whether this type of shop can have clinical and custody records. */
export const keepsRecords = (type: ShopType) => type === 'clinic' || type === 'hotel' || type === 'daycare';

const time = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Enter a time such as 09:00');

const ranges = z
  .array(
    z
      .object({ open: time, close: time })
      .refine(({ open, close }) => open < close, 'Closing must come after opening'),
  )
  .max(4, 'A day can have at most 4 opening times')
  .refine(
    (list) => list.every((range, index) => range.open >= (list[index - 1]?.close ?? '')),
    'Opening times must be in order and not overlap',
  );

export const hours = z.object({
  weekly: z.object({
    mon: ranges,
    tue: ranges,
    wed: ranges,
    thu: ranges,
    fri: ranges,
    sat: ranges,
    sun: ranges,
  }),
  closedDates: z.array(day).max(LIMITS.closedDates, `Keep at most ${LIMITS.closedDates} closed dates`),
});
export type Hours = z.infer<typeof hours>;

export const localFormats = z.object({
  clock: z.literal([12, 24], 'Choose 12 or 24'),
  weightUnit: z.enum(['kg', 'lb'], 'Choose kg or lb'),
  weekStart: z.enum(WEEKDAYS),
  dateOrder: z.enum(['dmy', 'mdy', 'ymd']),
  numberLocale: z.string(),
});
export type Formats = z.infer<typeof localFormats>;

export const shopFields = z.object({
  name: line('Enter the shop’s name'),
  type: z.enum(SHOP_TYPES, 'Choose the type of shop'),
  phone: optionalPhone,
  address: optionalLine(LIMITS.addressLength),
  hours,
  slotMinutes: wholeNumber(5, 240),
  petsAtOnce: wholeNumber(1, LIMITS.atOnce).nullable().describe('Across all services. Null is no limit'),
  memberDiscountPct: wholeNumber(0, 50),
  country: z
    .string('Choose a country')
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, 'Use a two-letter code such as GB')
    .nullable(),
  timeZone: line('Choose a time zone'),
  currency: z
    .string('Choose a currency')
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Use a three-letter code such as EUR'),
  clock: localFormats.shape.clock.nullable().describe('Null follows the country'),
  weightUnit: localFormats.shape.weightUnit.nullable().describe('Null follows the country'),
  clinicalEnabled: z.boolean(),
  custodyEnabled: z.boolean(),
  bathIntervalDays: wholeNumber(1, 365),
});

export const shopInput = shopFields
  .partial({
    phone: true,
    address: true,
    country: true,
    clock: true,
    weightUnit: true,
    petsAtOnce: true,
    clinicalEnabled: true,
    custodyEnabled: true,
    bathIntervalDays: true,
  })
  .extend({
    ...named,
    owner: staffInput.pick({ name: true, pinHash: true }),
    logo: z.string('Give the picture in base64').nullish(),
  });

export const shopChanges = shopFields
  .extend({
    servicesAtOnce: wholeNumber(1, LIMITS.atOnce).describe('Sets atOnce for every service'),
    hours: hours
      .extend({
        weekly: hours.shape.weekly.partial(),
        close: hours.shape.closedDates.describe('Dates to add to the closed ones'),
        reopen: hours.shape.closedDates.describe('Dates to take from them'),
      })
      .partial(),
  })
  .partial();
export type ShopChanges = z.infer<typeof shopChanges>;

export const shop = shopFields.extend({
  id,
  logoUrl: z.string().nullable(),
  joinToken: z.string(),
  joinUrl: z.string(),
  publicUrl: z.string().describe('Where tags and shared links point'),
  hasSales: z.boolean().describe('Once true, the currency is fixed'),
  formats: localFormats.describe('How its times, dates, money and weights are written'),
  offsets: z.array(z.object({ from: instant, minutes: z.number() })),
});
export type Shop = z.infer<typeof shop>;

/** What members and the public see of a shop. */
export const shopFront = shop.omit({
  joinToken: true,
  joinUrl: true,
  publicUrl: true,
  hasSales: true,
  bathIntervalDays: true,
});
export type ShopFront = z.infer<typeof shopFront>;

/** Ends the address of a logo that needs a dark ground. */
export const PALE_LOGO = '?pale';
