import { plusMinutes } from '@/domain/calendar';
import { conflict, Refusal } from '@/domain/refusal';
import type { ContactInput } from '@/domain/schemas/member';
import type { PetInput } from '@/domain/schemas/pet';
import { byName } from '@/domain/search';
import { withProfile } from '../me/profile-lock';
import { enrol, namesakes, resumeMembership, startMembership } from '../members/enrol';
import { syncMemberships } from '../members/profile';
import { activeMembership } from '../members/view';
import { newToken, sha256 } from '../secrets';
import type { ServerDeps } from '../server-deps';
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
  { store, clock }: ServerDeps,
  shopId: string,
  contact: ContactInput,
  pets: readonly PetInput[],
  attempt?: string,
) =>
  store.transact(async (db) => {
    const context = shopContext(db, found(await db.lockShop({ id: shopId }), 'Shop'), clock());
    const token = newToken();
    const key = attempt && `join ${sha256(attempt)}`;
    const used = key && (await db.usedKeys.first({ shopId, key }));
    const same =
      used &&
      (await db.members.first({ id: used.recordId, createdAt: { gt: plusMinutes(context.now, -60) } }));
    // Link phone has signed the joining phone out, and its secret must not let it back in.
    if (same && !(await db.phoneLinks.first({ memberId: same.id, usedAt: { gte: same.createdAt } }))) {
      await db.members.update({ id: same.id }, { tokenHash: sha256(token) });
      return welcome(context, same, token);
    }
    await refuseNamesake(context, contact);
    const member = await enrol(context, contact, pets, sha256(token));
    if (key && !used) await db.usedKeys.insert({ shopId, key, requestHash: '', recordId: member.id });
    return welcome(context, member, token);
  });

export const joinAsKnown = (deps: ServerDeps, shopId: string, member: Rows['members'], token: string) =>
  withProfile(
    deps,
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
      await syncMemberships(contexts, memberId);
      return welcome(context, member, token);
    },
    shopId,
  );
