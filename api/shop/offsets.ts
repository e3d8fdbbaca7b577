import { tzOffset, tzScan } from '@date-fns/tz';
import type { Instant } from '@/domain/calendar';
import type { Shop } from '@/domain/schemas/shop';

const YEARS_BACK = 10;
const YEARS_AHEAD = 4;

const known = new Map<string, Shop['offsets']>();

/** A zone's UTC offsets and the times they change, for the years around now. */
export function offsetsOf(timeZone: string, now: Instant): Shop['offsets'] {
  const year = Number(now.slice(0, 4));
  const key = `${timeZone} ${year}`;
  let offsets = known.get(key);
  if (!offsets) {
    const start = new Date(Date.UTC(year - YEARS_BACK, 0));
    const changes = tzScan(timeZone, { start, end: new Date(Date.UTC(year + YEARS_AHEAD, 0)) });
    offsets = [{ date: start, offset: tzOffset(timeZone, start) }, ...changes].map(({ date, offset }) => ({
      from: date.toISOString(),
      minutes: offset,
    }));
    known.set(key, offsets);
  }
  return offsets;
}

export function isTimeZone(name: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}
