import { joinApi } from '@/domain/endpoints/join';
import { invalid } from '@/domain/refusal';
import { memberWithToken } from '../http/access';
import { route } from '../http/route';
import { shopFront } from '../shop/shop';
import { shopContext } from '../shop-context';
import { joinAsKnown, joinAsNew, shopToJoin } from './join';
import { claimLink, offerLink } from './phone-link';

export const joinRoutes = [
  route(joinApi.invitation, async ({ deps: { store }, now }, { params }) =>
    shopFront(shopContext(store, await shopToJoin(store, params.joinToken), now).shop),
  ),

  route(joinApi.join, async ({ deps, token }, { body }) => {
    const shop = await shopToJoin(deps.store, body.joinToken);
    if (token) return joinAsKnown(deps, shop.id, await memberWithToken(deps.store, token), token);
    if (!body.member) throw invalid('member', 'Enter your name and phone number');
    return joinAsNew(deps, shop.id, body.member, body.pets ?? [], body.attempt);
  }),

  route(joinApi.offerLink, async (context, { params }) => {
    const { id, expiresAt, linkToken } = await offerLink(context, context.staff.id, params.id);
    return { id, expiresAt, url: `${context.deps.publicUrl}/link/${linkToken}` };
  }),

  route(joinApi.claimLink, ({ deps }, { body }) => claimLink(deps, body.linkToken)),
];
