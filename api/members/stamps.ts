import { randomUUID } from 'node:crypto';
import { type Instant, later } from '@/domain/calendar';
import { invalid } from '@/domain/refusal';
import { addStamps, stampsOn } from '@/domain/stamps';
import { plural } from '@/domain/wording';
import type { WriteContext } from '../http/idempotency';
import { found, type ShopContext } from '../shop-context';
import type { LedgerRows } from './queries';
import { type MemberView, viewMember } from './view';

interface Cause {
  id?: string;
  reason: string;
  staffId: string | null;
  at: Instant;
}

/** Stores a member's card after a change, with the change's own rows and a line of history if it moved. */
export async function saveCard(
  { db, shop }: ShopContext,
  before: MemberView,
  after: MemberView,
  cause: Cause,
  rows: Pick<LedgerRows, 'newSale' | 'booking'> = {},
): Promise<MemberView> {
  const { revision } = shop;
  const theirs = { memberId: before.id, shopId: shop.id };
  const stamps = stampsOn(after.stampCard);
  const { freeUsed } = after.stampCard;
  const moved = {
    stamps: stamps - stampsOn(before.stampCard),
    freeUsed: freeUsed - before.stampCard.freeUsed,
  };
  const stampEntry =
    moved.stamps || moved.freeUsed
      ? { id: randomUUID(), ...theirs, ...moved, ...cause, revision }
      : undefined;
  const { foodPets, lastBought } = after;
  const lastSeenAt = later(before.lastSeenAt, cause.at);
  await db.saveLedgerRows({
    ...rows,
    stampEntry,
    card: { ...theirs, stamps, freeUsed, foodPets, lastBought, lastSeenAt, revision },
  });
  return { ...after, lastSeenAt, revision };
}

export async function adjustStamps(
  context: WriteContext,
  staffId: string,
  memberId: string,
  { id: name, stamps, reason }: { id?: string; stamps: number; reason: string },
) {
  const { db, now } = context;
  async function adjust(id: string, replaced = 0) {
    const current = await viewMember(context, memberId);
    const member = { ...current, stampCard: addStamps(current.stampCard, -replaced) };
    const held = stampsOn(member.stampCard);
    if (held + stamps < 0) throw invalid('stamps', `${member.name} has only ${plural(held, 'stamp')}`);
    await saveCard(
      context,
      member,
      { ...member, stampCard: addStamps(member.stampCard, stamps) },
      { id, reason, staffId, at: now },
    );
  }
  await context.create(db.stampEntries, name, {
    insert: adjust,
    async correct(id) {
      const entry = found(await db.stampEntries.first({ id }), 'Adjustment');
      await db.stampEntries.remove({ id });
      await adjust(id, entry.stamps);
    },
  });
}
