import { queryOptions } from '@tanstack/react-query';
import { recordsApi } from '@/domain/endpoints/records';
import type { CounterConsent } from '@/domain/schemas/permission';
import { cache, pagedQuery } from './cache';
import { type BodyOf, itemsOf, read, type Send } from './server';

// None of these is on the cache's allow-list, and each is dropped as soon as it leaves the screen.
const UNKEPT = { gcTime: 0 };
const NOTES_A_PAGE = 20;

export const inCareQuery = queryOptions({
  ...UNKEPT,
  queryKey: ['record', 'in care'],
  queryFn: () => read(recordsApi.inCare),
});
export const custodyQuery = (id: string) =>
  queryOptions({
    ...UNKEPT,
    queryKey: ['record', 'custody', id],
    queryFn: () => read(recordsApi.custody, { params: { id } }),
  });
export const notesQuery = (send: Send, id: string) => ({
  ...pagedQuery(['record', 'notes', id], (cursor) =>
    send(recordsApi.notes, { params: { id }, query: { limit: NOTES_A_PAGE, cursor } }),
  ),
  ...UNKEPT,
});

export const readPermissions = (id: string) => read(recordsApi.permissions, { params: { id } }).then(itemsOf);

const reloadRecords = () => cache.invalidateQueries({ queryKey: ['record'] });

export const recordWrites = (send: Send) => ({
  addNote: (id: string, body: BodyOf<typeof recordsApi.addNote>) =>
    send(recordsApi.addNote, { params: { id }, body }).then(reloadRecords),
  addCustody: (id: string, body: BodyOf<typeof recordsApi.addCustody>) =>
    send(recordsApi.addCustody, { params: { id }, body }).then(reloadRecords),
  recordConsent: (id: string, body: CounterConsent) =>
    send(recordsApi.recordConsent, { params: { id }, body }),
  dismissWithdrawn: () => send(recordsApi.dismissWithdrawn).then(reloadRecords),
});
