import { queryOptions } from '@tanstack/react-query';
import { type Day, dayOf } from '@/domain/calendar';
import { blocksApi, diaryApi } from '@/domain/endpoints/diary';
import { sortBy, upsert, withoutId } from '@/domain/lists';
import type { Booking, DiaryEntry, MoveInput } from '@/domain/schemas/booking';
import { cache, editCached, PERSISTED } from './cache';
import { editMember } from './roster';
import { type BodyOf, itemsOf, read, type Send } from './server';
import { shopQuery } from './shop';

export const diaryQuery = (date: Day) =>
  queryOptions({
    ...PERSISTED,
    queryKey: ['diary', date],
    queryFn: () => read(diaryApi.day, { query: { date } }).then(itemsOf),
  });

export const bookingQuery = (id: string) =>
  queryOptions({
    queryKey: ['booking', id],
    gcTime: 0,
    queryFn: () => read(diaryApi.get, { params: { id } }),
  });

export const blocksQuery = queryOptions({
  ...PERSISTED,
  queryKey: ['blocks'],
  queryFn: () => read(blocksApi.list).then(itemsOf),
});

export const unseenQuery = queryOptions({
  queryKey: ['unseen'],
  queryFn: () => read(diaryApi.unseen).then(itemsOf),
});

export const monthLoadQuery = (date: Day) =>
  queryOptions({
    queryKey: ['month load', date],
    queryFn: () => read(diaryApi.month, { query: { date } }).then(itemsOf),
  });

export type PlannedChange = BodyOf<typeof diaryApi.affected>;
export const affectedQuery = (body: PlannedChange) =>
  queryOptions({
    queryKey: ['affected', body],
    queryFn: () => read(diaryApi.affected, { body }).then(itemsOf),
  });

/** Puts a booking on its day, and takes it off any other. A bare one keeps the names that its entry had. */
export function cacheBooking(booking: Booking | DiaryEntry) {
  const shop = cache.getQueryData(shopQuery.queryKey);
  if (!shop) return;
  const held = cache
    .getQueriesData<DiaryEntry[]>({ queryKey: ['diary'] })
    .flatMap(([, entries]) => entries ?? [])
    .find(({ id }) => id === booking.id);
  const entry = 'pet' in booking ? booking : held && { ...held, ...booking };
  if (held && held.startAt !== booking.startAt)
    editCached(diaryQuery(dayOf(shop, held.startAt)), (entries) => withoutId(entries, held.id));
  editCached(diaryQuery(dayOf(shop, booking.startAt)), (entries) =>
    entry ? sortBy(upsert(entries, entry), ({ startAt, id }) => startAt + id) : entries,
  );
}

function cacheVisit(entry: DiaryEntry) {
  cacheBooking(entry);
  editMember(entry.memberId, ({ visits }) => ({ visits: upsert<Booking>(visits, entry) }));
  return entry;
}

export const diaryWrites = (send: Send) => ({
  book: (body: BodyOf<typeof diaryApi.create>) =>
    send(diaryApi.create, { body }).then(({ also, ...first }) => [first, ...also].map(cacheVisit)),
  move: (id: string, body: MoveInput) => send(diaryApi.move, { params: { id }, body }).then(cacheVisit),
  affected: (change: PlannedChange) => cache.fetchQuery(affectedQuery(change)),
  async markSeen(entries: readonly DiaryEntry[]) {
    const changeIds = entries.map(({ changeId }) => changeId);
    await send(diaryApi.markSeen, { body: { changeIds } });
    editCached(unseenQuery, (unseen) => unseen.filter(({ changeId }) => !changeIds.includes(changeId)));
  },
  async block(body: BodyOf<typeof blocksApi.create>) {
    const saved = await send(blocksApi.create, { body });
    editCached(blocksQuery, (held) => upsert(held, saved));
  },
  unblock: (id: string) =>
    send(blocksApi.remove, { params: { id } }).then(() =>
      editCached(blocksQuery, (held) => withoutId(held, id)),
    ),
  /** After a refusal, so that the next try starts from the booking as it is. */
  reload: (id: string) => send(diaryApi.get, { params: { id } }).then(cacheVisit),
});
