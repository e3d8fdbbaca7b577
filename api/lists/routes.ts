import { Readable } from 'node:stream';
import { exportsApi, importsApi } from '@/domain/endpoints/lists';
import { type Caller, route } from '../http/route';
import { membersCsv, productsCsv, salesCsv } from './exports';
import { memberImporter } from './import-members';
import { productImporter } from './import-products';
import { runImport } from './importer';
import { undoImport } from './undo';

function download({ reply }: Caller, name: string, pieces: AsyncIterable<string>) {
  reply.type('text/csv; charset=utf-8').header('content-disposition', `attachment; filename="${name}.csv"`);
  return Readable.from(pieces, { objectMode: false });
}

export const listRoutes = [
  route(importsApi.members, (caller, input) =>
    runImport(caller, 'members', input, (id) => memberImporter(caller.staff.id, id)),
  ),
  route(importsApi.products, (caller, input) => runImport(caller, 'products', input, productImporter)),
  route(importsApi.list, async ({ db, shop }) => ({
    items: await db.imports.find(
      { shopId: shop.id, added: { gt: 0 } },
      { orderBy: ['at'], descending: true, limit: 20 },
    ),
  })),
  route(importsApi.undo, (caller, { params }) => undoImport(caller, params.id)),

  route(exportsApi.members, (caller) => download(caller, 'members', membersCsv(caller))),
  route(exportsApi.products, (caller) => download(caller, 'products', productsCsv(caller))),
  route(exportsApi.sales, (caller, { query: { from, to } }) =>
    download(caller, `sales-${from}-to-${to}`, salesCsv(caller, from, to)),
  ),
];
