import { queryOptions } from '@tanstack/react-query';
import { dropCards, useWallet } from '@/contexts/wallet';
import { isSame } from '@/domain/changes';
import type { InputOf } from '@/domain/endpoints/endpoint';
import { joinApi } from '@/domain/endpoints/join';
import { meApi } from '@/domain/endpoints/me';
import { indexById, sortBy } from '@/domain/lists';
import { isRefusal } from '@/domain/refusal';
import type { HeldCard } from '@/domain/schemas/card';
import type { Choices, ContactInput } from '@/domain/schemas/member';
import type { Permission, Scope } from '@/domain/schemas/permission';
import type { PetChanges, PetInput } from '@/domain/schemas/pet';
import { http, now } from '@/services/connection';
import { cache } from './cache';
import { type BodyOf, senderOver } from './server';

const MEMBER_POLL_MS = 4000;

/** With no token, calls from the public. A token that the server has signed out takes its cards with it. */
export const sendAsMember = (token: string | null) =>
  senderOver((call, key) =>
    http(call, { token, key }).catch((error) => {
      if (isRefusal(error, 'signed_out')) dropCards((card) => card.token === token);
      throw error;
    }),
  );

const keyOf = ({ shopId, petId, scope }: Permission) => `${shopId} ${petId} ${scope}`;

function rememberAnswers(answers: readonly Permission[]) {
  const { withdrawn: before = {} } = useWallet.getState();
  const withdrawn = { ...before };
  for (const answer of answers) {
    if (answer.granted) delete withdrawn[keyOf(answer)];
    else withdrawn[keyOf(answer)] = answer.changedAt;
  }
  if (!isSame(before, withdrawn)) useWallet.setState({ withdrawn });
}

/** A grant that is older than a withdrawal which this phone has seen came back with a backup, and is withdrawn again. */
async function readCard({ token, shopId }: HeldCard) {
  const send = sendAsMember(token);
  const { withdrawn = {} } = useWallet.getState();
  const card = await send(meApi.card, { params: { shopId } });
  const permissions = await Promise.all(
    card.permissions.map((held) =>
      held.granted && held.changedAt < (withdrawn[keyOf(held)] ?? '')
        ? send(meApi.setPermission, { body: { ...held, granted: false } })
        : held,
    ),
  );
  rememberAnswers(permissions.filter(({ granted }) => !granted));
  return { ...card, permissions, token };
}

/** All that a member's phone shows for one card. */
export const cardQuery = (held: HeldCard) =>
  queryOptions({
    queryKey: ['me', held.token, held.shopId],
    refetchInterval: MEMBER_POLL_MS,
    queryFn: () => readCard(held),
  });

interface CardHandle {
  token: string;
  shop: { id: string };
}

export const slotsQuery = ({ token, shop }: CardHandle, query: InputOf<typeof meApi.slots>['query']) =>
  queryOptions({
    queryKey: ['slots', token, query],
    refetchInterval: MEMBER_POLL_MS,
    queryFn: () => sendAsMember(token)(meApi.slots, { params: { shopId: shop.id }, query }),
  });

/** Adds the cards that the browser's cookies hold and its script storage has lost. */
export const restoreQuery = queryOptions({
  queryKey: ['restored cards'],
  staleTime: 'static',
  async queryFn() {
    const { items } = await sendAsMember(null)(joinApi.restoreCards, { body: {} });
    const { cards, withdrawn = {} } = useWallet.getState();
    for (const held of cards.slice(1))
      if (Object.keys(withdrawn).some((key) => key.startsWith(held.shopId)))
        void cache.prefetchQuery(cardQuery(held));
    const lost = items.filter(({ id }) => !cards.some((held) => held.id === id));
    // Where a card was linked to this phone again, the copy that moved has no name.
    if (lost.length > 0)
      useWallet.setState({
        cards: [...cards, ...indexById(sortBy(lost, ({ memberName }) => Number(memberName !== ''))).values()],
      });
    return true;
  },
});

export async function forgetCard({ id, token, shopId }: HeldCard) {
  await sendAsMember(token)(joinApi.forgetCard, { body: { shopId } });
  dropCards((held) => held.id === id);
}

export function cardWrites({
  token,
  shop: { id: shopId },
  permissions,
}: CardHandle & { permissions: Permission[] }) {
  const send = sendAsMember(token);
  const params = { shopId };
  const reload = () => cache.invalidateQueries({ queryKey: ['me', token] });
  return {
    update: (body: Partial<ContactInput>) => send(meApi.update, { body }).then(reload),
    addPet: (body: PetInput & { id: string }) => send(meApi.addPet, { body }).then(reload),
    updatePet: (id: string, body: PetChanges) => send(meApi.updatePet, { params: { id }, body }).then(reload),
    removePet: (id: string) => send(meApi.removePet, { params: { id } }).then(reload),
    setPermission: (petId: string, scope: Scope, granted: boolean) =>
      send(meApi.setPermission, { body: { petId, shopId, scope, granted } })
        .then((answer) => rememberAnswers([answer]))
        .then(reload),
    book: (body: BodyOf<typeof meApi.book>) => send(meApi.book, { params, body }).then(reload),
    cancel: (id: string) => send(meApi.cancel, { params: { id } }).then(reload),
    getCode: (offerId: string) => send(meApi.claim, { params, body: { offerId } }).then(reload),
    choose: (body: Partial<Choices>) => send(meApi.choose, { params, body }).then(reload),
    leave: () =>
      send(meApi.leave, { params })
        .then(() =>
          rememberAnswers(permissions.map((held) => ({ ...held, granted: false, changedAt: now() }))),
        )
        .then(reload),
  };
}
