import { remindersApi } from '@/domain/endpoints/reminders';
import { pagedQuery } from './cache';
import { read } from './server';

export const dueQuery = pagedQuery(['due'], (cursor) => read(remindersApi.due, { query: { cursor } }));
