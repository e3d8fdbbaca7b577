import { expect } from 'vitest';
import { seedDemo } from '@/dev/demo/seed';
import { dayOf } from '@/domain/calendar';
import { diaryApi } from '@/domain/endpoints/diary';
import { test } from '../support/api-test';

test.for([
  ['2027-01-10T23:55:00.000Z', 'Europe/London', 'groomer'],
  ['2027-03-28T06:00:00.000Z', 'Europe/London', 'clinic'],
  ['2027-11-02T18:59:00.000Z', 'Europe/London', 'groomer'],
  ['2027-06-01T01:16:00.000Z', 'Asia/Kathmandu', 'groomer'],
  ['2027-06-01T00:01:00.000Z', 'UTC', 'clinic'],
])('at %s in %s, the %s demo has a diary around now', async ([now, zone, type], { world }) => {
  world.setTime(now);
  const { token } = await world.newAccount();
  const { shop } = await seedDemo(world.deps, token, type, zone);
  const { items } = await world.stranger(diaryApi.day, { token, query: { date: dayOf(shop, now) } });
  expect([items.filter(({ startAt }) => startAt < now).length, items.length]).toEqual([3, 8]);
});
