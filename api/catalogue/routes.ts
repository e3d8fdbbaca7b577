import { productWithBarcode } from '@/domain/barcode';
import { productsApi, servicesApi } from '@/domain/endpoints/catalogue';
import { conflict, Refusal } from '@/domain/refusal';
import { byName } from '@/domain/search';
import type { WriteContext } from '../http/idempotency';
import { route } from '../http/route';
import { liveOffers, withdrawOffers } from '../offers/offers';
import type { ShopContext } from '../shop-context';
import type { Rows, Table, Where } from '../store';

type Listed = { id: string; shopId: string; archived: boolean; deleted: boolean };

/** What services and products have in common. */
function itemCrud<Row extends Listed & { name: string }>(
  tableOf: (context: ShopContext) => Table<Row>,
  check: (context: ShopContext, fields: Partial<Row>, id: string) => Promise<Partial<Row>> = async (
    _,
    fields,
  ) => fields,
) {
  const where = ({ shop }: ShopContext, id?: string) =>
    ({ ...(id && { id }), shopId: shop.id, deleted: false }) as Where<Row>;
  async function get(context: ShopContext, id: string) {
    const item = await tableOf(context).first(where(context, id));
    if (!item) throw new Refusal(404, 'not_found', 'This has been deleted, so it cannot be changed.');
    return item;
  }

  async function change(context: ShopContext, id: string, changes: Partial<Row> | Partial<Listed>) {
    await get(context, id);
    await tableOf(context).update(where(context, id), changes as Partial<Row>);
    // Nobody could book an offer for a service that is gone.
    if (changes.archived)
      await withdrawOffers(
        context,
        (await liveOffers(context)).filter(({ serviceId }) => serviceId === id),
      );
  }

  return {
    list: async (context: ShopContext) => ({
      items: byName((await tableOf(context).find(where(context))) as Row[]),
    }),
    async add(context: WriteContext, { id: name, ...fields }: Omit<Row, keyof Listed> & { id?: string }) {
      const table = tableOf(context);
      const listed = { shopId: context.shop.id, archived: false, deleted: false };
      const checked = (id: string) => check(context, fields as object, id);
      return get(
        context,
        await context.create(table as Table<Listed>, name, {
          insert: async (id) => table.insert({ ...(await checked(id)), ...listed, id } as Row),
          correct: async (id) => change(context, id, await checked(id)),
        }),
      );
    },
    async update(context: WriteContext, id: string, changes: Partial<Row>) {
      await context.once(async () => change(context, id, await check(context, changes, id)));
      return get(context, id);
    },
    async remove(context: WriteContext, id: string, kind: 'service' | 'product') {
      const referenced = await context.db.isReferenced(context.shop.id, kind, id);
      await context.once(() => change(context, id, { archived: true, deleted: !referenced }));
      return { outcome: referenced ? 'archived' : 'deleted' } as const;
    },
  };
}

const services = itemCrud(({ db }) => db.services);
const products = itemCrud(({ db }) => db.products, withOwnBarcode);

/** One scan must sell one product. */
async function withOwnBarcode({ db, shop }: ShopContext, fields: Partial<Rows['products']>, id: string) {
  if (!fields.barcode) return fields.barcode === '' ? { ...fields, barcode: null } : fields;
  const holder = productWithBarcode(
    await db.products.find({ shopId: shop.id, deleted: false }, { only: ['id', 'name', 'barcode'] }),
    fields.barcode,
  );
  if (holder && holder.id !== id)
    throw conflict('barcode_taken', `${holder.name} already has this barcode.`, 'barcode');
  return fields;
}

export const catalogueRoutes = [
  route(servicesApi.list, services.list),
  route(servicesApi.create, (context, { body }) => services.add(context, { atOnce: 1, ...body })),
  route(servicesApi.update, (context, { params, body }) => services.update(context, params.id, body)),
  route(servicesApi.remove, (context, { params }) => services.remove(context, params.id, 'service')),

  route(productsApi.list, products.list),
  route(productsApi.create, (context, { body }) =>
    products.add(context, { defaultPackDays: null, barcode: null, importId: null, ...body }),
  ),
  route(productsApi.update, (context, { params, body }) => products.update(context, params.id, body)),
  route(productsApi.setBarcode, async (context, { params, body }) => ({
    product: await products.update(context, params.id, body),
  })),
  route(productsApi.remove, (context, { params }) => products.remove(context, params.id, 'product')),
];
