import { queryOptions } from '@tanstack/react-query';
import { recordsApi } from '@/domain/endpoints/records';
import { now } from '@/services/connection';
import { cache } from './cache';
import { type BodyOf, read, type Send } from './server';

const ASK_EVERY_MS = 1500;

/** Lives in memory only. Each answer carries the time that it was asked for, and a refusal replaces the record. */
const recordQuery = <Content>(name: string, readRecord: () => Promise<Content>) =>
  queryOptions({
    queryKey: ['record', name],
    gcTime: 0,
    refetchInterval: ASK_EVERY_MS,
    async queryFn(): Promise<{ askedAt: string; record?: Content; error?: Error }> {
      const askedAt = now();
      return readRecord().then(
        (record) => ({ askedAt, record }),
        (error) => ({ askedAt, error }),
      );
    },
  });
export type RecordQuery<Content> = ReturnType<typeof recordQuery<Content>>;

export const inCareQuery = recordQuery('in care', () => read(recordsApi.inCare));
export const notesQuery = (send: Send, id: string) =>
  recordQuery(`notes ${id}`, () => send(recordsApi.notes, { params: { id } }));
export const custodyQuery = (id: string) =>
  recordQuery(`custody ${id}`, () => read(recordsApi.custody, { params: { id } }));

const reloadRecords = () => cache.invalidateQueries({ queryKey: ['record'] });

export const recordWrites = (send: Send) => ({
  addNote: (id: string, body: BodyOf<typeof recordsApi.addNote>) =>
    send(recordsApi.addNote, { params: { id }, body }).then(reloadRecords),
  addCustody: (id: string, body: BodyOf<typeof recordsApi.addCustody>) =>
    send(recordsApi.addCustody, { params: { id }, body }).then(reloadRecords),
});
