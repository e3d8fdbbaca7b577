import { timeOf } from '@/domain/calendar';
import type { Caller } from '../http/route';
import { deliver, PUSH_BATCH } from '../reminders/deliver';
import type { ShopContext } from '../shop-context';
import type { Rows } from '../store';

/** Tells each of the shop's members who has a push token about a new offer. */
export async function announceOffer(
  { deps: { store, push }, log }: Caller,
  shop: ShopContext['shop'],
  offer: Rows['offers'],
) {
  if (!push) return;
  const times = offer.slotTimes.map((time) => timeOf(shop, time)).join(', ');
  const message = {
    title: `${shop.name}: ${offer.discountPct}% off`,
    body: times ? `${offer.title}. Today at ${times}.` : offer.title,
  };
  const ids = (
    await store.memberships.find({ shopId: shop.id, status: 'active' }, { only: ['memberId'] })
  ).map(({ memberId }) => memberId);
  while (ids.length > 0) {
    const members = await store.cards.find(
      { shopId: shop.id, memberId: { in: ids.splice(0, PUSH_BATCH) } },
      { only: ['pushToken'] },
    );
    await Promise.all(members.map(({ pushToken }) => pushToken && deliver(push, log, pushToken, message)));
  }
}
