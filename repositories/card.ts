import { queryOptions } from '@tanstack/react-query';
import { dropCards, type HeldCard, showCard } from '@/contexts/wallet';
import type { Day } from '@/domain/calendar';
import { joinApi, type Welcome } from '@/domain/endpoints/join';
import { meApi } from '@/domain/endpoints/me';
import { isRefusal } from '@/domain/refusal';
import type { ContactInput } from '@/domain/schemas/member';
import type { Scope } from '@/domain/schemas/permission';
import type { PetChanges, PetInput } from '@/domain/schemas/pet';
import { http } from '@/services/connection';
import { cache } from './cache';
import { type BodyOf, senderOver } from './server';

const MEMBER_POLL_MS = 4000;

/** With no token, calls from the public. A token that the server has signed out takes its cards with it. */
const sendAsMember = (token: string | null) =>
  senderOver((call, key) =>
    http(call, { token, key }).catch((error) => {
      if (isRefusal(error, 'signed_out')) dropCards((card) => card.token === token);
      throw error;
    }),
  );

export const invitationQuery = (joinToken: string) =>
  queryOptions({
    queryKey: ['invitation', joinToken],
    queryFn: () => sendAsMember(null)(joinApi.invitation, { params: { joinToken } }),
  });

/** All that a member's phone shows for one card. */
export const cardQuery = ({ token, shopId }: HeldCard) =>
  queryOptions({
    queryKey: ['me', token, shopId],
    refetchInterval: MEMBER_POLL_MS,
    async queryFn() {
      const send = sendAsMember(token);
      const [card, profile] = await Promise.all([
        send(meApi.card, { params: { shopId } }),
        send(meApi.profile),
      ]);
      return { ...card, ...profile, token };
    },
  });

interface CardHandle {
  token: string;
  shop: { id: string };
}

export const slotsQuery = ({ token, shop }: CardHandle, serviceId: string, date: Day) =>
  queryOptions({
    queryKey: ['slots', token, serviceId, date],
    refetchInterval: MEMBER_POLL_MS,
    queryFn: () =>
      sendAsMember(token)(meApi.slots, { params: { shopId: shop.id }, query: { serviceId, date } }),
  });

const keepCard = (welcome: Welcome) =>
  showCard({
    id: welcome.membership.id,
    token: welcome.token,
    shopId: welcome.shop.id,
    shopName: welcome.shop.name,
    memberName: welcome.member.name,
  });

export const joinShop = (token: string | null, body: BodyOf<typeof joinApi.join>) =>
  sendAsMember(token)(joinApi.join, { body }).then(keepCard);
export const claimCard = (body: BodyOf<typeof joinApi.claimLink>) =>
  sendAsMember(null)(joinApi.claimLink, { body }).then(keepCard);

export function cardWrites({ token, shop: { id: shopId } }: CardHandle) {
  const send = sendAsMember(token);
  const params = { shopId };
  const reload = () => cache.invalidateQueries({ queryKey: ['me', token] });
  return {
    update: (body: Partial<ContactInput>) => send(meApi.update, { body }).then(reload),
    addPet: (body: PetInput & { id: string }) => send(meApi.addPet, { body }).then(reload),
    updatePet: (id: string, body: PetChanges) => send(meApi.updatePet, { params: { id }, body }).then(reload),
    setPermission: (petId: string, scope: Scope, granted: boolean) =>
      send(meApi.setPermission, { body: { petId, shopId, scope, granted } }).then(reload),
    book: (body: BodyOf<typeof meApi.book>) => send(meApi.book, { params, body }).then(reload),
    cancel: (id: string) => send(meApi.cancel, { params: { id } }).then(reload),
    getCode: (offerId: string) => send(meApi.claim, { params, body: { offerId } }).then(reload),
    leave: () => send(meApi.leave, { params }).then(reload),
  };
}
