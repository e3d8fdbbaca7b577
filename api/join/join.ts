import { randomUUID } from 'node:crypto';
import { plusMinutes } from '@/domain/calendar';
import type { JoinInput } from '@/domain/endpoints/join';
import { idsOf, indexById } from '@/domain/lists';
import { conflict, Refusal } from '@/domain/refusal';
import type { ContactInput } from '@/domain/schemas/member';
import type { Scope } from '@/domain/schemas/permission';
import type { Pet, PetInput } from '@/domain/schemas/pet';
import { cardsWithToken } from '../http/access';
import type { Caller } from '../http/route';
import { cardAt, inLockedShop, openCards } from '../me/cards';
import { type Profile, profileAt, profileOf } from '../me/profile';
import { petsOf, saveMember } from '../members/contact';
import { correctEnrolment, enrol, knownAs, resumeMembership } from '../members/enrol';
import { insertPets, removePet } from '../members/pets';
import { grantOnJoining, setPermission } from '../records/permissions';
import { newLinkToken, newToken, sha256 } from '../secrets';
import { shopFront } from '../shop/shop';
import type { ShopContext } from '../shop-context';
import type { Db } from '../store';
import { setCardCookie } from './cookies';
import { checkNotBlocked } from './newcomers';

export async function shopToJoin(db: Db, joinToken: string) {
  const shop = await db.shops.first({ joinToken });
  if (!shop)
    throw new Refusal(404, 'old_join_code', 'This code is out of date. Ask at the counter for the new one.');
  return shop;
}

/** What a phone needs to keep a member's card. */
export async function welcome(caller: Caller, { db, shop }: ShopContext, token: string) {
  const held = cardAt(await db.cardsOf(sha256(token)), shop.id);
  setCardCookie(caller, token);
  return { token, ...(await profileAt(db, held)), membership: held.membership, shop: shopFront(shop) };
}

export const insertCard = (
  { db, shop }: ShopContext,
  memberId: string,
  tokenHash: string,
  pushToken: string | null = null,
) =>
  db.cards.insert({
    calendarToken: newLinkToken(),
    id: randomUUID(),
    tokenHash,
    shopId: shop.id,
    memberId,
    pushToken,
    moved: false,
    ownProfile: null,
  });

/** Nobody has verified a name or a number, so knowing them opens nothing until staff have seen the phone. */
const alreadyMember = () =>
  conflict('already_member', 'Already a member? Ask at the counter to link this phone.');

export const joinAsNew = (
  caller: Caller,
  shopId: string,
  contact: ContactInput,
  { pets = [], permissions = [], attempt }: JoinInput,
) =>
  inLockedShop(caller, shopId, async (context) => {
    const { db, now } = context;
    const key = attempt && `join ${sha256(attempt)}`;
    const used = key ? await db.usedKeys.first({ key, shopId }) : undefined;
    // Every try gets the same token, so it does not matter which reply the phone hears.
    const tokenFrom = (salt: string) => sha256(salt + attempt);
    const [same] = used ? openCards(await db.cardsOf(sha256(tokenFrom(used.requestHash)))) : [];
    if (used && same?.shop.id === shopId && same.member.createdAt > plusMinutes(now, -60)) {
      await context.once(() => correctJoin(context, same.member.id, contact, pets, permissions));
      return welcome(caller, context, tokenFrom(used.requestHash));
    }

    await checkNotBlocked(context, contact);
    if (await knownAs(context, contact, pets)) throw alreadyMember();
    const [memberId, salt] = [randomUUID(), newToken()];
    await enrol(context, memberId, contact, pets);
    await insertCard(context, memberId, sha256(tokenFrom(salt)));
    await grantOnJoining(context, memberId, permissions);
    await context.once(
      async () => key && !used && db.usedKeys.insert({ shopId, key, requestHash: salt, recordId: memberId }),
    );
    return welcome(caller, context, tokenFrom(salt));
  });

async function correctJoin(
  context: ShopContext,
  memberId: string,
  contact: ContactInput,
  pets: PetInput[],
  scopes: Scope[],
) {
  const { db, shop } = context;
  for (const { id } of await correctEnrolment(context, memberId, contact, pets))
    if (!(await db.isReferenced(shop.id, 'pet', id))) await removePet(context, id);
  const petId = { in: (await petsOf(context, memberId)).map(({ id }) => id) };
  for (const grant of await db.permissions.find({ petId, shopId: shop.id, granted: true }))
    if (!scopes.includes(grant.scope))
      await setPermission(context, {
        petId: grant.petId,
        scope: grant.scope,
        granted: false,
        method: 'phone',
      });
  await grantOnJoining(context, memberId, scopes);
}

/** Copies a member's pets into a shop, under their own ids and tags unless that shop has those on another card. */
async function copyPets(context: ShopContext, memberId: string, pets: readonly Pet[]) {
  const held = indexById(await context.db.pets.find({ id: { in: idsOf(pets) }, shopId: context.shop.id }));
  for (const { id, name, species, breed, birthDate, gone } of pets)
    await context.db.pets.update(
      { id, shopId: context.shop.id, memberId, mergedInto: null },
      { name, species, breed, birthDate, gone },
    );
  await insertPets(
    context,
    memberId,
    pets
      .filter(({ id }) => held.get(id)?.memberId !== memberId)
      .map(({ id, tagCode, ...pet }) => (held.has(id) ? pet : { id, tagCode, ...pet })),
  );
}

/** Whom this shop already knows a phone's owner as, if anyone. */
export async function knownFromProfile(context: ShopContext, { member, pets }: Profile) {
  const sameId = await context.db.memberships.first({
    memberId: member.id,
    shopId: context.shop.id,
    erased: false,
  });
  return sameId?.mergedInto ?? (sameId ?? (await knownAs(context, member, pets)))?.memberId;
}

export const joinAsKnown = (caller: Caller, shopId: string, token: string, { permissions }: JoinInput) =>
  inLockedShop(caller, shopId, async (context) => {
    const { db } = context;
    const cards = await cardsWithToken(db, token);
    const profile = await profileOf(db, cards);
    const held = cards.find(({ card }) => card.shopId === shopId && !card.moved);
    await checkNotBlocked(context, profile.member, held?.membership);

    await context.once(async () => {
      let memberId = held?.card.memberId;
      if (!memberId) {
        // A card that this phone does not hold stays closed to it, though it is the same person's.
        if (await knownFromProfile(context, profile)) throw alreadyMember();
        memberId = (await db.memberships.first({ memberId: profile.member.id, shopId }))
          ? randomUUID()
          : profile.member.id;
        await enrol(context, memberId, profile.member, []);
        await db.cards.remove({ tokenHash: sha256(token), shopId });
        await insertCard(
          context,
          memberId,
          sha256(token),
          cards.find(({ card }) => card.pushToken)?.card.pushToken,
        );
      }
      if (held?.membership.status !== 'active') {
        await resumeMembership(context, memberId);
        await copyPets(context, memberId, profile.pets);
        await saveMember(context, memberId, profile.member);
        if (cards.some(({ card }) => card.ownProfile))
          await db.cards.update({ tokenHash: sha256(token) }, { ownProfile: null });
      }
      await grantOnJoining(context, memberId, permissions);
    });
    return welcome(caller, context, token);
  });
