import AsyncLock from 'async-lock';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { LIMITS } from '@/domain/limits';
import { Refusal } from '@/domain/refusal';

export const tooManyTries = () =>
  new Refusal(429, 'too_many_tries', 'Too many tries. Wait a minute and try again.');

function perMinute(points: number) {
  const counts = new RateLimiterMemory({ points, duration: 60 });
  return {
    count: (key: string) => counts.consume(key).catch(() => Promise.reject(tooManyTries())),
    forget: (key: string) => counts.delete(key),
  };
}

/** The limits that go by more than the caller's address. */
export const createLimits = () => ({
  signIns: perMinute(LIMITS.signInsPerMinute),
  /** Checking a password takes one of Node's four worker threads, so one address's tries wait for each other. */
  passwordChecks: new AsyncLock({ maxPending: 100 }),
  memberWrites: perMinute(LIMITS.memberWritesPerMinute),
});

declare module 'fastify' {
  interface FastifyInstance {
    limits: ReturnType<typeof createLimits>;
  }
}
