import { isSame } from '@/domain/changes';
import { LIMITS } from '@/domain/limits';
import { memberSearchText } from '@/domain/member-search';
import { type Choices, contact } from '@/domain/schemas/member';
import { sameName } from '@/domain/search';
import { sha256 } from '../secrets';
import type { Rows } from '../store';
import { emailIn, phoneIn } from './contact-cells';
import { type Findable, namePart, peopleIndex } from './people';
import { type ListedPet, petReader } from './pet-cells';
import {
  checkedCell,
  type ListReading,
  type SheetRow,
  type ListSettings,
  readRows,
  RowProblem,
  wholeCell,
  withoutPlaceholder,
  yesNoCell,
} from './row';

export type ListedClient = Findable &
  Choices &
  Pick<Rows['memberships'], 'name' | 'phone' | 'stamps'> & { pets: ListedPet[]; importKey: string };

function nameIn(row: SheetRow) {
  if (row.exported) return row.text('name');
  const parts = (['firstName', 'middleName', 'lastName'] as const).map((field) =>
    row.text(field).replace(/^([-?.]+|n\/a)$/i, ''),
  );
  return withoutPlaceholder(row.text('name')) || parts.filter(Boolean).join(' ');
}

/** One person's rows become one client, and are left out together so that they can come in together once mended. */
function gather(
  { entries, ...reading }: ListReading<ListedClient & { exported: boolean }>,
  phoneKeyAt: (row: number) => string,
): ListReading<ListedClient> {
  type Gathered = (typeof entries)[number] & { rows: number[]; problem?: string };
  const people = peopleIndex<Gathered>();
  const byKey = new Map<string, Gathered>();
  for (const entry of entries) {
    const { row, name, stamps, exported } = entry;
    const first = byKey.get(entry.importKey) ?? (exported ? undefined : people.find(entry));
    if (!first) {
      const client = { ...entry, rows: [row] };
      byKey.set(entry.importKey, client);
      people.add(client);
      continue;
    }
    if (stamps && first.stamps && stamps !== first.stamps)
      reading.remarks.push({
        row,
        name,
        reason: `Row ${first.row} has other stamps for them. The higher number counts.`,
      });
    first.rows.push(row);
    if (first.problem) continue;
    for (const pet of entry.pets) {
      const twin = exported ? undefined : first.pets.find((each) => sameName(each, pet));
      if (!twin) first.pets.push(pet);
      else if (!isSame(twin, pet))
        reading.remarks.push({ row, name, reason: `${pet.name} is on an earlier row too, which counts.` });
    }
    if (first.pets.length > LIMITS.petsPerMember)
      first.problem = `A member can have at most ${LIMITS.petsPerMember} pets.`;
    Object.assign(first, {
      ...(!first.phone && { phone: entry.phone, phoneKey: entry.phoneKey }),
      email: first.email || entry.email,
      stamps: Math.max(first.stamps, stamps),
      wantsReminders: first.wantsReminders && entry.wantsReminders,
      wantsOffers: first.wantsOffers && entry.wantsOffers,
    });
  }

  for (const { row, name } of reading.leftOut) {
    const same = people.find({
      searchText: memberSearchText({ name, phone: '' }, []),
      phoneKey: phoneKeyAt(row),
      email: '',
    });
    if (same) same.problem ??= `Row ${row} is the same person, and needs mending first.`;
  }
  const clients = [...byKey.values()];
  return {
    ...reading,
    leftOut: [
      ...reading.leftOut,
      ...clients.flatMap(({ rows, name, problem }) =>
        problem ? rows.map((row) => ({ row, name, reason: problem })) : [],
      ),
    ],
    entries: clients.filter(({ problem }) => !problem),
  };
}

export function readClients(rows: readonly SheetRow[], settings: ListSettings): ListReading<ListedClient> {
  const notes: string[] = [];
  const petsIn = petReader(rows, settings, notes);
  const phoneKeys = new Map<number, string>();
  const reading = readRows(rows, nameIn, (row, typedName, remark) => {
    if (!row.exported && !/[\p{L}\p{N}]/u.test(typedName))
      throw new RowProblem(
        row.text('phone') ? 'This row has a phone number but nobody’s name.' : 'This row has nobody’s name.',
      );
    const person = {
      ...phoneIn(row, settings.country),
      name: checkedCell('Name', typedName, contact.shape.name),
    };
    phoneKeys.set(row.number, person.phoneKey);
    const findable = { ...person, email: emailIn(row), searchText: memberSearchText(person, []) };
    const pets = petsIn(row);
    if (pets.length > LIMITS.petsPerMember)
      throw new RowProblem(`A member can have at most ${LIMITS.petsPerMember} pets.`);
    if (pets.length === 0 && (row.text('notes') || row.text('warning') || row.text('breed')))
      remark('Notes and breeds are kept with a pet, and this row names none.');
    return {
      ...findable,
      pets,
      stamps: wholeCell('Stamps', row.text('stamps'), LIMITS.importedStamps) ?? 0,
      wantsReminders: yesNoCell('Wants reminders', row.text('wantsReminders')) ?? true,
      wantsOffers: yesNoCell('Wants offers', row.text('wantsOffers')) ?? true,
      exported: row.exported,
      importKey: sha256(
        row.text('wagtillId') || namePart(findable) + (person.phoneKey || findable.email),
      ).slice(0, 32),
    };
  });
  return gather({ ...reading, notes }, (row) => phoneKeys.get(row) ?? '');
}
