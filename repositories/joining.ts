import { queryOptions } from '@tanstack/react-query';
import { showCard, useWallet } from '@/contexts/wallet';
import { joinApi, type Welcome } from '@/domain/endpoints/join';
import { withoutId } from '@/domain/lists';
import { isRefusal } from '@/domain/refusal';
import { cache, editCached } from './cache';
import { restoreQuery, sendAsMember } from './card';
import { type BodyOf, itemsOf, read, type Send } from './server';

export const invitationQuery = (joinToken: string) =>
  queryOptions({
    queryKey: ['invitation', joinToken],
    queryFn: () => sendAsMember(null)(joinApi.invitation, { params: { joinToken } }),
  });

function keepCard(welcome: Welcome) {
  showCard({
    id: welcome.membership.id,
    token: welcome.token,
    shopId: welcome.shop.id,
    shopName: welcome.shop.name,
    memberName: welcome.member.name,
  });
  cache.removeQueries({ queryKey: ['me', welcome.token] });
}

/** Answers whether the card is open. For someone whom the shop already knows, the phone waits for the counter instead. */
export async function joinShop(token: string | null, body: BodyOf<typeof joinApi.join>) {
  const send = sendAsMember(token);
  try {
    keepCard(await send(joinApi.join, { body }));
    return true;
  } catch (error) {
    if (!isRefusal(error, 'already_member')) throw error;
    useWallet.setState({
      waiting: { ...(await send(joinApi.askForCard, { body })), joinToken: body.joinToken },
    });
    return false;
  }
}

export const claimCard = (body: BodyOf<typeof joinApi.claimLink>) =>
  sendAsMember(null)(joinApi.claimLink, { body }).then(keepCard);

/** The counter's answer to this phone. Once that is yes, the card is in the wallet. */
export const answerQuery = ({ id, token, joinToken }: { id: string; token: string; joinToken: string }) =>
  queryOptions({
    queryKey: ['card request', id],
    refetchInterval: 1500,
    async queryFn() {
      const { state } = await sendAsMember(null)(joinApi.cardRequest, { params: { id } });
      if (state === 'confirmed') await joinShop(token, { joinToken });
      return state;
    },
  });

export const cardRequestsQuery = queryOptions({
  queryKey: ['card requests'],
  queryFn: () => read(joinApi.cardRequests).then(itemsOf),
});

export const linkWrites = (send: Send) => ({
  offerLink: (id: string) => send(joinApi.offerLink, { params: { id } }),
  async answer(id: string, state: 'confirmed' | 'refused') {
    await send(joinApi.answerRequest, { params: { id }, body: { state } });
    editCached(cardRequestsQuery, (requests) => withoutId(requests, id));
  },
});

export async function prefetchJoinPage(joinToken: string) {
  await useWallet.persist.rehydrate();
  await Promise.all([cache.prefetchQuery(invitationQuery(joinToken)), cache.prefetchQuery(restoreQuery)]);
}
