import type { FastifyInstance } from 'fastify';
import { offersApi } from '@/domain/endpoints/offers';
import { describeFault } from '../http/errors';
import { sendOfferPushes } from '../offers/send-pushes';
import type { ServerDeps } from '../server-deps';
import { sendDueReminders } from './send-due';

const RUN_EVERY_MS = 60_000;

/** Sends notifications at the start, every minute, and as soon as an offer is published. Closing waits for one batch at most. */
export function schedulePushes(app: FastifyInstance, deps: ServerDeps) {
  const stop = new AbortController();
  const runs = new Map<unknown, Promise<unknown>>();
  const again = new Set<unknown>();

  function start(send: typeof sendDueReminders) {
    if (runs.has(send)) return void again.add(send);
    if (stop.signal.aborted) return;
    runs.set(
      send,
      send(deps, app.log, stop.signal)
        .catch((error) => app.log.error(describeFault(error), 'Sending notifications failed'))
        .then(() => runs.delete(send) && again.delete(send) && start(send)),
    );
  }
  const startBoth = () => [sendOfferPushes, sendDueReminders].forEach(start);

  let timer: ReturnType<typeof setInterval> | undefined;
  app.addHook('onListen', async () => {
    startBoth();
    timer = setInterval(startBoth, RUN_EVERY_MS);
  });
  app.addHook('onResponse', async ({ method, routeOptions }) => {
    if (method === 'POST' && routeOptions.url === `/api${offersApi.create.path}`) start(sendOfferPushes);
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    stop.abort();
    await Promise.all(runs.values());
  });
}
