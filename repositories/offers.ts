import { queryOptions } from '@tanstack/react-query';
import { codesApi, offersApi } from '@/domain/endpoints/offers';
import { sortBy, upsert, withoutId } from '@/domain/lists';
import type { Offer } from '@/domain/schemas/offer';
import { editCached, PERSISTED } from './cache';
import { cacheMember } from './roster';
import { type BodyOf, itemsOf, read, type Send } from './server';

export const offersQuery = queryOptions({
  ...PERSISTED,
  queryKey: ['offers'],
  queryFn: () => read(offersApi.list).then(itemsOf),
});

export const reachQuery = queryOptions({ queryKey: ['offer reach'], queryFn: () => read(offersApi.reach) });

/** Read once: after Confirm the code is spent, and a fresh look would call it not valid. */
export const codeQuery = (digits: string) =>
  queryOptions({
    queryKey: ['code', digits],
    gcTime: 0,
    staleTime: 'static',
    queryFn: () => read(codesApi.check, { body: { code: digits } }),
  });

const cacheOffer = (saved: Offer) =>
  editCached(offersQuery, (offers) => sortBy(upsert(offers, saved), ({ createdAt }) => createdAt, 'desc'));

export const offerWrites = (send: Send) => ({
  publish: (body: BodyOf<typeof offersApi.create>) => send(offersApi.create, { body }).then(cacheOffer),
  withdraw: (id: string) =>
    send(offersApi.update, { params: { id }, body: { status: 'withdrawn' } }).then(cacheOffer),
  async remove(id: string) {
    const { outcome } = await send(offersApi.remove, { params: { id } });
    editCached(offersQuery, (offers) => withoutId(offers, id));
    return outcome;
  },
  giveCode: (memberId: string, offerId: string | null) =>
    send(codesApi.give, { body: { memberId, offerId } }),
  redeem: async (digits: string) =>
    cacheMember((await send(codesApi.redeem, { body: { code: digits } })).member),
});
