import { type Desk, deskAt, found } from '../desk';
import type { Profile } from '../members/profile';
import { activeMembership } from '../members/view';
import type { Parts } from '../parts';

/** Changes a member's own details, holding the lock of every shop that sees them and of one that they are joining. */
export const withProfile = <Result>(
  { store, clock }: Parts,
  memberId: string,
  work: (profile: Profile) => Promise<Result>,
  joining?: string,
) =>
  store.transact(async (db) => {
    const shopsNow = async () =>
      (await db.memberships.find({ memberId }, { only: ['shopId'] })).map(({ shopId }) => shopId);
    const desks: Desk[] = [];
    // Always in the same order, so that two of these cannot wait for each other. A join may finish while this one waits.
    for (let wanted = [...(await shopsNow()), ...(joining ? [joining] : [])]; wanted.length > 0;) {
      for (const id of new Set(wanted.sort()))
        desks.push(deskAt(db, found(await db.lockShop({ id }), 'Shop'), clock()));
      wanted = (await shopsNow()).filter((id) => !desks.some(({ shop }) => shop.id === id));
    }
    return work({ db, now: clock(), memberId, desks });
  });

/** Makes a change in one shop, for one of its active members. */
export const withShop = <Result>(
  { store, clock }: Parts,
  memberId: string,
  shopId: string,
  work: (desk: Desk) => Promise<Result>,
) =>
  store.transact(async (db) => {
    const desk = deskAt(db, found(await db.lockShop({ id: shopId }), 'Member'), clock());
    await activeMembership(desk, memberId);
    return work(desk);
  });
