import { tzOffset } from '@date-fns/tz';
import { getAllCountries, getCountry, getCountryForTimezone } from 'countries-and-timezones';
import type { Instant } from '@/domain/calendar';
import { groupBy, sortBy } from '@/domain/lists';
import { formatsOf } from './country-formats';
import { isTimeZone } from './offsets';

export const countryOfZone = (timeZone: string): string | null => getCountryForTimezone(timeZone)?.id ?? null;
export const isCountry = (code: string) => Boolean(getCountry(code));

// These come first in their country, and stand for its other zones that keep the same time.
const MAIN_CITIES =
  'New_York Chicago Denver Los_Angeles Phoenix Anchorage Toronto Vancouver Winnipeg Edmonton Halifax Regina Sydney Brisbane Adelaide Perth Sao_Paulo Manaus Mexico_City Moscow Madrid Lisbon Berlin Buenos_Aires Santiago Jakarta Shanghai Auckland Almaty Kyiv'
    .split(' ')
    .reverse();

function zonesOf(timeZones: string[], year: number) {
  const known = sortBy(
    timeZones.filter(isTimeZone),
    (zone) => MAIN_CITIES.findIndex((city) => zone.endsWith(city)),
    'desc',
  );
  const byClock = groupBy(known, (zone) =>
    [0, 6].map((month) => tzOffset(zone, new Date(Date.UTC(year, month)))).join(),
  );
  return [...byClock.values()].map(([timeZone]) => {
    const parts = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longGeneric' }).formatToParts();
    return { timeZone, name: parts.find(({ type }) => type === 'timeZoneName')?.value ?? timeZone };
  });
}

function listRegions(year: number) {
  const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });
  const countryNames = new Intl.DisplayNames('en', { type: 'region' });
  const countries = Object.values(getAllCountries()).map(({ id, timezones }) => ({
    code: id,
    name: countryNames.of(id) ?? id,
    zones: zonesOf(timezones, year),
    formats: formatsOf({ country: id }),
  }));
  return {
    countries,
    timeZones: [
      ...new Set([
        ...Intl.supportedValuesOf('timeZone'),
        ...countries.flatMap(({ zones }) => zones.map(({ timeZone }) => timeZone)),
        'UTC',
      ]),
    ],
    currencies: Intl.supportedValuesOf('currency').map((code) => ({
      code,
      name: currencyNames.of(code) ?? code,
    })),
  };
}

let listed: ReturnType<typeof listRegions> | undefined;
export const regions = (now: Instant) => (listed ??= listRegions(Number(now.slice(0, 4))));
