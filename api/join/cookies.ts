import { LIMITS } from '@/domain/limits';
import { conflict, forbidden } from '@/domain/refusal';
import type { HeldCard } from '@/domain/schemas/card';
import type { Caller } from '../http/route';
import { openCards } from '../me/cards';
import { sha256 } from '../secrets';

const PREFIX = 'wagtill_card_';
/** The longest that browsers allow. */
const LIFE_SECONDS = 400 * 24 * 60 * 60;

const nameOf = (token: string) => PREFIX + sha256(token).slice(0, 12);
// It goes only to the route that restores cards, and signs nothing else in, so another site has nothing to forge.
const optionsFor = ({ deps }: Caller) =>
  ({
    path: '/api/cards',
    httpOnly: true,
    sameSite: 'strict',
    secure: deps.publicUrl.startsWith('https:'),
  }) as const;

/** Safari clears script storage after weeks without a visit, but not a cookie that the server set. Each use renews it. */
export function setCardCookie(caller: Caller, token: string) {
  caller.reply.setCookie(nameOf(token), token, { ...optionsFor(caller), maxAge: LIFE_SECONDS });
}

export async function restoreCards(caller: Caller): Promise<HeldCard[]> {
  const { request } = caller.reply;
  if (request.headers['sec-fetch-site'] === 'cross-site')
    throw forbidden('cross_site', 'Cards are restored only on their own site.');
  const tokens = Object.entries(request.cookies)
    .flatMap(([name, token]) => (token && name === nameOf(token) ? [token] : []))
    .slice(0, LIMITS.cardsPerPhone);
  const held = await Promise.all(
    tokens.map(async (token) =>
      (await caller.deps.store.cardsOf(sha256(token))).map(({ card, membership, shop }) => ({
        id: membership.id,
        token,
        shopId: shop.id,
        shopName: shop.name,
        memberName: card.moved ? '' : membership.name,
      })),
    ),
  );
  return held.flat();
}

export async function forgetCard(caller: Caller, shopId: string) {
  const {
    deps: { store },
    token,
    reply,
  } = caller;
  if (!token) return;
  const cards = await store.cardsOf(sha256(token));
  if (openCards(cards).some(({ shop }) => shop.id === shopId))
    throw conflict('card_open', 'Leave the shop first.');
  await store.cards.remove({ tokenHash: sha256(token), shopId });
  if (cards.every(({ shop }) => shop.id === shopId)) reply.clearCookie(nameOf(token), optionsFor(caller));
}
