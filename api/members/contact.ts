import { searchColumns } from '@/domain/member-search';
import type { Choices, ContactInput } from '@/domain/schemas/member';
import { byName } from '@/domain/search';
import type { ShopContext } from '../shop-context';
import { activeMembership } from './view';

export const petsOf = async ({ db, shop }: ShopContext, memberId: string) =>
  byName(await db.pets.find({ memberId, shopId: shop.id, mergedInto: null }));

/** Stores any new details, and tells the shop's search and tablets that the member or their pets changed. */
export async function saveMember(
  context: ShopContext,
  memberId: string,
  changes: Partial<ContactInput & Choices> = {},
) {
  const { db, shop } = context;
  const membership = await activeMembership(context, memberId);
  const { name = membership.name, phone = membership.phone, email, wantsReminders, wantsOffers } = changes;
  await db.memberships.update(
    { id: membership.id },
    {
      name,
      phone,
      email,
      wantsReminders,
      wantsOffers,
      ...searchColumns({ name, phone }, await petsOf(context, memberId), shop.country),
      revision: shop.revision,
    },
  );
}
