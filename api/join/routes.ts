import { joinApi } from '@/domain/endpoints/join';
import { invalid } from '@/domain/refusal';
import { OK, route } from '../http/route';
import { viewMembers } from '../members/view';
import { shopFront } from '../shop/shop';
import { found, shopContext } from '../shop-context';
import { answerRequest, askForCard, waitingRequests } from './card-requests';
import { forgetCard, restoreCards } from './cookies';
import { joinAsKnown, joinAsNew, shopToJoin } from './join';
import { claimLink, offerLink } from './phone-link';

export const joinRoutes = [
  route(joinApi.invitation, async ({ deps: { store }, now }, { params }) =>
    shopFront(shopContext(store, await shopToJoin(store, params.joinToken), now).shop),
  ),

  route(joinApi.join, async (caller, { body }) => {
    const { deps, token } = caller;
    const shop = await shopToJoin(deps.store, body.joinToken);
    if (token) return joinAsKnown(caller, shop.id, token, body);
    if (!body.member) throw invalid('member', 'Enter your name and phone number');
    return joinAsNew(caller, shop.id, body.member, body);
  }),

  route(joinApi.askForCard, async (caller, { body }) =>
    askForCard(caller, (await shopToJoin(caller.deps.store, body.joinToken)).id, body),
  ),
  route(joinApi.cardRequest, async ({ deps, now }, { params }) => {
    const request = await deps.store.cardRequests.first({ id: params.id });
    return {
      state:
        !request || (request.state === 'waiting' && request.expiresAt <= now)
          ? ('expired' as const)
          : request.state,
    };
  }),
  route(joinApi.cardRequests, async (context) => {
    const waiting = await waitingRequests(context);
    const members = await viewMembers(context, waiting);
    return {
      items: waiting.map((request, index) => ({ ...request, member: found(members[index], 'Member') })),
    };
  }),
  route(joinApi.answerRequest, (context, { params, body }) =>
    context.once(() => answerRequest(context, context.staff, params.id, body.state)).then(() => OK),
  ),

  route(joinApi.restoreCards, async (caller) => ({ items: await restoreCards(caller) })),
  route(joinApi.forgetCard, (caller, { body }) => forgetCard(caller, body.shopId).then(() => OK)),

  route(joinApi.offerLink, async (context, { params }) => {
    const { id, expiresAt, linkToken } = await offerLink(context, context.staff, params.id);
    // The link is kept only as a hash, so a repeat makes a new one in its place.
    await context.once(async () => id);
    return { id, expiresAt, url: `${context.deps.publicUrl}/link/${linkToken}` };
  }),

  route(joinApi.claimLink, (caller, { body }) => claimLink(caller, body.linkToken, body.attempt)),
];
