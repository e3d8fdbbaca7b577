import { randomInt, randomUUID } from 'node:crypto';
import { plusDays, plusMinutes } from '@/domain/calendar';
import type { JoinInput } from '@/domain/endpoints/join';
import { LIMITS } from '@/domain/limits';
import { conflict, Refusal } from '@/domain/refusal';
import type { Staff } from '@/domain/schemas/staff';
import { cardsWithToken } from '../http/access';
import type { Caller } from '../http/route';
import { inLockedShop } from '../me/cards';
import { profileOf } from '../me/profile';
import { saveMember } from '../members/contact';
import { knownAs, resumeMembership } from '../members/enrol';
import { checkBirthDate, insertMissingPets } from '../members/pets';
import { markSeen } from '../members/seen';
import { activeMembership } from '../members/view';
import { grantOnJoining } from '../records/permissions';
import { newToken, sha256 } from '../secrets';
import { found, type ShopContext } from '../shop-context';
import { setCardCookie } from './cookies';
import { knownFromProfile } from './join';
import { checkMayLink, LINK_MINUTES, moveCard } from './phone-link';

const TWO_DIGITS = Array.from({ length: 90 }, (_, index) => String(index + 10));

export const waitingRequests = ({ db, shop, now }: ShopContext) =>
  db.cardRequests.find(
    { shopId: shop.id, state: 'waiting', expiresAt: { gt: now } },
    { orderBy: ['expiresAt', 'id'] },
  );

/** Gives a phone two digits to show at the counter. It learns nothing else, and its token opens nothing yet. */
export const askForCard = (
  caller: Caller,
  shopId: string,
  { member: contact, pets = [], permissions = [], attempt = newToken() }: JoinInput,
) =>
  inLockedShop(caller, shopId, async (context) => {
    const { db, now } = context;
    const memberId = caller.token
      ? await knownFromProfile(context, await profileOf(db, await cardsWithToken(db, caller.token)))
      : contact && (await knownAs(context, contact, pets))?.memberId;
    if (!memberId) throw conflict('not_known', 'There is no card to open. Join instead.');

    const tokenFor = (id: string) => sha256(id + attempt);
    const waiting = await waitingRequests(context);
    let request = waiting.find(({ id, tokenHash }) => tokenHash === sha256(tokenFor(id)));
    if (!request) {
      if (
        waiting.length >= LIMITS.waitingPhones ||
        waiting.filter((each) => each.memberId === memberId).length >= 3
      )
        throw new Refusal(
          429,
          'too_many_tries',
          'Too many phones are waiting. Ask at the counter to link this one.',
        );
      const id = randomUUID();
      const free = TWO_DIGITS.filter((digits) => !waiting.some((each) => each.digits === digits));
      pets.forEach((pet, index) => checkBirthDate(context, pet, `pets.${index}.birthDate`));
      request = {
        id,
        shopId,
        memberId,
        tokenHash: sha256(tokenFor(id)),
        digits: String(free[randomInt(free.length)]),
        state: 'waiting',
        form: { phone: contact?.phone, pets, permissions },
        expiresAt: plusMinutes(now, LINK_MINUTES),
      };
      await db.cardRequests.remove({ shopId, expiresAt: { lt: plusDays(now, -1) } });
      await db.cardRequests.insert(request);
    }
    await context.once(async () => undefined);
    setCardCookie(caller, tokenFor(request.id));
    return { id: request.id, digits: request.digits, token: tokenFor(request.id) };
  });

export async function answerRequest(
  context: ShopContext,
  staff: Staff,
  id: string,
  state: 'confirmed' | 'refused',
) {
  const { db, shop, now } = context;
  const request = found(await db.cardRequests.first({ id, shopId: shop.id }), 'Request');
  if (request.state === state) return;
  if (request.state !== 'waiting' || request.expiresAt <= now)
    throw conflict('not_waiting', 'That phone is no longer waiting. Ask them to scan the QR again.');
  await db.cardRequests.update({ id }, { state });
  if (state === 'refused') return;

  const { memberId, tokenHash, form } = request;
  await checkMayLink(context, staff, memberId);
  await db.cardRequests.update({ memberId, shopId: shop.id, state: 'waiting' }, { state: 'refused' });
  await resumeMembership(context, memberId);
  await moveCard(context, memberId, tokenHash);
  await db.phoneLinks.insert({
    id,
    shopId: shop.id,
    memberId,
    staffId: staff.id,
    tokenHash: id,
    createdAt: now,
    expiresAt: now,
    usedAt: now,
  });
  await insertMissingPets(context, memberId, form.pets);
  await grantOnJoining(context, memberId, form.permissions);
  await saveMember(context, memberId, {
    phone: (await activeMembership(context, memberId)).phone || form.phone,
  });
  await markSeen(context, memberId);
}
