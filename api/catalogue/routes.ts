import { randomUUID } from 'node:crypto';
import { productWithBarcode } from '@/domain/barcode';
import { productsApi, servicesApi } from '@/domain/endpoints/catalogue';
import { conflict } from '@/domain/refusal';
import { byName } from '@/domain/search';
import { type Desk, found } from '../desk';
import { route, type StaffCaller } from '../http/route';
import { liveOffers, withdrawOffer } from '../offers/offers';
import type { Table, Where } from '../store';

type Listed = { id: string; shopId: string; archived: boolean; deleted: boolean };

/** What services and products have in common. */
function shelf<Row extends Listed & { name: string }>(tableOf: (desk: Desk) => Table<Row>) {
  const where = ({ shop }: Desk, id?: string) =>
    ({ ...(id && { id }), shopId: shop.id, deleted: false }) as Where<Row>;
  const get = async (desk: Desk, id: string) => found(await tableOf(desk).first(where(desk, id)), 'Item');

  async function change(desk: Desk, id: string, changes: Partial<Row> | Partial<Listed>): Promise<Row> {
    const item = await get(desk, id);
    await tableOf(desk).update(where(desk, id), changes as Partial<Row>);
    // Nobody could book an offer for a service that is gone.
    if (changes.archived)
      for (const offer of await liveOffers(desk))
        if (offer.serviceId === id) await withdrawOffer(desk, offer.id);
    return { ...item, ...changes };
  }

  return {
    get,
    change,
    list: async (desk: Desk) => ({ items: byName((await tableOf(desk).find(where(desk))) as Row[]) }),
    async add(desk: StaffCaller, fields: () => Promise<Omit<Row, keyof Listed>>) {
      const id = await desk.once(async () => {
        const item = {
          ...(await fields()),
          id: randomUUID() as string,
          shopId: desk.shop.id,
          archived: false,
          deleted: false,
        } as Row;
        await tableOf(desk).insert(item);
        return item.id;
      });
      return get(desk, id);
    },
    async remove(desk: Desk, id: string, reference: object | undefined) {
      await change(desk, id, { archived: true, deleted: !reference });
      return { outcome: reference ? 'archived' : 'deleted' } as const;
    },
  };
}

const services = shelf(({ db }) => db.services);
const products = shelf(({ db }) => db.products);

/** One scan must sell one product. */
async function withOwnBarcode<Fields extends { barcode?: string | null }>(
  { db, shop }: Desk,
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
  route(servicesApi.create, (desk, { body }) => services.add(desk, async () => body)),
  route(servicesApi.update, (desk, { params, body }) => services.change(desk, params.id, body)),
  route(servicesApi.remove, async (desk, { params: { id: serviceId } }) => {
    const { bookings, purchases, offers } = desk.db;
    const reference =
      (await bookings.first({ serviceId })) ??
      (await purchases.first({ serviceId })) ??
      (await offers.first({ shopId: desk.shop.id, serviceId }));
    return services.remove(desk, serviceId, reference);
  }),

  route(productsApi.list, products.list),
  route(productsApi.create, (desk, { body }) =>
    products.add(desk, () => withOwnBarcode(desk, { defaultPackDays: null, barcode: null, ...body })),
  ),
  route(productsApi.update, async (desk, { params: { id }, body }) =>
    products.change(desk, id, await withOwnBarcode(desk, body, id)),
  ),
  route(productsApi.setBarcode, async (desk, { params: { id }, body }) => {
    await desk.once(async () => (await products.change(desk, id, await withOwnBarcode(desk, body, id))).id);
    return { product: await products.get(desk, id) };
  }),
  route(productsApi.remove, async (desk, { params }) =>
    products.remove(desk, params.id, await desk.db.purchases.first({ productId: params.id })),
  ),
];
