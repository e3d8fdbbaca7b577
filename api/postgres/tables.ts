import { members, memberships, pets, phoneLinks, stampEntries } from './schema/members';
import { clinicalNotes, custodyEvents, permissions } from './schema/records';
import { accounts, logos, products, services, sessions, shops, staff, usedKeys } from './schema/shops';
import { bookings, codes, offers, purchases, reminders } from './schema/trade';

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
  phoneLinks,
  offers,
  codes,
  bookings,
  purchases,
  reminders,
  permissions,
  clinicalNotes,
  custodyEvents,
};
