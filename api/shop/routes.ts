import { shopApi } from '@/domain/endpoints/shop';
import { webManifest } from '@/domain/web-manifest';
import { type Caller, route, type StaffCaller } from '../http/route';
import { blockNewcomer, newcomers } from '../join/newcomers';
import { newLinkToken } from '../secrets';
import { found, shopContext, type ShopContext } from '../shop-context';
import { setLogo } from './logo';
import { regions } from './regions';
import { setUpShop, shopView, updateShop } from './shop';

const stored = async ({ deps }: Caller, { db, shop: { id }, now }: ShopContext) =>
  shopView(
    shopContext(db, found(await db.shops.first({ id }), 'Shop'), now).shop,
    deps.publicUrl,
    Boolean(await db.purchases.first({ shopId: id })),
  );

const after = (context: StaffCaller, write: () => Promise<unknown>) =>
  context.once(write).then(() => stored(context, context));

export const shopRoutes = [
  route(shopApi.create, (caller, { body }) =>
    caller.deps.store.transact(
      async (db) => stored(caller, await setUpShop(caller, db, body)),
      caller.accountId,
    ),
  ),
  route(shopApi.get, (context) => stored(context, context)),
  route(shopApi.update, (context, { body }) => after(context, () => updateShop(context, body))),
  route(shopApi.newcomers, async (context) => ({ items: await newcomers(context) })),
  route(shopApi.rotateJoinToken, async (caller, { body }) => {
    await caller.batch(({ db, shop, once }) =>
      once(() => db.shops.update({ id: shop.id }, { joinToken: newLinkToken() })),
    );
    for (const memberId of body?.block ?? [])
      await caller.batch((context) => blockNewcomer(context, memberId));
    return stored(caller, caller);
  }),
  route(shopApi.setLogo, (context, { body }) => after(context, () => setLogo(context, body.image))),

  route(shopApi.logo, async ({ deps, reply }, { params }) => {
    const logo = found(await deps.store.logos.first({ id: params.id }), 'Logo');
    reply.type(logo.mediaType).header('cache-control', 'public, max-age=31536000, immutable');
    return Buffer.from(logo.base64, 'base64');
  }),

  route(shopApi.manifest, async ({ deps, reply }, { params }) => {
    const { id, name } = found(await deps.store.shops.first({ id: params.id }), 'Shop');
    reply.type('application/manifest+json');
    return webManifest(name, `/card?shop=${id}`);
  }),

  route(shopApi.regions, ({ now }) => regions(now)),
];
