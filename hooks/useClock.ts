import { useSyncExternalStore } from 'react';
import type { Instant } from '@/domain/calendar';
import { now } from '@/services/connection';

function everyHalfSecond(tick: () => void) {
  const timer = setInterval(tick, 500);
  return () => clearInterval(timer);
}

/** A plain value that depends on the time. The screen redraws only when the value changes. */
export const useClock = <Value extends string | number | boolean>(read: (now: Instant) => Value) =>
  useSyncExternalStore(everyHalfSecond, () => read(now()));

/** The present minute, one second in, so that a slot which starts in it counts as begun. */
export const useMinute = (): Instant => useClock((at) => `${at.slice(0, 17)}01.000Z`);
