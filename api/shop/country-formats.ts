import { WEEKDAYS } from '@/domain/calendar';
import type { Formats, Shop } from '@/domain/schemas/shop';

const WEIGH_IN_POUNDS = ['US', 'PR', 'GU', 'VI', 'AS', 'MP', 'LR', 'MM'];
/** Their own way to write money would turn an English sentence around. */
const RIGHT_TO_LEFT = ['Arab', 'Hebr', 'Thaa'];

function lookUp(region: string): Formats {
  const { language, script = '' } = new Intl.Locale('und', { region }).maximize();
  const locale = new Intl.Locale(language, { region }) as Intl.Locale & {
    weekInfo?: { firstDay: number };
    getWeekInfo?(): { firstDay: number };
  };
  const first = new Intl.DateTimeFormat([locale.baseName, 'en-GB']).formatToParts()[0]?.type;
  return {
    clock: new Intl.DateTimeFormat([locale.baseName, 'en-GB'], { hour: 'numeric' }).resolvedOptions().hour12
      ? 12
      : 24,
    weightUnit: WEIGH_IN_POUNDS.includes(region) ? 'lb' : 'kg',
    // Node 20 has the property, and later ones the method.
    weekStart: WEEKDAYS[((locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? 1) - 1] ?? 'mon',
    dateOrder: first === 'month' ? 'mdy' : first === 'year' ? 'ymd' : 'dmy',
    numberLocale: `${RIGHT_TO_LEFT.includes(script) ? 'en' : language}-${region}-u-nu-latn`,
  };
}

const known = new Map<string, Formats>();

/** Devices differ in what they know of countries, so the server decides for all of them. */
export function formatsOf({
  country,
  clock,
  weightUnit,
}: Partial<Pick<Shop, 'country' | 'clock' | 'weightUnit'>>): Formats {
  const region = country ?? 'GB';
  const usual = known.get(region) ?? lookUp(region);
  known.set(region, usual);
  return { ...usual, clock: clock ?? usual.clock, weightUnit: weightUnit ?? usual.weightUnit };
}
