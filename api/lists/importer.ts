import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { dayOf } from '@/domain/calendar';
import type { ParsedOf } from '@/domain/endpoints/endpoint';
import { importsApi } from '@/domain/endpoints/lists';
import { inGroupsOf, sortBy } from '@/domain/lists';
import { conflict, invalid } from '@/domain/refusal';
import type { ImportReport, ListKind } from '@/domain/schemas/list';
import type { StaffCaller } from '../http/route';
import type { ShopContext } from '../shop-context';
import type { ListContents } from './read-list';
import { readSafely } from './reader';

/** Adds one kind of entry to a shop, a batch at a time. */
export interface Importer<Entry> {
  /** Learns what the shop has now. It is called at the start, and under the lock before each batch. */
  catchUp(context: ShopContext): Promise<void>;
  /** The shop's own record of this entry, if it has one. */
  find(entry: Entry): { importId: string | null; remark?: string } | undefined;
  add(context: ShopContext, entries: readonly Entry[], importId: string): Promise<void>;
}

/** Few enough that a sale which waits behind one batch is not noticed. */
const BATCH = 400;

export const inBatches = <Item>(items: readonly Item[]) => inGroupsOf(BATCH, items);

export async function runImport<Kind extends ListKind>(
  caller: StaffCaller,
  kind: Kind,
  { query: { preview, columns }, body: bytes }: ParsedOf<typeof importsApi.members>,
  importerFor: (importId: string | null) => Importer<ListContents<Kind>['entries'][number]>,
): Promise<ImportReport> {
  const { shop, now } = caller;
  const settings = {
    country: shop.country,
    currency: shop.currency,
    formats: shop.formats,
    today: dayOf(shop, now),
  };
  const contents = await readSafely(caller.deps, { kind, bytes, columns, settings });
  if (contents.problem && !preview) throw invalid('columns', contents.problem);

  // The same key gets the same id, and so goes on with an import that was cut short.
  const id = preview
    ? null
    : await caller.batch(({ db, once }) =>
        once(async () => {
          const row = { id: randomUUID(), shopId: shop.id, kind, at: now, added: 0, undone: false };
          await db.imports.insert(row);
          return row.id;
        }),
      );
  const report: ImportReport = { ...contents, id, added: 0, pets: 0, existing: 0 };
  const importer = importerFor(id);
  type Entry = ListContents<Kind>['entries'][number];

  function isNew(entry: Entry) {
    const known = importer.find(entry);
    if (known && !(id && known.importId === id)) report.existing++;
    else {
      report.added++;
      report.pets += 'pets' in entry ? entry.pets.length : 0;
    }
    if (known?.remark) report.remarks.push({ row: entry.row, name: entry.name, reason: known.remark });
    return !known;
  }

  await importer.catchUp(caller);
  for (const entries of inBatches<Entry>(contents.entries)) {
    if (!id) await setImmediate(entries.filter(isNew));
    else
      await caller.batch(async (context) => {
        await importer.catchUp(context);
        await importer.add(context, entries.filter(isNew), id);
        if (!(await context.db.imports.update({ id, undone: false }, { added: report.added })))
          throw conflict('import_undone', 'This import has been undone.');
      });
  }
  return { ...report, remarks: sortBy(report.remarks, ({ row }) => row) };
}
