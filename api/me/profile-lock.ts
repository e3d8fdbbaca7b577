import type { Profile } from '../members/profile';
import { activeMembership } from '../members/view';
import type { ServerDeps } from '../server-deps';
import { found, type ShopContext, shopContext } from '../shop-context';

/** Changes a member's own details, holding the lock of every shop that sees them and of one that they are joining. */
export async function withProfile<Result>(
  deps: ServerDeps,
  memberId: string,
  work: (profile: Profile) => Promise<Result>,
  joining?: string,
): Promise<Result> {
  const { store, clock } = deps;
  const done = await store.transact(async (db) => {
    const shopsNow = async () => {
      const joined = await db.memberships.find({ memberId }, { only: ['shopId'] });
      return new Set([...joined.map(({ shopId }) => shopId), ...(joining ? [joining] : [])].sort());
    };
    // Locks are always taken in the same order, so that two of these cannot wait for each other.
    const contexts: ShopContext[] = [];
    for (const id of await shopsNow())
      contexts.push(shopContext(db, found(await db.lockShop({ id }), 'Shop'), clock()));
    // If the member joined another shop during the wait, its lock may be out of order now, so this starts again.
    return (
      (await shopsNow()).size === contexts.length && {
        result: await work({ db, now: clock(), memberId, contexts }),
      }
    );
  });
  return done ? done.result : withProfile(deps, memberId, work, joining);
}

/** Makes a change in one shop, for one of its active members. */
export const withShop = <Result>(
  { store, clock }: ServerDeps,
  memberId: string,
  shopId: string,
  work: (context: ShopContext) => Promise<Result>,
) =>
  store.transact(async (db) => {
    const context = shopContext(db, found(await db.lockShop({ id: shopId }), 'Member'), clock());
    await activeMembership(context, memberId);
    return work(context);
  });
