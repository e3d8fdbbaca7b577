import { idsOf } from '@/domain/lists';
import { ERASED } from '@/domain/merge';
import { notFound } from '@/domain/refusal';
import type { ShopContext } from '../shop-context';
import { endMembership } from './leave';
import { petRow } from './pets';
import { NOBODY } from './queries';
import { viewAnyMember } from './view';

/** What is left of a membership that was merged, erased or imported by mistake: a row for sales to point at. */
export const blankMembership = (revision: number) =>
  ({
    status: 'left',
    name: ERASED.memberName,
    phone: '',
    email: '',
    searchText: NOBODY,
    phoneKey: '',
    stamps: 0,
    freeUsed: 0,
    foodPets: {},
    lastBought: {},
    revision,
  }) as const;

/** Takes all that identifies a person or their pets out of this shop. Sales and visits stay, so the takings add up. */
export async function eraseMember(context: ShopContext, memberId: string) {
  const { db, shop } = context;
  const shopId = shop.id;
  const member = await viewAnyMember(context, memberId);
  if (member.mergedInto) throw notFound('Member');
  if (member.active) await endMembership(context, memberId, 'staff');

  const theirs = { memberId, shopId };
  const theirPets = { petId: { in: idsOf(member.allPets) }, shopId };
  for (const table of [db.clinicalNotes, db.custodyEvents, db.permissions, db.permissionLog])
    await table.remove(theirPets);
  for (const table of [db.cards, db.cardRequests, db.phoneLinks, db.stampEntries, db.reminders])
    await table.remove(theirs);
  await db.purchases.update(theirs, { memberName: ERASED.memberName, petName: null });
  for (const { id, mergedInto } of member.allPets)
    await db.pets.update(
      { id, shopId },
      { ...petRow(shopId, memberId, { id, name: ERASED.petName, species: 'other', gone: true }), mergedInto },
    );
  for (const where of [theirs, { mergedInto: memberId, shopId }])
    await db.memberships.update(where, { ...blankMembership(shop.revision), erased: true, importKey: null });
}
