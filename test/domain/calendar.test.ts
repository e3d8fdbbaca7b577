import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { offsetsOf } from '@/api/shop/offsets';
import { everyDay } from '@/dev/client';
import { dayOf, dayRange, instantAt, minutesBetween, timeOf } from '@/domain/calendar';
import { slotsOn } from '@/domain/capacity';
import { reshaped } from '@/domain/hours';
import { startsOn } from '@/domain/slots';
import { describePet, nameDay } from '@/domain/wording';

const zoned = (zone) => ({ offsets: offsetsOf(zone, '2027-01-01T00:00:00.000Z') });

test('the offset table agrees with the named zone', () => {
  const zones = fc.constantFrom(
    'Europe/London',
    'Australia/Melbourne',
    'Asia/Kolkata',
    'America/Santiago',
    'America/New_York',
    'Pacific/Chatham',
    'Australia/Adelaide',
    'America/St_Johns',
    'Africa/Casablanca',
  );
  fc.assert(
    fc.property(
      zones,
      fc.date({ min: new Date('2025-01-01'), max: new Date('2030-01-01'), noInvalidDate: true }),
      (timeZone, date) => {
        const [shop, at] = [zoned(timeZone), date.toISOString()];
        expect(`${dayOf(shop, at)} ${timeOf(shop, at)}`).toBe(
          date.toLocaleString('sv', { timeZone }).slice(0, 16),
        );
        const { gte, lt } = dayRange(shop, dayOf(shop, at));
        expect(gte <= at && at < lt).toBe(true);
      },
    ),
    { seed: 3, numRuns: 3000 },
  );
});

test('the days on which clocks change are 23 and 25 hours long, and still open at nine', () => {
  const london = zoned('Europe/London');
  const hours = ({ gte, lt }) => minutesBetween(gte, lt) / 60;
  expect(['2027-03-28', '2027-10-31'].map((day) => hours(dayRange(london, day)))).toEqual([23, 25]);
  expect(instantAt(london, '2027-03-28', 540)).toBe('2027-03-28T08:00:00.000Z');
  expect(instantAt(london, '2027-10-31', 540)).toBe('2027-10-31T09:00:00.000Z');
});

test('slots keep out of the lunch break and closed dates', () => {
  const hours = { ...everyDay('09:00', '17:00'), closedDates: ['2027-01-13'] };
  hours.weekly.tue = [
    { open: '11:00', close: '12:30' },
    { open: '13:15', close: '14:15' },
  ];
  const shop = { ...zoned('UTC'), hours, slotMinutes: 30 };
  expect(startsOn(shop, '2027-01-12', 60).map((at) => timeOf(shop, at))).toEqual(['11:00', '11:30', '13:15']);
  expect(startsOn(shop, '2027-01-13', 60)).toEqual([]);
});

test('only a live booking of the same service takes or overlaps a slot', () => {
  const shop = { ...zoned('UTC'), hours: everyDay('09:00', '12:00'), slotMinutes: 30 };
  const held = (serviceId, time, status) => ({
    serviceId,
    status,
    startAt: `2027-01-12T${time}:00.000Z`,
    durationMin: 60,
  });
  const bookings = [
    held('bath', '10:00', 'done'),
    held('bath', '09:00', 'cancelled'),
    held('groom', '11:00', 'booked'),
  ];
  expect(
    slotsOn(
      shop,
      '2027-01-12',
      { service: { id: 'bath', durationMin: 60, atOnce: 1 } },
      { bookings, blocks: [] },
    ).map(({ state }) => state),
  ).toEqual(['free', 'full', 'taken', 'full', 'free']);
});

test('days and pets are put in plain words', () => {
  expect(
    ['2027-01-09', '2027-01-10', '2027-01-16', '2026-03-01'].map((day) =>
      nameDay({ formats: { dateOrder: 'dmy' } }, day, '2027-01-09'),
    ),
  ).toEqual(['Today', 'Tomorrow', 'Sat 16 Jan', '1 Mar 2026']);
  expect(describePet({ species: 'dog', breed: 'Beagle', birthDate: '2022-06-01' }, '2027-01-09')).toBe(
    'Beagle · 4 years',
  );
  expect(describePet({ species: 'cat', breed: null, birthDate: '2026-12-01' }, '2027-01-09')).toBe(
    'Cat · 1 month',
  );
});

test('a break leaves a short day as short as it was', () => {
  expect(reshaped([{ open: '09:00', close: '12:30' }], 2)).toEqual([
    { open: '09:00', close: '10:45' },
    { open: '11:00', close: '12:30' },
  ]);
});
