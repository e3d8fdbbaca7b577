import { randomUUID } from 'node:crypto';
import { staffApi } from '@/domain/endpoints/staff';
import { conflict, invalid } from '@/domain/refusal';
import { byName } from '@/domain/search';
import { type Desk, found } from '../desk';
import { lockFor } from '../http/access';
import { route } from '../http/route';
import type { Rows } from '../store';

const staffOf = async ({ db, shop }: Desk, id: string) =>
  found(await db.staff.first({ id, shopId: shop.id, deleted: false }), 'Staff member');

async function changeStaff(desk: Desk, id: string, changes: Partial<Rows['staff']>) {
  const { db, shop } = desk;
  const before = await staffOf(desk, id);
  // Only the tablet can tell whether the old PIN has gone to someone else, and only from the digits.
  if (changes.active && !before.active && !changes.pinHash)
    throw invalid('pinHash', 'Choose a new PIN to bring someone back');
  await db.staff.update({ id }, changes);
  if (!(await db.staff.first({ shopId: shop.id, role: 'owner', active: true }))) {
    throw conflict('last_owner', 'A shop needs an owner. Make someone else an owner first.', 'role');
  }
  return { ...before, ...changes };
}

async function hasHistory({ db, shop }: Desk, staffId: string) {
  const shopId = shop.id;
  return Boolean(
    (await db.purchases.first({ shopId, staffId })) ??
    (await db.bookings.first({ shopId, updatedBy: staffId })) ??
    (await db.stampEntries.first({ shopId, staffId })) ??
    (await db.purchases.first({ shopId, voidedBy: staffId })) ??
    (await db.clinicalNotes.first({ shopId, staffId })) ??
    (await db.custodyEvents.first({ shopId, staffId })) ??
    (await db.phoneLinks.first({ shopId, staffId })),
  );
}

export const staffRoutes = [
  route(staffApi.list, async ({ db, shop }) => ({
    items: byName(await db.staff.find({ shopId: shop.id, deleted: false })),
  })),

  route(staffApi.create, async (desk, { body }) => {
    const id = await desk.once(async () => {
      const staff = { ...body, id: randomUUID(), shopId: desk.shop.id, active: true, deleted: false };
      await desk.db.staff.insert(staff);
      return staff.id;
    });
    return staffOf(desk, id);
  }),

  route(staffApi.update, (desk, { params, body }) => changeStaff(desk, params.id, body)),

  route(staffApi.remove, async (desk, { params }) => {
    const keep = await hasHistory(desk, params.id);
    await changeStaff(desk, params.id, { active: false, deleted: !keep });
    return { outcome: keep ? 'archived' : 'deleted' } as const;
  }),

  route(staffApi.resetPin, async (desk, { params, body }) => {
    const { signIn, store } = desk.parts;
    if (!(await signIn.isPassword(desk.shop.accountId, body.password)))
      throw invalid('password', 'That is not the owner’s password');
    return store.transact(async (db) => {
      await lockFor(staffApi.resetPin, db, desk.shop.accountId);
      return changeStaff({ ...desk, db }, params.id, { pinHash: body.pinHash });
    });
  }),
];
