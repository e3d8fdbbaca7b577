import { plusMinutes } from '@/domain/calendar';
import { conflict, Refusal } from '@/domain/refusal';
import type { ContactInput } from '@/domain/schemas/member';
import type { PetInput } from '@/domain/schemas/pet';
import { byName } from '@/domain/search';
import { type Desk, deskAt, found } from '../desk';
import { withProfile } from '../me/profile-lock';
import { enrol, namesakes, resumeMembership, startMembership } from '../members/enrol';
import { announceProfile } from '../members/profile';
import { activeMembership } from '../members/view';
import type { Parts } from '../parts';
import { newToken, sha256 } from '../secrets';
import { shopFront } from '../shop/shop';
import type { Records, Rows } from '../store';

export async function shopToJoin(db: Records, joinToken: string) {
  const shop = await db.shops.first({ joinToken });
  if (!shop)
    throw new Refusal(404, 'old_join_code', 'This code is out of date. Ask at the counter for the new one.');
  return shop;
}

/** What a phone needs to keep a member's card. */
export const welcome = async (desk: Desk, member: Rows['members'], token: string) => ({
  token,
  member,
  pets: byName(await desk.db.pets.find({ memberId: member.id })),
  membership: await activeMembership(desk, member.id),
  shop: shopFront(desk.shop),
});

/** Nobody has verified a name or a number, so knowing them must open nothing. */
async function refuseNamesake(desk: Desk, contact: ContactInput) {
  if ((await namesakes(desk, contact, 'active')).length > 0)
    throw conflict('already_member', 'Already a member? Ask at the counter to link this phone.');
}

export const joinAsNew = (
  { store, clock }: Parts,
  shopId: string,
  contact: ContactInput,
  pets: readonly PetInput[],
  attempt?: string,
) =>
  store.transact(async (db) => {
    const desk = deskAt(db, found(await db.lockShop({ id: shopId }), 'Shop'), clock());
    const token = newToken();
    const key = attempt && `join ${sha256(attempt)}`;
    const used = key && (await db.usedKeys.first({ shopId, key }));
    const same =
      used && (await db.members.first({ id: used.recordId, createdAt: { gt: plusMinutes(desk.now, -60) } }));
    // Link phone has signed the joining phone out, and its secret must not let it back in.
    if (same && !(await db.phoneLinks.first({ memberId: same.id, usedAt: { gte: same.createdAt } }))) {
      await db.members.update({ id: same.id }, { tokenHash: sha256(token) });
      return welcome(desk, same, token);
    }
    await refuseNamesake(desk, contact);
    const member = await enrol(desk, contact, pets, sha256(token));
    if (key && !used) await db.usedKeys.insert({ shopId, key, requestHash: '', recordId: member.id });
    return welcome(desk, member, token);
  });

export const joinAsKnown = (parts: Parts, shopId: string, member: Rows['members'], token: string) =>
  withProfile(
    parts,
    member.id,
    async ({ db, desks, memberId }) => {
      const desk = found(
        desks.find(({ shop }) => shop.id === shopId),
        'Shop',
      );
      if (await db.memberships.first({ memberId, shopId })) {
        await resumeMembership(desk, memberId);
      } else {
        await refuseNamesake(desk, member);
        await startMembership(desk, member);
        await db.memberships.update({ memberId }, { shared: true });
      }
      await announceProfile(desks, memberId);
      return welcome(desk, member, token);
    },
    shopId,
  );
