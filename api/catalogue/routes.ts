import { randomUUID } from 'node:crypto';
import { productWithBarcode } from '@/domain/barcode';
import { productsApi, servicesApi } from '@/domain/endpoints/catalogue';
import { conflict } from '@/domain/refusal';
import { byName } from '@/domain/search';
import { route, type StaffCaller } from '../http/route';
import { liveOffers, withdrawOffers } from '../offers/offers';
import { found, type ShopContext } from '../shop-context';
import type { Table, Where } from '../store';

type Listed = { id: string; shopId: string; archived: boolean; deleted: boolean };

/** What services and products have in common. */
function itemCrud<Row extends Listed & { name: string }>(tableOf: (context: ShopContext) => Table<Row>) {
  const where = ({ shop }: ShopContext, id?: string) =>
    ({ ...(id && { id }), shopId: shop.id, deleted: false }) as Where<Row>;
  const get = async (context: ShopContext, id: string) =>
    found(await tableOf(context).first(where(context, id)), 'Item');

  async function change(
    context: ShopContext,
    id: string,
    changes: Partial<Row> | Partial<Listed>,
  ): Promise<Row> {
    const item = await get(context, id);
    await tableOf(context).update(where(context, id), changes as Partial<Row>);
    // Nobody could book an offer for a service that is gone.
    if (changes.archived)
      await withdrawOffers(
        context,
        (await liveOffers(context)).filter(({ serviceId }) => serviceId === id),
      );
    return { ...item, ...changes };
  }

  return {
    get,
    change,
    list: async (context: ShopContext) => ({
      items: byName((await tableOf(context).find(where(context))) as Row[]),
    }),
    async add(context: StaffCaller, fields: () => Promise<Omit<Row, keyof Listed>>) {
      const id = await context.once(async () => {
        const item = {
          ...(await fields()),
          id: randomUUID() as string,
          shopId: context.shop.id,
          archived: false,
          deleted: false,
        } as Row;
        await tableOf(context).insert(item);
        return item.id;
      });
      return get(context, id);
    },
    async remove(context: ShopContext, id: string, kind: 'service' | 'product') {
      const reference = await context.db.isReferenced(context.shop.id, kind, id);
      await change(context, id, { archived: true, deleted: !reference });
      return { outcome: reference ? 'archived' : 'deleted' } as const;
    },
  };
}

const services = itemCrud(({ db }) => db.services);
const products = itemCrud(({ db }) => db.products);

/** One scan must sell one product. */
async function withOwnBarcode<Fields extends { barcode?: string | null }>(
  { db, shop }: ShopContext,
  fields: Fields,
  id?: string,
) {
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
  route(servicesApi.create, (context, { body }) => services.add(context, async () => body)),
  route(servicesApi.update, (context, { params, body }) => services.change(context, params.id, body)),
  route(servicesApi.remove, (context, { params }) => services.remove(context, params.id, 'service')),

  route(productsApi.list, products.list),
  route(productsApi.create, (context, { body }) =>
    products.add(context, () => withOwnBarcode(context, { defaultPackDays: null, barcode: null, ...body })),
  ),
  route(productsApi.update, async (context, { params: { id }, body }) =>
    products.change(context, id, await withOwnBarcode(context, body, id)),
  ),
  route(productsApi.setBarcode, async (context, { params: { id }, body }) => {
    await context.once(
      async () => (await products.change(context, id, await withOwnBarcode(context, body, id))).id,
    );
    return { product: await products.get(context, id) };
  }),
  route(productsApi.remove, async (context, { params }) => products.remove(context, params.id, 'product')),
];
