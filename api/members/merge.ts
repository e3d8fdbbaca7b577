import { later } from '@/domain/calendar';
import { habitsAfter } from '@/domain/habits';
import { groupBy, idsOf } from '@/domain/lists';
import { likelyPairs, mergedCard, type PetPair, prevailing } from '@/domain/merge';
import { invalid, notFound } from '@/domain/refusal';
import { REMINDER_KINDS } from '@/domain/schemas/reminder';
import { stampsOn } from '@/domain/stamps';
import { dotted } from '@/domain/wording';
import { refreshReminder } from '../reminders/refresh';
import { found, type ShopContext } from '../shop-context';
import type { Rows } from '../store';
import { saveMember } from './contact';
import { blankMembership } from './erase';
import { checkPetCount } from './pets';
import { type MemberView, viewAnyMember, viewMember } from './view';

async function mergePets(
  { db, shop: { id: shopId } }: ShopContext,
  kept: Rows['pets'],
  merged: Rows['pets'],
) {
  const both = { petId: { in: [kept.id, merged.id] }, shopId };
  const answers = groupBy(await db.permissions.find(both), ({ scope }) => scope);
  await db.permissions.remove(both);
  for (const held of answers.values())
    await db.permissions.insert({ ...(prevailing(held) ?? held[0]), petId: kept.id });

  await db.reminders.remove({ petId: merged.id, shopId, sentAt: null });
  for (const table of [
    db.bookings,
    db.purchases,
    db.reminders,
    db.clinicalNotes,
    db.custodyEvents,
    db.permissionLog,
  ])
    await table.update({ petId: merged.id, shopId }, { petId: kept.id });

  const lastEvent = await db.custodyEvents.first(
    { petId: kept.id, shopId },
    { orderBy: ['revision'], descending: true },
  );
  await db.pets.update(
    { id: kept.id, shopId },
    {
      importedBathAt: kept.importedBathAt ?? merged.importedBathAt,
      breed: kept.breed ?? merged.breed,
      birthDate: kept.birthDate ?? merged.birthDate,
      warning: dotted(...new Set([kept.warning, merged.warning])),
      note: [...new Set([kept.note, merged.note])].join('\n').trim(),
      gone: kept.gone && merged.gone,
      otherTagCodes: [...kept.otherTagCodes, merged.tagCode, ...merged.otherTagCodes],
      lastCustody: lastEvent?.kind ?? null,
    },
  );
  for (const where of [{ id: merged.id }, { mergedInto: merged.id }])
    await db.pets.update({ ...where, shopId }, { mergedInto: kept.id, lastCustody: null });
}

/** Makes two of this shop's members one. The merged one stays as a pointer, for sales that a tablet still holds. */
export async function mergeMembers(
  context: ShopContext,
  keptId: string,
  mergedId: string,
  chosen?: readonly PetPair[],
) {
  const { db, shop, now } = context;
  const shopId = shop.id;
  if (keptId === mergedId) throw invalid('memberId', 'Choose two different members.');
  const [kept, merged] = [await viewMember(context, keptId), await viewAnyMember(context, mergedId)];
  if (merged.mergedInto === keptId) return;
  if (merged.mergedInto || merged.erased) throw notFound('Member');
  const pairs = chosen ?? likelyPairs(kept.pets, merged.pets);
  if (new Set(pairs.flatMap(({ keep, merge }) => [keep, merge])).size < pairs.length * 2)
    throw invalid('pets', 'Pair each pet only once.');
  checkPetCount(kept.pets.length + merged.pets.length - pairs.length);

  const petOn = ({ pets }: MemberView, id: string) =>
    found(
      pets.find((each) => each.id === id),
      'Pet',
    );
  for (const { keep, merge } of pairs) await mergePets(context, petOn(kept, keep), petOn(merged, merge));

  // A member has one code for an offer, so where both have one the merged member's ends.
  const theirs = { memberId: mergedId, shopId };
  const offerIds = (await db.codes.find({ memberId: keptId, shopId })).map(({ offerId }) => offerId);
  const movable = (await db.codes.find(theirs)).filter(
    ({ offerId }) => !offerId || !offerIds.includes(offerId),
  );
  await db.codes.update({ id: { in: idsOf(movable) } }, { memberId: keptId });
  await db.codes.update({ ...theirs, expiresAt: { gt: now } }, { expiresAt: now });

  for (const table of [
    db.pets,
    db.bookings,
    db.purchases,
    db.reminders,
    db.stampEntries,
    db.cards,
    db.cardRequests,
    db.phoneLinks,
  ])
    await table.update(theirs, { memberId: keptId });
  for (const where of [theirs, { mergedInto: mergedId, shopId }])
    await db.memberships.update(where, { ...blankMembership(shop.revision), mergedInto: keptId });

  const card = mergedCard(kept.stampCard, merged.stampCard);
  const sales = await db.purchases.find(
    { memberId: keptId, shopId, voidedAt: null },
    { orderBy: ['createdAt'] },
  );
  await db.memberships.update(
    { memberId: keptId, shopId },
    {
      stamps: stampsOn(card),
      freeUsed: card.freeUsed,
      lastSeenAt: later(kept.lastSeenAt, merged.lastSeenAt),
      ...sales.reduce(habitsAfter, { lastBought: {}, foodPets: {} }),
    },
  );
  await saveMember(context, keptId, {
    phone: kept.phone || merged.phone,
    email: kept.email || merged.email,
    wantsReminders: kept.wantsReminders && merged.wantsReminders,
    wantsOffers: kept.wantsOffers && merged.wantsOffers,
  });

  const member = await viewMember(context, keptId);
  for (const { keep } of pairs)
    for (const kind of REMINDER_KINDS) await refreshReminder(context, member, keep, kind);
}
