import { cardRequests, cards, phoneLinks } from './schema/cards';
import { members, memberships, pets, stampEntries } from './schema/members';
import { clinicalNotes, custodyEvents, permissionLog, permissions } from './schema/records';
import { accounts, logos, products, services, sessions, shops, staff, usedKeys } from './schema/shops';
import { blocks, bookings, codes, offers, purchases, reminders } from './schema/trade';

export const tables = {
  accounts,
  sessions,
  shops,
  logos,
  staff,
  services,
  products,
  usedKeys,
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
  permissions,
  permissionLog,
  clinicalNotes,
  custodyEvents,
};
