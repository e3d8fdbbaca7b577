import { earlier, type Instant, plusDays } from '@/domain/calendar';
import { LEDGER_DAYS } from '@/domain/ledger';
import { groupBy } from '@/domain/lists';
import type { Member } from '@/domain/schemas/member';
import { byName } from '@/domain/search';
import { cardOf } from '@/domain/stamps';
import type { Caller } from '../http/route';
import { found, type ShopContext } from '../shop-context';
import type { Rows } from '../store';
import type { MemberRecord } from './queries';

export interface MemberView extends Member {
  active: boolean;
  mergedInto: string | null;
  erased: boolean;
  pets: Rows['pets'][];
  /** With those that were merged or deleted, which a tablet's unsent sale may still name. */
  allPets: Rows['pets'][];
}

const ledgerStart = (from: Instant, now: Instant) => plusDays(earlier(from, now), -LEDGER_DAYS);

const viewOf = (record: MemberRecord, since: Instant): MemberView => ({
  ...record,
  id: record.memberId,
  editable: true,
  active: record.status === 'active',
  pets: byName(record.pets.filter(({ mergedInto }) => !mergedInto)),
  allPets: record.pets,
  stampCard: cardOf(record.stamps, record.freeUsed),
  since,
});

/** Members as one shop sees them, in the order given. The ledgers reach a week back from `from`, or from now. */
export async function viewMembers(
  { db, shop, now }: ShopContext,
  wanted: readonly { memberId: string }[],
  from: Instant = now,
): Promise<MemberView[]> {
  if (wanted.length === 0) return [];
  const since = ledgerStart(from, now);
  const ids = wanted.map(({ memberId }) => memberId);
  const records = groupBy(await db.memberRecords(shop.id, ids, since), ({ memberId }) => memberId);
  return ids.flatMap((id) => records.get(id) ?? []).map((record) => viewOf(record, since));
}

/** Whoever has this booking, for reading in one round trip with it. */
export async function viewMemberByBooking({ db, shop, now }: ShopContext, bookingId: string, from = now) {
  const since = ledgerStart(from, now);
  return viewOf(found((await db.memberRecordsByBooking(shop.id, bookingId, since))[0], 'Booking'), since);
}

export const activeMembership = async ({ db, shop }: ShopContext, memberId: string) =>
  found(await db.memberships.first({ memberId, shopId: shop.id, status: 'active' }), 'Member');

/** A member or a former one, whose queued sales still count. */
export async function viewAnyMember(
  context: ShopContext,
  memberId: string,
  from?: Instant,
): Promise<MemberView> {
  const [member] = await viewMembers(context, [{ memberId }], from);
  return found(member, 'Member');
}

export async function viewMember(context: ShopContext, memberId: string): Promise<MemberView> {
  const member = await viewAnyMember(context, memberId);
  return found(member.active ? member : null, 'Member');
}

/** For reading members outside the shop's lock: a card must agree with the visits and sales beside it. */
export const inSnapshot = <Result>(
  context: ShopContext & Pick<Caller, 'deps'>,
  read: (context: ShopContext) => Promise<Result>,
) => context.deps.store.snapshot((db) => read({ ...context, db }));
