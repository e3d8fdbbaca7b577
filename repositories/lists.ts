import { queryOptions } from '@tanstack/react-query';
import { type Day, shiftDay, shiftMonth } from '@/domain/calendar';
import { exportsApi, importsApi } from '@/domain/endpoints/lists';
import { withoutId } from '@/domain/lists';
import type { ListKind } from '@/domain/schemas/list';
import { saveCsv } from '@/services/files';
import { editCached } from './cache';
import { itemsOf, read, type Send } from './server';

export const importsQuery = queryOptions({
  queryKey: ['imports'],
  queryFn: () => read(importsApi.list).then(itemsOf),
});

/** Excel needs the byte order mark, which reading a reply as text removes. */
const save = (name: string) => (text: string) => saveCsv(`${name}.csv`, text.replace(/^\ufeff?/, '\ufeff'));

export const listWrites = (send: Send) => ({
  preview: (kind: ListKind, body: Uint8Array, columns?: string[]) =>
    send(
      { ...importsApi[kind], readOnly: true },
      { query: { preview: 'true', columns: columns?.join() }, body },
    ),
  bringIn: (kind: ListKind, body: Uint8Array, columns: string[]) =>
    send(importsApi[kind], { query: { columns: columns.join() }, body }),
  async undo(id: string) {
    const outcome = await send(importsApi.undo, { params: { id } });
    editCached(importsQuery, (held) => withoutId(held, id));
    return outcome;
  },
  saveLeftOut: save('rows-to-mend'),
  exportList: (kind: ListKind) => send(exportsApi[kind]).then(save(kind)),
  exportMonth: (first: Day) =>
    send(exportsApi.sales, { query: { from: first, to: shiftDay(shiftMonth(first, 1), -1) } }).then(
      save(`sales-${first.slice(0, 7)}`),
    ),
});
