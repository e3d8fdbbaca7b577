import { randomUUID } from 'node:crypto';
import { plusDays } from '@/domain/calendar';
import { isCodeValid, termsOf } from '@/domain/offers';
import { conflict, Refusal } from '@/domain/refusal';
import type { Code } from '@/domain/schemas/offer';
import type { WriteContext } from '../http/idempotency';
import { markSeen } from '../members/seen';
import { activeMembership } from '../members/view';
import { offerOf } from '../offers/offers';
import type { ServerDeps } from '../server-deps';
import { found, type ShopContext } from '../shop-context';

const REST_DAYS = 7;
const ALL_CODES = 10_000;

/** The drawn digits or, if they are in use or resting, some that are not. */
async function freeDigits(
  { db, shop, now }: ShopContext,
  randomDigits: ServerDeps['randomDigits'],
): Promise<string> {
  const resting = { shopId: shop.id, expiresAt: { gt: plusDays(now, -REST_DAYS) } };
  const drawn = randomDigits();
  if (!(await db.codes.first({ ...resting, code: drawn }))) return drawn;
  const taken = new Set((await db.codes.find(resting, { only: ['code'] })).map(({ code }) => code));
  const free = Array.from({ length: ALL_CODES }, (_, digits) => String(digits).padStart(4, '0')).filter(
    (code) => !taken.has(code),
  );
  const code = free[Number(randomDigits()) % free.length];
  if (!code)
    throw conflict(
      'no_codes_left',
      `All 10,000 codes are in use. They come free ${REST_DAYS} days after they expire.`,
    );
  return code;
}

/** A member has one code for an offer, so asking again gives the same one. With no offer it stands for the member discount. */
async function codeFor(
  context: ShopContext,
  randomDigits: ServerDeps['randomDigits'],
  memberId: string,
  offerId: string | null = null,
): Promise<Code> {
  const { db, shop, now } = context;
  await activeMembership(context, memberId);
  const offer = offerId ? await offerOf(context, offerId) : null;
  if (offer && offer.status !== 'active') throw conflict('offer_ended', 'This offer has ended.', 'offerId');

  const theirs = { memberId, shopId: shop.id, offerId };
  const earlier = await db.codes.find(theirs);
  const valid = earlier.find((code) => isCodeValid(code, now));
  if (valid) return valid;
  if (offer && (earlier.length > 0 || (await db.purchases.first({ ...theirs, voidedAt: null })))) {
    throw conflict('offer_used', 'This offer has already been used.', 'offerId');
  }

  const code: Code = {
    ...termsOf(offer),
    id: randomUUID(),
    shopId: shop.id,
    memberId,
    code: await freeDigits(context, randomDigits),
    issuedAt: now,
    expiresAt: offer?.expiresAt ?? plusDays(now, 1),
    redeemedAt: null,
    spentOn: null,
  };
  await db.codes.insert(code);
  await markSeen(context, memberId);
  return code;
}

export async function giveCode(
  context: WriteContext,
  randomDigits: ServerDeps['randomDigits'],
  memberId: string,
  offerId?: string | null,
) {
  const id = await context.once(async () => (await codeFor(context, randomDigits, memberId, offerId)).id);
  return found(await context.db.codes.first({ id }), 'Code');
}

export async function validCode({ db, shop, now }: ShopContext, digits: string): Promise<Code> {
  const code = await db.codes.first({ shopId: shop.id, code: digits, expiresAt: { gt: now } });
  if (!code || !isCodeValid(code, now)) throw new Refusal(404, 'code_not_valid', 'Code not valid');
  return code;
}

export async function redeemCode(context: ShopContext, digits: string): Promise<string> {
  const { id, memberId } = await validCode(context, digits);
  await context.db.codes.update({ id }, { redeemedAt: context.now });
  await markSeen(context, memberId);
  return id;
}
