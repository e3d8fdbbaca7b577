import { staffApi } from '@/domain/endpoints/staff';
import { conflict, invalid } from '@/domain/refusal';
import { byName } from '@/domain/search';
import { route } from '../http/route';
import { found, type ShopContext } from '../shop-context';
import type { Rows } from '../store';

const staffOf = async ({ db, shop }: ShopContext, id: string) =>
  found(await db.staff.first({ id, shopId: shop.id, deleted: false }), 'Staff member');

async function changeStaff(context: ShopContext, id: string, changes: Partial<Rows['staff']>) {
  const { db, shop } = context;
  const before = await staffOf(context, id);
  // Only the tablet can tell whether the old PIN has gone to someone else, and only from the digits.
  if (changes.active && !before.active && !changes.pinHash)
    throw invalid('pinHash', 'Choose a new PIN to bring someone back');
  await db.staff.update({ id }, changes);
  if (!(await db.staff.first({ shopId: shop.id, role: 'owner', active: true }))) {
    throw conflict('last_owner', 'A shop needs an owner. Make someone else an owner first.', 'role');
  }
}

export const staffRoutes = [
  route(staffApi.list, async ({ db, shop }) => ({
    items: byName(await db.staff.find({ shopId: shop.id, deleted: false })),
  })),

  route(staffApi.create, async (context, { body }) => {
    const id = await context.create(context.db.staff, body.id, {
      insert: (staffId) =>
        context.db.staff.insert({
          ...body,
          id: staffId,
          shopId: context.shop.id,
          active: true,
          deleted: false,
        }),
      correct: (staffId) => changeStaff(context, staffId, body),
    });
    return staffOf(context, id);
  }),

  route(staffApi.update, async (context, { params, body }) => {
    await context.once(() => changeStaff(context, params.id, body));
    return staffOf(context, params.id);
  }),

  route(staffApi.remove, async (context, { params }) => {
    const keep = await context.db.isReferenced(context.shop.id, 'staff', params.id);
    await context.once(() => changeStaff(context, params.id, { active: false, deleted: !keep }));
    return { outcome: keep ? 'archived' : 'deleted' } as const;
  }),

  route(staffApi.resetPin, async (context, { params, body }) => {
    if (!(await context.deps.signIn.isPassword(context.shop.accountId, body.password)))
      throw invalid('password', 'That is not the owner’s password');
    return context.batch(async (locked) => {
      await locked.once(() => changeStaff(locked, params.id, { pinHash: body.pinHash }));
      return staffOf(locked, params.id);
    });
  }),
];
