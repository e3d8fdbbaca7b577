import { cardRequests, cards, phoneLinks } from './schema/cards';
import { members, memberships, pets, stampEntries } from './schema/members';
import { clinicalNotes, custodyEvents, permissionLog, permissions } from './schema/records';
import { offerPushes, reminders, ticks } from './schema/reminders';
import {
  accounts,
  imports,
  logos,
  products,
  services,
  sessions,
  shops,
  staff,
  usedKeys,
} from './schema/shops';
import { blocks, bookings, codes, offers, purchases } from './schema/trade';

export const tables = {
  accounts,
  sessions,
  shops,
  logos,
  staff,
  services,
  products,
  usedKeys,
  imports,
  members,
  pets,
  memberships,
  stampEntries,
  cards,
  cardRequests,
  phoneLinks,
  offers,
  codes,
  bookings,
  blocks,
  purchases,
  reminders,
  ticks,
  offerPushes,
  permissions,
  permissionLog,
  clinicalNotes,
  custodyEvents,
};
