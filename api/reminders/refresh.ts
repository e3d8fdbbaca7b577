import { randomUUID } from 'node:crypto';
import { bathDue, type Due, foodDue } from '@/domain/reminders';
import { petsAtHome } from '@/domain/sales';
import { BATH_KINDS } from '@/domain/schemas/catalogue';
import type { ReminderKind } from '@/domain/schemas/reminder';
import type { MemberView } from '../members/view';
import type { ShopContext } from '../shop-context';
import type { Range, Rows, Where } from '../store';

type OnePet = { memberId: string; shopId: string; petId: string };

const WORK_OUT: Record<ReminderKind, (context: ShopContext, pet: OnePet) => Promise<Due | null>> = {
  async food({ db, shop }, pet) {
    return foodDue(
      shop,
      await db.purchases.find(
        { ...pet, reminds: 'food', voidedAt: null },
        { only: ['id', 'productId', 'itemName', 'packDays', 'quantity', 'createdAt'] },
      ),
    );
  },
  async bath({ db, shop }, pet) {
    const services = await db.services.find({ shopId: shop.id }, { only: ['id', 'kind'] });
    const bookings = await db.bookings.find(pet, {
      only: ['id', 'serviceId', 'status', 'startAt', 'changedAt', 'payments'],
    });
    const baths = bookings.filter(({ serviceId }) =>
      services.some(({ id, kind }) => id === serviceId && BATH_KINDS.includes(kind)),
    );
    const sales = await db.purchases.find(
      { ...pet, reminds: 'bath', voidedAt: null },
      { only: ['id', 'bookingId', 'createdAt'] },
    );
    return bathDue(
      shop,
      baths,
      sales.filter(({ bookingId }) => !baths.some(({ id }) => id === bookingId)),
    );
  },
};

/** Makes a pet's pending reminder match its history. One that was already sent is not raised again. */
export async function refreshReminder(
  context: ShopContext,
  member: MemberView,
  petId: string,
  kind: ReminderKind,
) {
  const { db, shop } = context;
  const pet = { memberId: member.id, shopId: shop.id, petId };
  const wanted = member.active && petsAtHome(member).some(({ id }) => id === petId);
  const due = wanted ? await WORK_OUT[kind](context, pet) : null;

  const stored = await db.reminders.find(
    { petId, shopId: shop.id, kind },
    { only: ['id', 'sourceId', 'sentAt'] },
  );
  const same = stored.find(({ sourceId }) => sourceId === due?.sourceId);
  const pending = stored.find(({ sentAt }) => !sentAt);
  if (pending && pending !== same) await db.reminders.remove({ id: pending.id, sentAt: null });
  if (due && same) await db.reminders.update({ id: same.id, sentAt: null }, due);
  if (due && !same)
    await db.reminders.insert({ id: randomUUID(), ...pet, kind, ...due, claimedUntil: null, sentAt: null });
}

/** Unsent reminders that no upcoming booking holds back, soonest first. */
export const pendingReminders = (
  { db, shop, now }: ShopContext,
  where: Where<Rows['reminders']>,
  range?: Range<Rows['reminders']>,
) =>
  db.reminders.find(
    { ...where, shopId: shop.id, sentAt: null, heldUntil: { notAfter: now } },
    { orderBy: ['dueAt', 'id'], ...range },
  );
