import { type Desk, deskAt, found } from '../desk';
import type { Profile } from '../members/profile';
import { activeMembership } from '../members/view';
import type { Parts } from '../parts';

/** Changes a member's own details, holding the lock of every shop that sees them and of one that they are joining. */
export async function withProfile<Result>(
  parts: Parts,
  memberId: string,
  work: (profile: Profile) => Promise<Result>,
  joining?: string,
): Promise<Result> {
  const { store, clock } = parts;
  const done = await store.transact(async (db) => {
    const shopsNow = async () => {
      const joined = await db.memberships.find({ memberId }, { only: ['shopId'] });
      return new Set([...joined.map(({ shopId }) => shopId), ...(joining ? [joining] : [])].sort());
    };
    // Locks are always taken in the same order, so that two of these cannot wait for each other.
    const desks: Desk[] = [];
    for (const id of await shopsNow())
      desks.push(deskAt(db, found(await db.lockShop({ id }), 'Shop'), clock()));
    // If the member joined another shop during the wait, its lock may be out of order now, so this starts again.
    return (
      (await shopsNow()).size === desks.length && {
        result: await work({ db, now: clock(), memberId, desks }),
      }
    );
  });
  return done ? done.result : withProfile(parts, memberId, work, joining);
}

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
