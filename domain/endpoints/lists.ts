import * as z from 'zod';
import { LIMITS } from '../limits';
import { byId, day, listOf } from '../schemas/fields';
import { COLUMN_WORDS, importReport, type ListField, type ListKind, pastImport } from '../schemas/list';
import type { Endpoint, Endpoints } from './endpoint';

const importOf = (kind: ListKind) =>
  ({
    method: 'POST',
    path: `/${kind}/import`,
    access: 'owner',
    summary: `Add ${kind} from a CSV or .xlsx file, sent as application/octet-stream`,
    inBatches: true,
    slow: true,
    bodyBytes: LIMITS.listBytes,
    query: z.object({
      preview: z.stringbool('Use true or false').optional().describe('Saves nothing'),
      columns: z
        .string()
        .transform((text) => text.split(','))
        .pipe(
          z.array(
            z.enum(
              ['', ...(Object.keys(COLUMN_WORDS[kind]) as ListField[])],
              `A column is empty or one of ${Object.keys(COLUMN_WORDS[kind]).join(', ')}`,
            ),
          ),
        )
        .optional()
        .describe('Each column’s field, with commas between. Left out, they are guessed'),
    }),
    body: z.custom<Uint8Array>(
      (body) => body instanceof Uint8Array,
      'Send the file’s bytes as application/octet-stream',
    ),
    reply: importReport,
  }) satisfies Endpoint;

const csv = z.string().describe('text/csv');

const exportOf = (kind: ListKind) =>
  ({
    method: 'GET',
    path: `/${kind}/export`,
    access: 'owner',
    summary: `The ${kind}, as a CSV file that imports again`,
    slow: true,
    reply: csv,
  }) satisfies Endpoint;

export const importsApi = {
  members: importOf('members'),
  products: importOf('products'),
  list: {
    method: 'GET',
    path: '/imports',
    access: 'counter',
    summary: 'The latest imports. One under way shows how far it has come',
    reply: listOf(pastImport),
  },
  undo: {
    method: 'DELETE',
    path: '/imports/:id',
    access: 'owner',
    summary: 'Remove what an import added, except members and products that have been used since',
    inBatches: true,
    slow: true,
    params: byId,
    reply: z.object({ removed: z.int(), kept: z.int() }),
  },
} satisfies Endpoints;

export const exportsApi = {
  members: exportOf('members'),
  products: exportOf('products'),
  sales: {
    method: 'GET',
    path: '/purchases/export',
    access: 'owner',
    summary: 'The sales from one day to another, both included, as a CSV file',
    query: z.object({ from: day, to: day }).refine(({ from, to }) => from <= to, {
      path: ['to'],
      error: 'The last day cannot be before the first',
    }),
    slow: true,
    reply: csv,
  },
} satisfies Endpoints;
