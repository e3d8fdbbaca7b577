import { randomUUID } from 'node:crypto';
import { instantAt, plusDays } from '@/domain/calendar';
import { inGroupsOf } from '@/domain/lists';
import { memberSearchText } from '@/domain/member-search';
import { bathDue } from '@/domain/reminders';
import { NEVER_SEEN } from '@/domain/schemas/member';
import { membershipRow } from '../members/enrol';
import { petRow } from '../members/pets';
import { importedBaths, reminderRow } from '../reminders/refresh';
import type { ShopContext } from '../shop-context';
import type { Rows } from '../store';
import type { Importer } from './importer';
import { namePart, peopleIndex } from './people';
import type { ListedPet } from './pet-cells';
import type { ListedClient } from './read-clients';

/** A bath that has been due for longer than this starts no reminder. */
const LAPSED_DAYS = 60;

const TABLES_IN_ORDER = ['members', 'memberships', 'pets', 'stampEntries', 'reminders'] as const;

const KNOWN = ['searchText', 'phoneKey', 'email', 'status', 'mergedInto', 'importId', 'importKey'] as const;
type Known = Pick<Rows['memberships'], (typeof KNOWN)[number]>;

const petWords = ({ searchText }: Known) => searchText.replace(/^.*?\| \d*/, '');
const hasPet = (known: Known, pet: ListedPet) =>
  petWords(known).includes(namePart({ searchText: memberSearchText({ ...pet, phone: '' }, []) }));

function rowsFor(context: ShopContext, staffId: string, client: ListedClient, importId: string) {
  const { shop, now } = context;
  const { stamps, wantsReminders, wantsOffers, importKey, phoneKey } = client;
  const theirs = { shopId: shop.id, memberId: randomUUID() };
  const lapsed = plusDays(now, -shop.bathIntervalDays - LAPSED_DAYS);
  const pets = client.pets.map(({ warning, note, lastBath, ...pet }) => {
    const bathAt = lastBath && instantAt(shop, lastBath, 12 * 60);
    return {
      ...petRow(shop.id, theirs.memberId, pet),
      warning,
      note,
      importedBathAt: bathAt && bathAt >= lapsed ? bathAt : null,
    };
  });
  return {
    members: [{ id: theirs.memberId, userId: randomUUID(), createdAt: now }],
    memberships: [
      {
        ...membershipRow(context, theirs.memberId, client, pets, phoneKey),
        stamps,
        wantsReminders,
        wantsOffers,
        importId,
        importKey,
        lastSeenAt: NEVER_SEEN,
      },
    ],
    pets,
    stampEntries: stamps
      ? [
          {
            id: randomUUID(),
            ...theirs,
            stamps,
            freeUsed: 0,
            reason: 'Imported',
            staffId,
            at: now,
            revision: shop.revision,
          },
        ]
      : [],
    reminders: pets.flatMap((pet) => {
      const due = !pet.gone && bathDue(shop, [], importedBaths([pet]));
      return due ? [reminderRow({ ...theirs, petId: pet.id }, 'bath', due)] : [];
    }),
  };
}

export function memberImporter(staffId: string, ownId: string | null): Importer<ListedClient> {
  const people = peopleIndex<Known>();
  /** Finds someone from an earlier import even if their details have been changed since. */
  const byKey = new Map<string | null, Known>();
  let revision = -1;
  return {
    async catchUp({ db, shop }) {
      for (const known of await db.memberships.find(
        { shopId: shop.id, revision: { gt: revision } },
        { only: KNOWN },
      )) {
        byKey.set(known.importKey, known);
        if (!ownId || known.importId !== ownId) people.add(known);
      }
      revision = shop.revision;
    },

    find(client) {
      const { pets } = client;
      const known =
        byKey.get(client.importKey) ??
        people.find(
          client,
          (each) => pets.length === 0 || !petWords(each).trim() || pets.some((pet) => hasPet(each, pet)),
        );
      if (!known || known.mergedInto) return known;
      if (known.status === 'left')
        return { ...known, remark: 'They left or were removed, and are not added again.' };
      const missing = pets
        .filter((pet) => !hasPet(known, pet))
        .map(({ name }) => name)
        .join(', ');
      return {
        ...known,
        remark: missing && `Already a member, so nothing changes. Not on their card: ${missing}.`,
      };
    },

    async add(context, clients, importId) {
      // The database stores one group while the next one's rows are being made.
      for (const group of inGroupsOf(100, clients)) {
        const rows = group.map((client) => rowsFor(context, staffId, client, importId));
        for (const table of TABLES_IN_ORDER)
          await context.db.insertMany(
            table,
            rows.flatMap((each): Rows[typeof table][] => each[table]),
          );
      }
    },
  };
}
