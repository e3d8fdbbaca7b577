import { queryOptions } from '@tanstack/react-query';
import { type Day, shiftDay, shiftMonth } from '@/domain/calendar';
import { exportsApi, importsApi } from '@/domain/endpoints/lists';
import { withoutId } from '@/domain/lists';
import type { ListKind } from '@/domain/schemas/list';
import { saveCsv } from '@/services/files';
import { cache, editCached } from './cache';
import { productsQuery } from './catalogue';
import { rosterQuery } from './roster';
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
  async bringIn(kind: ListKind, body: Uint8Array, columns: string[]) {
    const report = await send(importsApi[kind], { query: { columns: columns.join() }, body });
    await cache.refetchQueries({ queryKey: (kind === 'members' ? rosterQuery : productsQuery).queryKey });
    return report;
  },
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
