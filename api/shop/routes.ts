import { shopApi } from '@/domain/endpoints/shop';
import { type Caller, route } from '../http/route';
import { newLinkToken } from '../secrets';
import { found, shopContext } from '../shop-context';
import type { Rows } from '../store';
import { setLogo } from './logo';
import { createShop, shopView, updateShop } from './shop';

const view = ({ deps, now }: Caller, shop: Rows['shops']) =>
  shopView(shopContext(deps.store, shop, now).shop, deps.publicUrl);

export const shopRoutes = [
  route(shopApi.create, async (caller, { body }) =>
    view(caller, await caller.deps.store.transact((db) => createShop(db, caller.accountId, body))),
  ),

  route(shopApi.get, (context) => view(context, context.shop)),

  route(shopApi.update, async (context, { body }) => view(context, await updateShop(context, body))),

  route(shopApi.rotateJoinToken, async (context) => {
    const joinToken = newLinkToken();
    await context.db.shops.update({ id: context.shop.id }, { joinToken });
    return view(context, { ...context.shop, joinToken });
  }),

  route(shopApi.setLogo, async (context, { body }) => view(context, await setLogo(context, body.image))),

  route(shopApi.logo, async ({ deps, reply }, { params }) => {
    const logo = found(await deps.store.logos.first({ id: params.id }), 'Logo');
    reply.type(logo.mediaType).header('cache-control', 'public, max-age=31536000, immutable');
    return Buffer.from(logo.base64, 'base64');
  }),

  route(shopApi.regions, () => {
    const names = new Intl.DisplayNames('en', { type: 'currency' });
    return {
      // Node lists a few zones only by their former spellings.
      timeZones: [
        ...new Set([
          ...Intl.supportedValuesOf('timeZone'),
          'Asia/Kolkata',
          'Asia/Ho_Chi_Minh',
          'Asia/Kathmandu',
          'Asia/Yangon',
          'Europe/Kyiv',
          'UTC',
        ]),
      ],
      currencies: Intl.supportedValuesOf('currency').map((code) => ({ code, name: names.of(code) ?? code })),
    };
  }),
];
