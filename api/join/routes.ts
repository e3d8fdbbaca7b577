import { joinApi } from '@/domain/endpoints/join';
import { invalid } from '@/domain/refusal';
import { deskAt } from '../desk';
import { memberWithToken } from '../http/access';
import { route } from '../http/route';
import { shopFront } from '../shop/shop';
import { joinAsKnown, joinAsNew, shopToJoin } from './join';
import { claimLink, offerLink } from './phone-link';

export const joinRoutes = [
  route(joinApi.invitation, async ({ parts: { store }, now }, { params }) =>
    shopFront(deskAt(store, await shopToJoin(store, params.joinToken), now).shop),
  ),

  route(joinApi.join, async ({ parts, token }, { body }) => {
    const shop = await shopToJoin(parts.store, body.joinToken);
    if (token) return joinAsKnown(parts, shop.id, await memberWithToken(parts.store, token), token);
    if (!body.member) throw invalid('member', 'Enter your name and phone number');
    return joinAsNew(parts, shop.id, body.member, body.pets ?? [], body.attempt);
  }),

  route(joinApi.offerLink, async (desk, { params }) => {
    const { id, expiresAt, linkToken } = await offerLink(desk, desk.staff.id, params.id);
    return { id, expiresAt, url: `${desk.parts.publicUrl}/link/${linkToken}` };
  }),

  route(joinApi.claimLink, ({ parts }, { body }) => claimLink(parts, body.linkToken)),
];
