import type { FastifyBaseLogger } from 'fastify';
import { NIL } from 'uuid';
import { plusDays } from '@/domain/calendar';
import { dueNews } from '@/domain/messages';
import { isDaytime } from '@/domain/reminders';
import type { ServerDeps } from '../server-deps';
import { offsetsOf } from '../shop/offsets';
import { afterFailure, claimEnd, deliver, PUSH_BATCH } from './deliver';
import { heldNoLaterThan } from './refresh';

/** A reminder this far overdue is left to staff. */
const STALE_DAYS = 7;

/** Sends every reminder that is due, where it is daytime. Any number of runs may overlap, on any number of instances. */
export async function sendDueReminders(
  { store, clock, push }: ServerDeps,
  log: FastifyBaseLogger,
  stop?: AbortSignal,
) {
  if (!push) return;
  const now = clock();
  const due = {
    sentAt: null,
    dueAt: { gte: plusDays(now, -STALE_DAYS), notAfter: now },
    heldUntil: { notAfter: heldNoLaterThan(now) },
    claimedUntil: { notAfter: now },
  };

  for (let after: string | undefined = NIL; after && !stop?.aborted;) {
    const batch = await store.remindersToPush(
      { ...due, id: { gt: after } },
      { orderBy: ['id'], limit: PUSH_BATCH },
    );
    await Promise.all(
      batch.map(async ({ id, sourceId, kind, itemName, failures, pushTokens, shop, petName }) => {
        if (!isDaytime({ offsets: offsetsOf(shop.timeZone, now) }, clock())) return;
        if (!(await store.reminders.update({ ...due, id }, { claimedUntil: claimEnd(clock()) }))) return;
        const message = { title: shop.name, body: dueNews(kind, petName, itemName) };
        const sent = await Promise.all(pushTokens.map((pushToken) => deliver(push, log, pushToken, message)));
        await store.reminders.update(
          { id, sourceId },
          sent.includes(true) ? { claimedUntil: null, sentAt: clock() } : afterFailure(failures, clock()),
        );
      }),
    );
    after = batch[PUSH_BATCH - 1]?.id;
  }
}
