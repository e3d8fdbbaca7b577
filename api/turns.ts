import type AsyncLock from 'async-lock';
import { Refusal } from '@/domain/refusal';

export const busy = () => new Refusal(503, 'busy', 'The server is busy. Please try again in a moment.');

/** Runs `work` once those ahead under the same key are done. A line that is too long or too slow is a 503. */
export function inTurn<Result>(line: AsyncLock, key: string, work: () => Promise<Result>): Promise<Result> {
  let started = false;
  return line
    .acquire(key, () => {
      started = true;
      return work();
    })
    .catch((error: unknown) => Promise.reject(started ? error : busy()));
}
