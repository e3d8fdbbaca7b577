import type { WriteContext } from '../http/idempotency';
import type { Caller } from '../http/route';
import type { Profile } from '../members/profile';
import { activeMembership } from '../members/view';
import { found, shopContext } from '../shop-context';

/** Changes a member's own details, holding the lock of every shop that sees them and of one that they are joining. */
export async function withProfile<Result>(
  caller: Caller,
  memberId: string,
  work: (profile: Profile) => Promise<Result>,
  joining?: string,
): Promise<Result> {
  const { store, clock } = caller.deps;
  const done = await store.transact(async (db) => {
    const shopsNow = async () => {
      const joined = await db.memberships.find({ memberId }, { only: ['shopId'] });
      return new Set([...joined.map(({ shopId }) => shopId), ...(joining ? [joining] : [])].sort());
    };
    // Locks are always taken in the same order, so that two of these cannot wait for each other.
    const contexts: WriteContext[] = [];
    for (const id of await shopsNow())
      contexts.push(caller.writeIn(shopContext(db, found(await db.lockShop({ id }), 'Shop'), clock())));
    // If the member joined another shop during the wait, its lock may be out of order now, so this starts again.
    return (
      (await shopsNow()).size === contexts.length && {
        result: await work({ ...found(contexts[0], 'Shop'), memberId, contexts }),
      }
    );
  });
  return done ? done.result : withProfile(caller, memberId, work, joining);
}

/** Makes a change in one shop, for one of its active members. */
export const withShop = <Result>(
  { deps: { store, clock }, writeIn }: Caller,
  memberId: string,
  shopId: string,
  work: (context: WriteContext) => Promise<Result>,
) =>
  store.transact(async (db) => {
    const context = shopContext(db, found(await db.lockShop({ id: shopId }), 'Member'), clock());
    await activeMembership(context, memberId);
    return work(writeIn(context));
  });
