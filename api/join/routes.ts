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

  route(joinApi.join, async (caller, { body }) => {
    const { deps, token } = caller;
    const shop = await shopToJoin(deps.store, body.joinToken);
    if (token) return joinAsKnown(caller, shop.id, await memberWithToken(deps.store, token), token);
    if (!body.member) throw invalid('member', 'Enter your name and phone number');
    return joinAsNew(caller, shop.id, body.member, body.pets ?? [], body.attempt);
  }),

  route(joinApi.offerLink, async (context, { params }) => {
    const { id, expiresAt, linkToken } = await offerLink(context, context.staff.id, params.id);
    // The link is kept only as a hash, so a repeat makes a new one in its place.
    await context.once(async () => id);
    return { id, expiresAt, url: `${context.deps.publicUrl}/link/${linkToken}` };
  }),

  route(joinApi.claimLink, (caller, { body }) => claimLink(caller, body.linkToken, body.attempt)),
];
