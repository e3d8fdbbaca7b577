import { randomUUID } from 'node:crypto';
import type { FastifyBaseLogger } from 'fastify';
import { NIL } from 'uuid';
import type { Instant } from '@/domain/calendar';
import { formatTime } from '@/domain/formats';
import { groupBy, idsOf } from '@/domain/lists';
import { isOfferLive } from '@/domain/offers';
import { afterFailure, claimEnd, deliver, PUSH_BATCH } from '../reminders/deliver';
import type { ServerDeps } from '../server-deps';
import { localised } from '../shop-context';
import type { OfferPush } from './queries';

/** What to say now, or nothing if the offer or the member's wish to hear of it has passed. */
function messageFor({ offer, shop, wanted }: OfferPush, now: Instant) {
  if (!offer || !wanted || !isOfferLive(offer, now)) return undefined;
  const zoned = localised(shop, now);
  const times = offer.slotTimes
    .filter((time) => time >= now)
    .map((time) => formatTime(zoned, time))
    .join(', ');
  if (!times && offer.slotTimes.length > 0) return undefined;
  return {
    title: `${shop.name}: ${offer.discountPct}% off`,
    body: times ? `${offer.title}. Today at ${times}.` : offer.title,
  };
}

/** Works through the stored notifications of every offer. Any number of runs may overlap, on any number of instances. */
export async function sendOfferPushes(
  { store, clock, push }: ServerDeps,
  log: FastifyBaseLogger,
  stop?: AbortSignal,
) {
  if (!push) return;
  for (let after: string | undefined = NIL; after && !stop?.aborted;) {
    const unclaimed = { claimedUntil: { notAfter: clock() } };
    const next: { id: string }[] = await store.offerPushes.find(
      { ...unclaimed, id: { gt: after } },
      { only: ['id'], orderBy: ['id'], limit: PUSH_BATCH },
    );
    const batch = { id: { in: idsOf(next) } };
    const claimId = randomUUID();
    await store.offerPushes.update({ ...batch, ...unclaimed }, { claimId, claimedUntil: claimEnd(clock()) });

    const failed: OfferPush[] = [];
    await Promise.all(
      (await store.offerPushesInFull({ ...batch, claimId })).map(async (each) => {
        const message = messageFor(each, clock());
        if (message && each.pushToken && !(await deliver(push, log, each.pushToken, message)))
          failed.push(each);
      }),
    );
    for (const alike of groupBy(failed, ({ failures }) => String(failures)).values())
      await store.offerPushes.update(
        { id: { in: idsOf(alike) } },
        { ...afterFailure(alike[0].failures, clock()), claimId: null },
      );
    await store.offerPushes.remove({ ...batch, claimId });
    after = next[PUSH_BATCH - 1]?.id;
  }
}
