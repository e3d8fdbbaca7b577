import { randomUUID } from 'node:crypto';
import { type Instant, later } from '@/domain/calendar';
import { invalid } from '@/domain/refusal';
import { addStamps, stampsOn } from '@/domain/stamps';
import { plural } from '@/domain/wording';
import type { ShopContext } from '../shop-context';
import { type MemberView, viewMember } from './view';

interface Cause {
  reason: string;
  staffId: string | null;
  at: Instant;
}

/** Stores a member's card after a change, with a line of history if it moved. Nothing else writes a card. */
export async function saveCard(
  { db, shop }: ShopContext,
  before: MemberView,
  after: MemberView,
  cause: Cause,
): Promise<MemberView> {
  const { revision } = shop;
  const theirs = { memberId: before.id, shopId: shop.id };
  const stamps = stampsOn(after.stampCard);
  const { freeUsed } = after.stampCard;
  const moved = {
    stamps: stamps - stampsOn(before.stampCard),
    freeUsed: freeUsed - before.stampCard.freeUsed,
  };
  if (moved.stamps || moved.freeUsed)
    await db.stampEntries.insert({ id: randomUUID(), ...theirs, ...moved, ...cause, revision });
  const lastSeenAt = later(before.lastSeenAt, cause.at);
  await db.memberships.update(theirs, {
    stamps,
    freeUsed,
    foodPets: after.foodPets,
    lastBought: after.lastBought,
    lastSeenAt,
    revision,
  });
  return { ...after, lastSeenAt, revision };
}

export async function adjustStamps(
  context: ShopContext,
  staffId: string,
  memberId: string,
  { stamps, reason }: { stamps: number; reason: string },
) {
  const member = await viewMember(context, memberId);
  const held = stampsOn(member.stampCard);
  if (held + stamps < 0) throw invalid('stamps', `${member.name} has only ${plural(held, 'stamp')}`);
  await saveCard(
    context,
    member,
    { ...member, stampCard: addStamps(member.stampCard, stamps) },
    { reason, staffId, at: context.now },
  );
  return memberId;
}
