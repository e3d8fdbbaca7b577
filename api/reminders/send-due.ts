import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import { plusDays, plusMinutes } from '@/domain/calendar';
import { reminderSentence } from '@/domain/wording';
import { describeFault } from '../http/errors';
import type { ServerDeps } from '../server-deps';
import { deliver, PUSH_BATCH } from './deliver';

const RUN_EVERY_MS = 60_000;
/** How long a reminder waits for a run that died while sending it. */
const CLAIM_MINUTES = 15;

/** Sends every reminder that is due. Any number of runs may overlap, on any number of instances. */
export async function sendDueReminders({ store, clock, push }: ServerDeps, log: FastifyBaseLogger) {
  if (!push) return;
  const passed = { notAfter: clock() };
  // A booking that nobody has marked gets a day's grace, or the push could arrive while the dog is in the bath.
  const due = {
    sentAt: null,
    dueAt: passed,
    heldUntil: { notAfter: plusDays(clock(), -1) },
    claimedUntil: passed,
  };

  for (let after: string | undefined = '00000000-0000-0000-0000-000000000000'; after;) {
    const batch = await store.remindersToPush(
      { ...due, id: { gt: after } },
      { orderBy: ['id'], limit: PUSH_BATCH },
    );
    await Promise.all(
      batch.map(async ({ id, sourceId, kind, itemName, pushToken, shopName, petName }) => {
        const claimedUntil = plusMinutes(clock(), CLAIM_MINUTES);
        if (!pushToken || !(await store.reminders.update({ ...due, id }, { claimedUntil }))) return;
        const body = `${reminderSentence(kind, petName)}${itemName ? `: ${itemName}` : ''}.`;
        const sent = await deliver(push, log, pushToken, { title: shopName, body });
        await store.reminders.update({ id, sourceId }, { claimedUntil: null, sentAt: sent ? clock() : null });
      }),
    );
    after = batch[PUSH_BATCH - 1]?.id;
  }
}

export function scheduleReminders(app: FastifyInstance, deps: ServerDeps) {
  const run = () =>
    sendDueReminders(deps, app.log).catch((error) =>
      app.log.error(describeFault(error), 'The reminder run failed'),
    );
  let timer: ReturnType<typeof setInterval> | undefined;
  let latest: Promise<void> | undefined;
  app.addHook('onListen', async () => {
    latest = run();
    timer = setInterval(() => (latest = run()), RUN_EVERY_MS);
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await latest;
  });
}
