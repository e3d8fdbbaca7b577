import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { type Instant, plusMinutes } from '@/domain/calendar';
import type { PushSender } from './push-sender';

/** How many messages are with the sender at one time. */
export const PUSH_BATCH = 100;

const PATIENCE_MS = 20_000;

/** How long a message waits for a run that died while sending it. */
export const claimEnd = (now: Instant) => plusMinutes(now, 2);

/** The first retry is at the next run, and each wait after that is about twice the last. */
export const afterFailure = (failures: number, now: Instant) => ({
  failures: failures + 1,
  claimedUntil: plusMinutes(now, 2 ** failures - 1),
});

/** Sends one message and says whether it went. A failure is logged, without the token, and stops nothing else. */
export async function deliver(
  push: PushSender,
  log: FastifyBaseLogger,
  pushToken: string,
  message: { title: string; body: string },
) {
  try {
    const tooSlow = sleep(PATIENCE_MS, new Error('The sender did not answer'), { ref: false });
    await Promise.race([
      push.send(pushToken, message.title, message.body),
      tooSlow.then((error) => Promise.reject(error)),
    ]);
    return true;
  } catch (error) {
    log.warn({ fault: String(error).replaceAll(pushToken, '[push token]') }, 'A push was not sent');
    return false;
  }
}
