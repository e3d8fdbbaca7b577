import { LIMITS } from '@/domain/limits';
import { groupBy, sortBy } from '@/domain/lists';
import type { ImportReport, ListField, ListKind } from '@/domain/schemas/list';
import { findHeader, guessColumns } from './columns';
import { toCsv } from './csv';
import { readClients } from './read-clients';
import { readProducts } from './read-products';
import type { ListSettings } from './row';
import { readTables, tooManyRows, unreadable } from './table';

const READERS = { members: readClients, products: readProducts };

export interface ListJob<Kind extends ListKind = ListKind> {
  kind: Kind;
  bytes: Uint8Array;
  columns?: (ListField | '')[];
  settings: ListSettings;
}

export type ListContents<Kind extends ListKind> = ReturnType<(typeof READERS)[Kind]> &
  Pick<ImportReport, 'columns' | 'problem' | 'leftOutCsv'>;

function missingColumn(kind: ListKind, fields: readonly string[]) {
  if (!fields.some((field) => ['name', 'firstName', 'lastName'].includes(field)))
    return 'No column is marked as the name.';
  return kind === 'products' && !fields.includes('price') ? 'No column is marked as the price.' : null;
}

const widthOf = (cells: readonly string[]) => cells.findLastIndex(Boolean) + 1;

/** All that a file says, without looking at what the shop already has. */
export async function readList({ kind, bytes, columns, settings }: ListJob): Promise<ListContents<ListKind>> {
  const [sheet = { rows: [] }, ...otherSheets] = await readTables(
    bytes,
    (each) => findHeader(kind, each).fit,
  );
  const headerAt = findHeader(kind, sheet).at;
  const header = sheet.rows[headerAt] ?? [];
  const lines = sheet.rows.flatMap((cells, at) =>
    at > headerAt && cells.some((cell, column) => cell && cell !== header[column])
      ? [{ number: at + 1, cells }]
      : [],
  );
  if (lines.length > LIMITS.listRows) throw tooManyRows();
  const width = lines.reduce((widest, { cells }) => Math.max(widest, widthOf(cells)), widthOf(header));
  if (width === 0) throw unreadable('That file is empty.');
  if (width > LIMITS.listColumns) throw unreadable(`That file has over ${LIMITS.listColumns} columns.`);

  const titles = Array.from({ length: width }, (_, at) => header[at] || `Column ${at + 1}`);
  const fields = columns ? titles.map((_, at) => columns[at] ?? '') : guessColumns(kind, titles);
  const places = groupBy([...fields.keys()], (at) => fields[at] ?? '');
  const problem = missingColumn(kind, fields);
  const pick = (cells: string[], field: ListField) => places.get(field)?.map((at) => cells[at] ?? '') ?? [];

  // A separator that was not quoted has pushed these rows' cells into the wrong columns.
  const isShifted = ({ cells }: (typeof lines)[number]) => headerAt >= 0 && widthOf(cells) > header.length;
  const reading = READERS[kind](
    lines
      .filter((line) => !problem && !isShifted(line))
      .map(({ number, cells }) => ({
        number,
        exported: pick(cells, 'wagtillId').some(Boolean),
        all: (field) => pick(cells, field),
        text: (field) => pick(cells, field).find(Boolean) ?? '',
        titles: (field) => pick(titles, field),
      })),
    settings,
  );
  const shifted = lines.filter(isShifted).map(({ number, cells }) => ({
    row: number,
    name: String(cells[0]).slice(0, LIMITS.nameLength),
    reason: 'This row has more cells than there are columns.',
  }));
  const leftOut = sortBy([...reading.leftOut, ...shifted], ({ row }) => row);

  return {
    ...reading,
    problem,
    leftOut,
    leftOutCsv: toCsv(settings, [
      ['Left out because', ...titles],
      ...leftOut.map(({ row, reason }) => [reason, ...(sheet.rows[row - 1] ?? [])]),
    ]),
    notes: [
      ...reading.notes,
      ...otherSheets
        .filter(({ rows }) => rows.some(widthOf))
        .map(({ name }) => `The sheet “${name}” is not read. Save it as a file of its own to bring it in.`),
    ],
    columns: titles.map((title, at) => ({
      title: title.slice(0, LIMITS.nameLength),
      field: fields[at] ?? '',
      samples: [
        ...new Set(lines.slice(0, 500).flatMap(({ cells }) => cells[at]?.slice(0, LIMITS.nameLength) || [])),
      ].slice(0, 3),
    })),
  } as ListContents<ListKind>;
}
