import type * as z from 'zod';
import type { Role } from '../schemas/staff';

/**
 * Who may call a route.
 * - `public`: anyone.
 * - `member`: a member's token.
 * - `account`: an owner's token, with or without a shop.
 * - `counter`: an owner's token with a shop. These are the reads that the tablet makes before any PIN.
 * - `staff`, `clinician`, `owner`: the same, with an active staff member of that role in X-Staff-Id.
 * - `queued`: the same, with anyone who is or once was on the shop's staff.
 */
export type Access = 'public' | 'member' | 'account' | 'counter' | 'queued' | Role;

/** One route, declared once for the server, the app and the OpenAPI document. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: Access;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  reply: z.ZodType;
  /** A POST that changes none of a shop's records. Every other write takes an Idempotency-Key. */
  readOnly?: boolean;
  /** A long write that locks the shop for one batch at a time, so that sales go on meanwhile. */
  inBatches?: boolean;
  /** It works through a whole list, so a client waits minutes for it. */
  slow?: boolean;
  /** Calls allowed from one address each minute. */
  perMinute?: number;
  bodyBytes?: number;
}

export const isWrite = ({ method, readOnly }: Endpoint) => method !== 'GET' && !readOnly;

export type Endpoints = Record<string, Endpoint>;

type Part = 'params' | 'query' | 'body';

export type InputOf<E extends Endpoint> = { [P in keyof E & Part]: z.input<E[P]> };
export type ParsedOf<E extends Endpoint> = { [P in keyof E & Part]: z.output<E[P]> };
export type ReplyOf<E extends Endpoint> = z.output<E['reply']>;

/** A route's input with the caller's own options, as an argument that can be left out when the route takes none. */
export type InputArgs<E extends Endpoint, Options = unknown> = [keyof E & Part] extends [never]
  ? [input?: Options]
  : [input: InputOf<E> & Options];

export interface Call {
  method: Endpoint['method'];
  /** Below /api, with its query string. */
  url: string;
  body?: unknown;
  slow?: boolean;
}

type Values = Record<string, string | number | boolean | undefined>;

export function toCall<E extends Endpoint>({ method, path, slow }: E, input?: InputOf<E>): Call {
  const {
    params = {},
    query = {},
    body,
  } = (input ?? {}) as { params?: Values; query?: Values; body?: unknown };
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  const search = new URLSearchParams(given.map(([name, value]) => [name, String(value)])).toString();
  const url = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
  return { method, url: search ? `${url}?${search}` : url, body, slow };
}

/** A file goes as it is, and anything else as JSON. */
export const encodeBody = (body: unknown) => ({
  headers:
    body === undefined
      ? undefined
      : { 'content-type': `application/${body instanceof Uint8Array ? 'octet-stream' : 'json'}` },
  payload: body instanceof Uint8Array ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body),
});

export interface Credentials {
  token?: string | null;
  staffId?: string | null;
  key?: string;
}

export const headersOf = ({ token, staffId, key }: Credentials): Record<string, string> => ({
  ...(token && { authorization: `Bearer ${token}` }),
  ...(staffId && { 'x-staff-id': staffId }),
  ...(key && { 'idempotency-key': key }),
});

/** On every API reply. It sets the tablet's clock, and a reply without it is not ours. */
export const SERVER_TIME_HEADER = 'x-server-time';
