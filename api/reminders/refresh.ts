import { randomUUID } from 'node:crypto';
import { type Instant, plusDays } from '@/domain/calendar';
import { bathDue, type Due, foodDue } from '@/domain/reminders';
import { petsAtHome } from '@/domain/sales';
import type { ReminderKind } from '@/domain/schemas/reminder';
import type { MemberView } from '../members/view';
import type { ShopContext } from '../shop-context';
import type { Rows } from '../store';
import type { PetAtShop } from './queries';

/** A bath from before the shop moved in counts like a walk-in. */
export const importedBaths = (pets: readonly Rows['pets'][]) =>
  pets.flatMap(({ id, importedBathAt }) => (importedBathAt ? [{ id, createdAt: importedBathAt }] : []));

async function historyOf(
  { db, shop }: ShopContext,
  { pets }: MemberView,
  pet: PetAtShop,
  kind: ReminderKind,
) {
  if (kind === 'food') {
    const { reminders, sales } = await db.foodHistory(pet);
    return { reminders, due: foodDue(shop, sales) };
  }
  const { reminders, bookings, walkIns } = await db.bathHistory(pet);
  return {
    reminders,
    due: bathDue(shop, bookings, [...walkIns, ...importedBaths(pets.filter(({ id }) => id === pet.petId))]),
  };
}

export const reminderRow = (pet: PetAtShop, kind: ReminderKind, due: Due): Rows['reminders'] => ({
  id: randomUUID(),
  ...pet,
  kind,
  ...due,
  claimedUntil: null,
  failures: 0,
  sentAt: null,
});

/** Makes a pet's pending reminder match its history. One that was already sent is not raised again. */
export async function refreshReminder(
  context: ShopContext,
  member: MemberView,
  petId: string,
  kind: ReminderKind,
) {
  const { db, shop } = context;
  const pet = { memberId: member.id, shopId: shop.id, petId };
  const { reminders, due } = await historyOf(context, member, pet, kind);
  const pending = reminders.find(({ sentAt }) => !sentAt);
  const wanted = member.active && petsAtHome(member).some(({ id }) => id === petId);
  if (!due || !wanted || reminders.some(({ sourceId, sentAt }) => sentAt && sourceId === due.sourceId)) {
    if (pending) await db.reminders.remove({ id: pending.id, sentAt: null });
  } else if (pending?.sourceId === due.sourceId) {
    // If a push has just sent it, this changes nothing.
    await db.reminders.update({ id: pending.id, sentAt: null }, { ...due, failures: 0 });
  } else await db.savePendingReminder(reminderRow(pet, kind, due));
}

/** A member's unsent reminders that no upcoming booking holds back, soonest first. */
export const pendingReminders = ({ db, shop, now }: ShopContext, memberId: string) =>
  db.reminders.find(
    { memberId, shopId: shop.id, sentAt: null, heldUntil: { notAfter: now } },
    { orderBy: ['dueAt', 'id'] },
  );

/** A booking that nobody has marked holds a reminder back for a day more, or it could arrive while the dog is in the bath. */
export const heldNoLaterThan = (now: Instant) => plusDays(now, -1);
