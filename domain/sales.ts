import { withinUndo } from './bookings';
import { dayOf, type Instant, type Zoned } from './calendar';
import type { SaleChange } from './ledger';
import type { Price, SaleChoice, Till } from './pricing';
import type { Booking } from './schemas/booking';
import { BATH_KINDS, isService, type Item } from './schemas/catalogue';
import type { Pet } from './schemas/pet';
import type { Purchase } from './schemas/purchase';
import type { ReminderKind } from './schemas/reminder';
import type { Role } from './schemas/staff';

export const petsAtHome = <Owned extends Pet>({ pets }: { pets: Owned[] }) => pets.filter((pet) => !pet.gone);

function reminderKindOf(item: Item): ReminderKind | null {
  if (isService(item)) return BATH_KINDS.includes(item.kind) ? 'bath' : null;
  return item.isFood ? 'food' : null;
}

export function describeReason({ reason, discountPct }: Pick<Purchase, 'reason' | 'discountPct'>): string {
  return {
    list: 'Full price',
    member: `Member discount, ${discountPct}%`,
    offer: `Offer, ${discountPct}%`,
    free: 'Free one',
  }[reason];
}

/** The record of a sale, for exactly the pet, the visit and the price that it is given. */
export function ringUp(
  till: Omit<Till, 'services'>,
  choice: SaleChoice,
  price: Price,
  { id, staffId }: Pick<Purchase, 'id' | 'staffId'>,
): SaleChange {
  const { item, quantity = 1, booking = null } = choice;
  const pet = till.member.pets.find((each) => each.id === choice.petId);
  const purchase: Purchase = {
    id,
    shopId: till.shop.id,
    memberId: till.member.id,
    memberName: till.member.name,
    petId: pet?.id ?? null,
    petName: pet?.name ?? null,
    serviceId: isService(item) ? item.id : null,
    productId: isService(item) ? null : item.id,
    itemName: booking?.serviceId === item.id ? booking.serviceName : item.name,
    bookingId: booking?.id ?? null,
    packDays: !isService(item) && item.isFood ? (choice.packDays ?? item.defaultPackDays) : null,
    quantity,
    ...price,
    codeId: till.member.codes.find(({ offerId }) => offerId && offerId === price.offerId)?.id ?? null,
    chargedCents: price.totalCents,
    check: null,
    needsCheck: false,
    checkedBy: null,
    earnsStamp: isService(item) && item.earnsStamp,
    reminds: reminderKindOf(item),
    staffId,
    createdAt: till.at,
    voidedAt: null,
    voidedBy: null,
  };
  return { kind: 'sale', purchase, booking };
}

/** Whether a walk-in sale could be the payment for this visit. Only staff can say whether it is. */
export const couldPayFor = (
  shop: Zoned,
  sale: Purchase,
  visit: Pick<Booking, 'petId' | 'serviceId' | 'startAt'>,
) =>
  !sale.voidedAt &&
  !sale.bookingId &&
  sale.petId === visit.petId &&
  sale.serviceId === visit.serviceId &&
  dayOf(shop, sale.createdAt) === dayOf(shop, visit.startAt);

/** Anyone may undo a sale for 10 minutes, and the owner after that. */
export const roleToVoid = (purchase: Purchase, at: Instant): Role =>
  withinUndo(purchase.createdAt, at) ? 'staff' : 'owner';

export const standing = (sales: readonly Purchase[]) => sales.filter(({ voidedAt }) => !voidedAt);

/** What was charged, without the voided sales. */
export const takings = (sales: readonly Purchase[]) =>
  standing(sales).reduce((sum, sale) => sum + sale.chargedCents, 0);
