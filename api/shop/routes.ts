import { shopApi } from '@/domain/endpoints/shop';
import { deskAt, found } from '../desk';
import { type Caller, route } from '../http/route';
import { newLinkToken } from '../secrets';
import type { Rows } from '../store';
import { setLogo } from './logo';
import { createShop, shopView, updateShop } from './shop';

const view = ({ parts, now }: Caller, shop: Rows['shops']) =>
  shopView(deskAt(parts.store, shop, now).shop, parts.publicUrl);

export const shopRoutes = [
  route(shopApi.create, async (caller, { body }) =>
    view(caller, await caller.parts.store.transact((db) => createShop(db, caller.accountId, body))),
  ),

  route(shopApi.get, (desk) => view(desk, desk.shop)),

  route(shopApi.update, async (desk, { body }) => view(desk, await updateShop(desk, body))),

  route(shopApi.rotateJoinToken, async (desk) => {
    const joinToken = newLinkToken();
    await desk.db.shops.update({ id: desk.shop.id }, { joinToken });
    return view(desk, { ...desk.shop, joinToken });
  }),

  route(shopApi.setLogo, async (desk, { body }) => view(desk, await setLogo(desk, body.image))),

  route(shopApi.logo, async ({ parts, reply }, { params }) => {
    const logo = found(await parts.store.logos.first({ id: params.id }), 'Logo');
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
