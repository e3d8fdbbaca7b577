import type { Readable } from 'node:stream';
import type { FastifyBaseLogger, FastifyReply } from 'fastify';
import type { Instant } from '@/domain/calendar';
import type { Endpoint, ParsedOf, ReplyOf } from '@/domain/endpoints/endpoint';
import type { CardRecord } from '../members/queries';
import type { ServerDeps } from '../server-deps';
import type { ShopContext } from '../shop-context';
import type { Rows } from '../store';
import type { WriteContext } from './idempotency';

export interface Caller {
  deps: ServerDeps;
  now: Instant;
  token: string | null;
  reply: FastifyReply;
  log: FastifyBaseLogger;
  /** Adds this request's guard against repeats to a shop that is locked. */
  writeIn(context: ShopContext): WriteContext;
}

export interface MemberCaller extends Caller {
  /** With any that have moved to another phone. */
  cards: CardRecord[];
}

export interface CounterCaller extends Caller, ShopContext {
  /** Runs one write under the shop's lock, for a route that does not hold it throughout. */
  batch<Result>(work: (context: WriteContext) => Promise<Result>): Promise<Result>;
}

export interface StaffCaller extends CounterCaller, WriteContext {
  staff: Rows['staff'];
  key: string | undefined;
}

interface Callers {
  public: Caller;
  member: MemberCaller;
  account: Caller & { accountId: string; token: string };
  counter: CounterCaller;
  queued: StaffCaller;
  staff: StaffCaller;
  clinician: StaffCaller;
  owner: StaffCaller;
}

export interface Route {
  endpoint: Endpoint;
  handle(caller: Caller, input: unknown): unknown;
}

/** Pairs an endpoint with its handler. The endpoint's access rule decides what the handler is told about its caller. */
export const route = <E extends Endpoint>(
  endpoint: E,
  handle: (caller: Callers[E['access']], input: ParsedOf<E>) => ReplyOf<E> | Promise<ReplyOf<E>> | Readable,
): Route => ({ endpoint, handle });

export const OK = { ok: true };
