import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import { plusDays, plusMinutes } from '@/domain/calendar';
import { indexById } from '@/domain/lists';
import { reminderSentence } from '@/domain/wording';
import { describeFault } from '../http/errors';
import type { ServerDeps } from '../server-deps';
import { found } from '../shop-context';
import type { Rows } from '../store';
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

  const send = async ({ id, shopId, petId, kind, itemName }: Rows['reminders'], pushToken: string) => {
    if (
      !(await store.reminders.update({ ...due, id }, { claimedUntil: plusMinutes(clock(), CLAIM_MINUTES) }))
    )
      return;
    const shop = found(await store.shops.first({ id: shopId }), 'Shop');
    const pet = found(await store.pets.first({ id: petId }), 'Pet');
    const sent = await deliver(push, log, pushToken, {
      title: shop.name,
      body: `${reminderSentence(kind, pet.name)}${itemName ? `: ${itemName}` : ''}.`,
    });
    await store.reminders.update({ id }, { claimedUntil: null, sentAt: sent ? clock() : null });
  };

  for (let after: string | undefined = '00000000-0000-0000-0000-000000000000'; after;) {
    const batch: Rows['reminders'][] = await store.reminders.find(
      { ...due, id: { gt: after } },
      { orderBy: ['id'], limit: PUSH_BATCH },
    );
    const members = indexById(
      await store.members.find(
        { id: { in: batch.map(({ memberId }) => memberId) } },
        { only: ['id', 'pushToken'] },
      ),
    );
    await Promise.all(
      batch.map((reminder) => {
        const pushToken = members.get(reminder.memberId)?.pushToken;
        return pushToken && send(reminder, pushToken);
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
