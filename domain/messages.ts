import type { Day } from './calendar';
import type { Local } from './formats';
import type { DiaryEntry } from './schemas/booking';
import type { Offer } from './schemas/offer';
import type { ReminderKind } from './schemas/reminder';
import type { Shop } from './schemas/shop';
import { firstName, memberPerks, nameWhen, reminderSentence } from './wording';

type Sender = Pick<Shop, 'name'> & Local;
type About = { member: { name: string }; pet: { name: string } };

const from = (shop: Sender, { member }: About, news: string) =>
  `Hi ${firstName(member.name)}, it’s ${shop.name}. ${news}`;

/** "Nala’s food is running low: Salmon kibble." */
export const dueNews = (kind: ReminderKind, petName: string, itemName: string | null) =>
  `${reminderSentence(kind, petName)}${itemName ? `: ${itemName}` : ''}.`;

export const dueMessage = (shop: Sender, due: About & { kind: ReminderKind; itemName: string | null }) =>
  from(
    shop,
    due,
    `${dueNews(due.kind, due.pet.name, due.itemName)} ${due.kind === 'food' ? 'Shall we put some aside?' : 'Shall we book a time?'}`,
  );

export const visitMessage = (shop: Sender, entry: DiaryEntry, today: Day) =>
  from(
    shop,
    entry,
    entry.status === 'done'
      ? `${entry.pet.name} is ready to collect.`
      : `${entry.pet.name} is booked for ${entry.service.name} ${nameWhen(shop, entry.startAt, today)}. See you then!`,
  );

export const offerMessage = (shop: Shop, offer: Offer) =>
  `${offer.title}: ${offer.discountPct}% off at ${shop.name}.`;

export const joinMessage = (shop: Shop) =>
  `Join ${shop.name} for free. ${memberPerks(shop.memberDiscountPct).join('. ')}.`;
