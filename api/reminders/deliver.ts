import type { FastifyBaseLogger } from 'fastify';
import type { PushSender } from './push-sender';

/** How many messages are with the sender at one time. */
export const PUSH_BATCH = 100;

/** Sends one message and says whether it went. A failure is logged, without the token, and stops nothing else. */
export async function deliver(
  push: PushSender,
  log: FastifyBaseLogger,
  pushToken: string,
  message: { title: string; body: string },
) {
  try {
    await push.send(pushToken, message.title, message.body);
    return true;
  } catch (error) {
    log.warn({ fault: String(error).replaceAll(pushToken, '[push token]') }, 'A push was not sent');
    return false;
  }
}
