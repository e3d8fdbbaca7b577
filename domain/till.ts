import { isLive, isPaid } from './bookings';
import { dayOf, later, shiftDay } from './calendar';
import { applyToLedger, LEDGER_DAYS } from './ledger';
import { sortBy } from './lists';
import { canUseFree, quote, type SaleChoice, type Till } from './pricing';
import { petsAtHome, ringUp } from './sales';
import type { Booking } from './schemas/booking';
import { isService } from './schemas/catalogue';
import type { Member } from './schemas/member';

/** What only staff can settle about a sale. */
export type TillQuestion = { about: 'pet' } | { about: 'visit'; visits: Booking[] } | { about: 'free one' };

/** Visits done in the past week or booked up to a week ahead, and not paid for, by time. */
export function unpaidVisits({ shop, member, at }: Omit<Till, 'services'>): Booking[] {
  const today = dayOf(shop, at);
  const [first, last] = [shiftDay(today, -LEDGER_DAYS), shiftDay(today, LEDGER_DAYS)];
  return sortBy(member.visits, ({ startAt, id }) => startAt + id).filter((visit) => {
    const day = dayOf(shop, visit.startAt);
    return (
      isLive(visit) &&
      !isPaid(visit) &&
      (visit.status === 'done'
        ? dayOf(shop, later(visit.startAt, visit.changedAt)) >= first
        : day >= today && day <= last)
    );
  });
}

/** The pet that a sale is for, where that is certain. Goods need none. */
export function certainPet(member: Member, { item, petId, booking }: SaleChoice): SaleChoice['petId'] {
  if (booking) return booking.petId;
  if (!isService(item) && !item.isFood) return null;
  if (petId !== undefined) return petId;
  const pets = petsAtHome(member);
  return pets.length > 1 ? pets.find(({ id }) => id === member.foodPets[item.id])?.id : (pets[0]?.id ?? null);
}

/** Today's unpaid visit for this very service and, if one is named, this pet. */
export const matchingVisit = (till: Omit<Till, 'services'>, { item, petId }: SaleChoice) =>
  unpaidVisits(till).find(
    (visit) =>
      visit.serviceId === item.id &&
      (!petId || visit.petId === petId) &&
      dayOf(till.shop, visit.startAt) === dayOf(till.shop, till.at),
  );

/** The pet's visits that this sale might replace: this service on another day, or another stamp service today. */
function similarVisits(till: Till, { item, petId }: SaleChoice) {
  const earnsStamp = (id: string) => till.services.some((service) => service.id === id && service.earnsStamp);
  const today = dayOf(till.shop, till.at);
  return unpaidVisits(till).filter(
    (visit) =>
      visit.petId === petId &&
      (visit.serviceId === item.id ||
        (earnsStamp(item.id) && earnsStamp(visit.serviceId) && dayOf(till.shop, visit.startAt) === today)),
  );
}

/** Fills in what is certain, as far as the first thing that is not. */
function settle(till: Till, given: SaleChoice): { choice: SaleChoice; question?: TillQuestion } {
  const choice = { ...given, petId: certainPet(till.member, given) };
  if (choice.petId === undefined) return { choice, question: { about: 'pet' } };
  if (choice.booking === undefined) {
    const [match, visits] = [matchingVisit(till, choice), similarVisits(till, choice)];
    if (!match && visits.length > 0) return { choice, question: { about: 'visit', visits } };
    choice.booking = match ?? null;
  }
  // Another tablet may have changed the visit since it was chosen.
  choice.booking = till.member.visits.find(({ id }) => id === choice.booking?.id) ?? choice.booking;
  return choice.useFree === undefined && canUseFree(till.member, choice)
    ? { choice, question: { about: 'free one' } }
    : { choice };
}

/** Two baths are two sales, since each has its own pet, visit and stamp. Two bags are one. */
export const splitQuantity = (choice: SaleChoice): SaleChoice[] =>
  isService(choice.item)
    ? Array.from({ length: choice.quantity ?? 1 }, () => ({ ...choice, quantity: 1 }))
    : [choice];

/** What selling these would record, each priced after the one before, with whatever must be asked first. */
export function planSales(till: Till, choices: readonly SaleChoice[]) {
  let { member } = till;
  return choices.map((given, index) => {
    const buyer = { ...till, member };
    const { choice, question } = settle(buyer, given);
    const change = ringUp(buyer, choice, quote(buyer, choice), { id: `planned ${index}`, staffId: '' });
    member = applyToLedger(member, change);
    return { choice, question, change, cardBefore: buyer.member.stampCard };
  });
}
export type PlannedSale = ReturnType<typeof planSales>[number];
