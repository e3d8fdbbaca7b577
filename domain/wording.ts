import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';
import { type Day, dayOf, type Instant, shiftDay } from './calendar';
import { formatDay, formatTime, type Local } from './formats';
import type { BookingStatus } from './schemas/booking';
import type { ServiceKind } from './schemas/catalogue';
import type { StampCard } from './schemas/member';
import type { Scope } from './schemas/permission';
import type { Pet, Species } from './schemas/pet';
import type { Purchase } from './schemas/purchase';
import type { ReminderKind } from './schemas/reminder';
import type { Role } from './schemas/staff';
import { CARD_SIZE, freeOnes, freeOnesOwed } from './stamps';

export const STATUS_WORDS: Record<BookingStatus, string> = {
  booked: 'Booked',
  done: 'Done',
  no_show: 'No-show',
  cancelled: 'Cancelled',
};

export const SPECIES_WORDS: Record<Species, string> = {
  dog: 'Dog',
  cat: 'Cat',
  rabbit: 'Rabbit',
  bird: 'Bird',
  other: 'Other',
};

export const KIND_WORDS: Record<ServiceKind, string> = {
  bath: 'Bath',
  grooming: 'Grooming',
  consultation: 'Consultation',
  other: 'Other',
};

export const ROLE_WORDS: Record<Role, { label: string; hint: string }> = {
  owner: { label: 'Owner', hint: 'Everything, with Settings' },
  staff: { label: 'Staff', hint: 'Diary, sales and members' },
  clinician: { label: 'Clinician', hint: 'The counter, and clinical notes' },
};

export const plural = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;

/** What to call someone: "Zoë", but "Dr Osei". */
export const firstName = (name: string) =>
  name.split(' ', /^(dr|mr|mrs|ms|miss)\b\.? /i.test(name) ? 2 : 1).join(' ');

/** "45 min", "1 h 30" */
export const nameDuration = (minutes: number) =>
  minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60 || ''}`.trim();

/** "Today", "Tomorrow", "Yesterday", "Sat 9 Jan" or, in another year, "9 Jan 2026". */
export function nameDay(shop: Local, day: Day, today: Day): string {
  if (day === today) return 'Today';
  if (day === shiftDay(today, 1)) return 'Tomorrow';
  if (day === shiftDay(today, -1)) return 'Yesterday';
  return day.slice(0, 4) === today.slice(0, 4) ? formatDay(shop, day) : formatDay(shop, day, 'd MMM yyyy');
}

/** "9 days ago", for any day before yesterday. */
export function nameAge(day: Day, today: Day) {
  const days = differenceInCalendarDays(parseISO(today), parseISO(day));
  return days > 1 ? `${days} days ago` : undefined;
}

/** "Today, 11:30" */
export const nameMoment = (shop: Local, at: Instant, today: Day) =>
  `${nameDay(shop, dayOf(shop, at), today)}, ${formatTime(shop, at)}`;

/** For the middle of a sentence: "today at 11:30", "on Sat 9 Jan at 11:30". */
export function nameWhen(shop: Local, at: Instant, today: Day) {
  const day = nameDay(shop, dayOf(shop, at), today);
  return `${/\d/.test(day) ? `on ${day}` : day.toLowerCase()} at ${formatTime(shop, at)}`;
}

export const paysFor = (shop: Local, startAt: Instant, today: Day) =>
  `Pays for the ${dayOf(shop, startAt) === today ? formatTime(shop, startAt) : formatDay(shop, dayOf(shop, startAt))} visit`;

/** "17:00" today, and otherwise "Sun 10 Jan, 17:00". */
export const nameTime = (shop: Local, at: Instant, today: Day) =>
  dayOf(shop, at) === today
    ? formatTime(shop, at)
    : `${formatDay(shop, dayOf(shop, at))}, ${formatTime(shop, at)}`;

/** "Beagle · 4 years" */
export function describePet(pet: Pick<Pet, 'species' | 'breed' | 'birthDate'>, today: Day): string {
  const kind = pet.breed ?? (pet.species === 'other' ? 'Pet' : SPECIES_WORDS[pet.species]);
  if (!pet.birthDate) return kind;
  const months = differenceInMonths(parseISO(today), parseISO(pet.birthDate));
  if (months < 1) return `${kind} · newborn`;
  return `${kind} · ${months < 12 ? plural(months, 'month') : plural(Math.floor(months / 12), 'year')}`;
}

/** "Bath for Nala", "2 × Rope toy" */
export const saleTitle = ({
  itemName,
  petName,
  quantity,
}: Pick<Purchase, 'itemName' | 'petName' | 'quantity'>) =>
  `${quantity > 1 ? `${quantity} × ` : ''}${itemName}${petName ? ` for ${petName}` : ''}`;

export const reminderSentence = (kind: ReminderKind, petName: string) =>
  kind === 'food' ? `${petName}’s food is running low` : `${petName} is due for a bath`;

export const TENTH_IS_FREE = 'The tenth visit is free';

/** What a card means for the next visits. */
export function describeCard(card: StampCard): string {
  if (freeOnes(card) > 0) return `${plural(freeOnes(card), 'free one')} to use`;
  if (freeOnesOwed(card) > 0) return 'This card repays a free one already used';
  const toPay = CARD_SIZE - 1 - card.count;
  return toPay ? `${toPay} more, then the tenth is free` : 'The next one is free';
}

export const memberPerks = (discountPct: number) => [
  ...(discountPct ? [`${discountPct}% off, every time`] : []),
  TENTH_IS_FREE,
  'A free tag for your pet',
];

export const petNames = (pets: readonly Pet[]) =>
  pets.flatMap(({ name, gone }) => (gone ? [] : [name])).join(', ');

/** "Beagle · Marta Silva", without the parts that are missing. */
export const dotted = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' · ');

export const SCOPE_WORDS: Record<Scope, { label: string; hint: string }> = {
  clinical: { label: 'Allow clinical records', hint: 'Health notes and weight' },
  custody: { label: 'Allow custody records', hint: 'Check-ins and check-outs' },
};

export const recordsPromise = (shopName: string) =>
  `${shopName} can read and add to these records only while you allow it. Withdrawing hides them from the shop. It does not delete them.`;

export const midStayWarning = (petName: string, shopName: string) =>
  `${petName} is checked in at ${shopName} now. Staff will no longer see which pet that is, or be able to record the check-out.`;
