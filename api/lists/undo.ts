import { NIL } from 'uuid';
import { idsOf } from '@/domain/lists';
import { ERASED } from '@/domain/merge';
import type { StaffCaller } from '../http/route';
import { blankMembership } from '../members/erase';
import { found, type ShopContext } from '../shop-context';
import type { Table } from '../store';
import { inBatches } from './importer';

/** Blanks those with no visit, sale, card, record or merge since. The rows stay, for a sale that a tablet has yet to send. */
async function removeMembers({ db, shop: { id: shopId, revision } }: ShopContext, ids: string[]) {
  const among = { memberId: { in: ids }, shopId };
  const pets = await db.pets.find(among, { only: ['id', 'memberId'] });
  const permitted = await db.permissions.find({ petId: { in: idsOf(pets) }, shopId }, { only: ['petId'] });
  const used = new Set<string | null>(
    pets.filter(({ id }) => permitted.some(({ petId }) => petId === id)).map(({ memberId }) => memberId),
  );
  for (const table of [db.bookings, db.purchases, db.cards] as Table<{ memberId: string; shopId: string }>[])
    for (const { memberId } of await table.find(among, { only: ['memberId'] })) used.add(memberId);
  for (const { mergedInto, memberId } of await db.memberships.find(
    { shopId, mergedInto: { gt: NIL } },
    { only: ['mergedInto', 'memberId'] },
  ))
    used.add(mergedInto).add(memberId);

  const unused = ids.filter((id) => !used.has(id));
  const theirs = { memberId: { in: unused }, shopId };
  for (const table of [db.cardRequests, db.phoneLinks, db.stampEntries, db.reminders])
    await table.remove(theirs);
  await db.pets.update(theirs, {
    name: ERASED.petName,
    breed: null,
    birthDate: null,
    warning: '',
    note: '',
    gone: true,
  });
  await db.memberships.update(theirs, { ...blankMembership(revision), importKey: null });
  return unused.length;
}

async function removeProducts({ db }: ShopContext, ids: string[]) {
  const sold = new Set(
    (await db.purchases.find({ productId: { in: ids } }, { only: ['productId'] })).map(
      ({ productId }) => productId,
    ),
  );
  return db.products.update(
    { id: { in: ids.filter((id) => !sold.has(id)) } },
    { archived: true, deleted: true },
  );
}

export async function undoImport({ db, shop, batch }: StaffCaller, importId: string) {
  const { kind } = found(await db.imports.first({ id: importId, shopId: shop.id }), 'Import');
  // Marking it first stops an import that is still running.
  await batch((context) => context.once(() => context.db.imports.update({ id: importId }, { undone: true })));
  const added = { shopId: shop.id, importId };
  const ids =
    kind === 'members'
      ? (await db.memberships.find(added, { only: ['memberId'] })).map(({ memberId }) => memberId)
      : idsOf(await db.products.find(added, { only: ['id'] }));
  let removed = 0;
  for (const some of inBatches(ids))
    removed += await batch((context) => (kind === 'members' ? removeMembers : removeProducts)(context, some));
  await batch((context) => context.db.imports.update({ id: importId }, { added: 0 }));
  return { removed, kept: ids.length - removed };
}
