import { plusMinutes } from '@/domain/calendar';
import { conflict, Refusal } from '@/domain/refusal';
import type { ContactInput } from '@/domain/schemas/member';
import type { PetInput } from '@/domain/schemas/pet';
import { byName } from '@/domain/search';
import type { Caller } from '../http/route';
import { withProfile } from '../me/profile-lock';
import { correctEnrolment, enrol, namesakes, resumeMembership, startMembership } from '../members/enrol';
import { syncMemberships } from '../members/profile';
import { activeMembership } from '../members/view';
import { newToken, sha256 } from '../secrets';
import { shopFront } from '../shop/shop';
import { found, type ShopContext, shopContext } from '../shop-context';
import type { Db, Rows } from '../store';

export async function shopToJoin(db: Db, joinToken: string) {
  const shop = await db.shops.first({ joinToken });
  if (!shop)
    throw new Refusal(404, 'old_join_code', 'This code is out of date. Ask at the counter for the new one.');
  return shop;
}

/** What a phone needs to keep a member's card. */
export const welcome = async (context: ShopContext, member: Rows['members'], token: string) => ({
  token,
  member,
  pets: byName(await context.db.pets.find({ memberId: member.id })),
  membership: await activeMembership(context, member.id),
  shop: shopFront(context.shop),
});

/** Nobody has verified a name or a number, so knowing them must open nothing. */
async function refuseNamesake(context: ShopContext, contact: ContactInput) {
  if ((await namesakes(context, contact, 'active')).length > 0)
    throw conflict('already_member', 'Already a member? Ask at the counter to link this phone.');
}

export const joinAsNew = (
  { deps: { store, clock }, writeIn }: Caller,
  shopId: string,
  contact: ContactInput,
  pets: readonly PetInput[],
  attempt?: string,
) =>
  store.transact(async (db) => {
    const context = writeIn(shopContext(db, found(await db.lockShop({ id: shopId }), 'Shop'), clock()));
    const key = attempt && `join ${sha256(attempt)}`;
    const used = key ? await db.usedKeys.first({ key, shopId }) : undefined;
    // Every try gets the same token, so it does not matter which reply the phone hears.
    const tokenFrom = (salt: string) => sha256(salt + attempt);
    const same =
      used &&
      (await db.members.first({
        tokenHash: sha256(tokenFrom(used.requestHash)),
        createdAt: { gt: plusMinutes(context.now, -60) },
      }));
    if (same) {
      await context.once(async () => {
        const dropped = await correctEnrolment(context, same.id, contact, pets);
        await db.pets.update({ id: { in: dropped.map(({ id }) => id) } }, { gone: true });
      });
      return welcome(
        context,
        found(await db.members.first({ id: same.id }), 'Member'),
        tokenFrom(used.requestHash),
      );
    }
    await refuseNamesake(context, contact);
    const salt = newToken();
    const member = await enrol(context, contact, pets, sha256(tokenFrom(salt)));
    await context.once(
      async () => key && !used && db.usedKeys.insert({ shopId, key, requestHash: salt, recordId: member.id }),
    );
    return welcome(context, member, tokenFrom(salt));
  });

export const joinAsKnown = (caller: Caller, shopId: string, member: Rows['members'], token: string) =>
  withProfile(
    caller,
    member.id,
    async ({ db, contexts, memberId }) => {
      const context = found(
        contexts.find(({ shop }) => shop.id === shopId),
        'Shop',
      );
      if (await db.memberships.first({ memberId, shopId })) {
        await resumeMembership(context, memberId);
      } else {
        await refuseNamesake(context, member);
        await startMembership(context, member);
        await db.memberships.update({ memberId }, { shared: true });
      }
      await caller.writeIn(context).once(() => syncMemberships(contexts, memberId));
      return welcome(context, member, token);
    },
    shopId,
  );
