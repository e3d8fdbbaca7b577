import { isPaid, withinUndo } from './bookings';
import type { Instant } from './calendar';
import { formatMoney } from './money';
import { type Quote, quote, type SaleChoice, type Till } from './pricing';
import { BATH_KINDS, isService, type Item } from './schemas/catalogue';
import type { Member } from './schemas/member';
import type { Pet } from './schemas/pet';
import type { Purchase } from './schemas/purchase';
import type { ReminderKind } from './schemas/reminder';
import type { Role } from './schemas/staff';

export const ALREADY_PAID = 'This visit had already been paid for.';
export const NO_FREE_ONE = 'There was no free one left to use.';

export const petsAtHome = ({ pets }: Pick<Member, 'pets'>) => pets.filter((pet) => !pet.gone);

/** The reminder that selling this sets, which is also why the sale needs a pet. */
function reminderKindOf(item: Item): ReminderKind | null {
  if (isService(item)) return BATH_KINDS.includes(item.kind) ? 'bath' : null;
  return item.isFood ? 'food' : null;
}

function petOf(member: Member, { item, petId }: SaleChoice, { booking }: Quote): Pet | undefined {
  const named = petId ?? booking?.petId;
  if (named) return member.pets.find((pet) => pet.id === named);
  const pets = petsAtHome(member);
  return pets.length === 1 ? pets[0] : pets.find((pet) => pet.id === member.foodPets[item.id]);
}

/** Whether only a scanned tag, or asking "Which pet?", can tell who a food or bath sale is for. */
export const needsPet = (till: Till, choice: SaleChoice) =>
  reminderKindOf(choice.item) !== null &&
  petsAtHome(till.member).length > 1 &&
  !petOf(till.member, choice, quote(till, choice));

export function describeReason({ reason, discountPct }: Pick<Purchase, 'reason' | 'discountPct'>): string {
  return {
    list: 'Full price',
    member: `Member discount, ${discountPct}%`,
    offer: `Offer, ${discountPct}%`,
    free: 'Free one',
  }[reason];
}

function whyCheck({ shop }: Till, choice: SaleChoice, priced: Quote, chargedCents: number): string | null {
  if (priced.booking && isPaid(priced.booking)) return ALREADY_PAID;
  if (chargedCents === priced.totalCents) return null;
  const money = (cents: number) => formatMoney(cents, shop.currency);
  const terms = `${money(priced.unitPriceCents)} with ${priced.discountPct ? `${priced.discountPct}% off` : 'no discount'}`;
  const cause =
    choice.useFree && priced.reason !== 'free'
      ? NO_FREE_ONE
      : `The price or discount had changed to ${terms}.`;
  return `${cause} Charged ${money(chargedCents)} instead of ${money(priced.totalCents)}.`;
}

/** The record of a sale. The tablet shows it at once, and the server works it out again from what it knows. */
export function ringUp(
  till: Till,
  choice: SaleChoice,
  tap: { id: string; staffId: string; chargedCents?: number },
) {
  const { item } = choice;
  const priced = quote(till, choice);
  const { booking, canUseFree, ...figures } = priced;
  const pet = petOf(till.member, choice, priced);
  const chargedCents = tap.chargedCents ?? priced.totalCents;
  const purchase: Purchase = {
    id: tap.id,
    shopId: till.shop.id,
    memberId: till.member.id,
    memberName: till.member.name,
    petId: pet?.id ?? null,
    petName: pet?.name ?? null,
    serviceId: isService(item) ? item.id : null,
    productId: isService(item) ? null : item.id,
    itemName: item.name,
    bookingId: booking?.id ?? null,
    packDays: !isService(item) && item.isFood ? (choice.packDays ?? item.defaultPackDays) : null,
    ...figures,
    chargedCents,
    check: whyCheck(till, choice, priced, chargedCents),
    earnsStamp: isService(item) && item.earnsStamp,
    reminds: reminderKindOf(item),
    staffId: tap.staffId,
    createdAt: till.at,
    voidedAt: null,
    voidedBy: null,
  };
  return { purchase, booking };
}

/** Anyone may undo a sale for 10 minutes, and the owner after that. */
export const roleToVoid = (purchase: Purchase, at: Instant): Role =>
  withinUndo(purchase.createdAt, at) ? 'staff' : 'owner';

export const standing = (sales: readonly Purchase[]) => sales.filter(({ voidedAt }) => !voidedAt);

/** What was charged, without the voided sales. */
export const takings = (sales: readonly Purchase[]) =>
  standing(sales).reduce((sum, sale) => sum + sale.chargedCents, 0);
