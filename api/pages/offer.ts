import { dayOf } from '@/domain/calendar';
import { formatTime } from '@/domain/formats';
import { isOfferLive, remainingSlots } from '@/domain/offers';
import { id } from '@/domain/schemas/fields';
import { nameTime } from '@/domain/wording';
import { shopToday } from '../offers/offers';
import type { ServerDeps } from '../server-deps';
import { shopContext } from '../shop-context';
import { markup, publicPage, shopSection } from './page';

export const ENDED_OFFER_PAGE = publicPage('This offer has ended', 'Ask at the shop about the next one.');

/** What a shared offer's link opens. Its button is the join link, which takes a member on to the slots. */
export async function offerPage({ store, clock }: ServerDeps, joinToken: string, offerId: string) {
  const shared = id.safeParse(offerId).success ? await store.offers.first({ id: offerId }) : undefined;
  const owner = shared && (await store.shops.first({ id: shared.shopId }));
  if (!shared || owner?.joinToken !== joinToken || !isOfferLive(shared, clock())) return undefined;
  const context = shopContext(store, owner, clock());
  const { shop, now } = context;
  const today = await shopToday(context);
  const slots = remainingSlots(today, shared);
  const what = today.services.find((each) => each.id === shared.serviceId)?.name ?? 'any service';
  return publicPage(
    shared.title,
    `${shared.discountPct}% off ${what} at ${shop.name}, until ${nameTime(shop, shared.expiresAt, dayOf(shop, now))}.`,
    markup`<section><h2>${slots.length > 0 ? 'Free today' : 'Every slot has gone'}</h2>
${slots.length > 0 && markup`<ul>${slots.map((time) => markup`<li>${formatTime(shop, time)}</li>`)}</ul>`}
<a class="main" href="/join/${joinToken}?offerId=${offerId}">${slots.length > 0 ? 'Book a slot' : 'Book another time'}</a>
<p>It is for members. Not one yet? Joining is free, and takes a minute.</p></section>${shopSection(shop)}`,
  );
}
