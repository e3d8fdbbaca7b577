import { randomUUID } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { sortBy } from '@/domain/lists';
import { conflict, invalid } from '@/domain/refusal';
import { changeKey } from '@/domain/schemas/booking';
import { sha256 } from '../secrets';
import type { ShopContext } from '../shop-context';
import type { Table } from '../store';
import type { Identity } from './access';

/** A shop that is locked for one request's write. */
export interface WriteContext extends ShopContext {
  /** Runs a write once for its Idempotency-Key. It answers with the record id that the write answered with. */
  once(write: () => Promise<unknown>): Promise<string>;
  /**
   * Makes a record once. If the call names it, a later call of the same kind with that name corrects it, whatever
   * its key. `insert` answers with an id if it used a record that was already there.
   */
  create(
    table: Pick<Table<{ id: string }>, 'first'>,
    name: string | undefined,
    steps: CreateSteps,
  ): Promise<string>;
}

interface CreateSteps {
  insert(id: string): Promise<string | void>;
  correct(id: string): Promise<unknown>;
}

export const nameKey = (name: string) => `record ${name}`;

// A password stays out, since this hash is far quicker to guess from than the account's own.
const canonical = (field: string, value: unknown) =>
  field === 'password'
    ? undefined
    : value && typeof value === 'object' && !Array.isArray(value)
      ? Object.fromEntries(sortBy(Object.entries(value), ([key]) => key))
      : value;

/** The body as it was sent. Take it before validation, whose defaults a later release may change. */
export const hashBody = (body: unknown) =>
  sha256(body instanceof Uint8Array ? body : JSON.stringify(body ?? null, canonical));

export function keyOf(request: FastifyRequest) {
  const key = changeKey.optional().safeParse(request.headers['idempotency-key']);
  if (!key.success) throw invalid('Idempotency-Key', 'An Idempotency-Key has 1 to 100 plain characters.');
  return key.data;
}

export const writeContextFor =
  (request: FastifyRequest, { bodyHash, cards }: Identity) =>
  (context: ShopContext): WriteContext => {
    const { db, shop } = context;
    const target = JSON.stringify([
      request.method,
      request.routeOptions.url,
      request.params,
      cards?.[0]?.card.tokenHash,
    ]);

    async function remembered(
      key: string | undefined,
      requestHash: string,
      first: () => Promise<unknown>,
      again?: CreateSteps['correct'],
    ) {
      const used = key && (await db.usedKeys.first({ key, shopId: shop.id }));
      // Keys from format 1 have no hash.
      if (used && used.requestHash && used.requestHash !== requestHash)
        throw conflict('key_reused', 'This was already saved, with other details.');
      if (used) {
        await again?.(used.recordId);
        return used.recordId;
      }
      const result = await first();
      const recordId = typeof result === 'string' ? result : shop.id;
      if (key) await db.usedKeys.insert({ shopId: shop.id, key, requestHash, recordId });
      return recordId;
    }

    const once: WriteContext['once'] = (write) =>
      remembered(keyOf(request), sha256(target + bodyHash), write);
    return {
      ...context,
      once,
      create: (table, name, { insert, correct }) =>
        once(() =>
          remembered(
            name && nameKey(name),
            sha256(target),
            async () => {
              if (name && (await table.first({ id: name })))
                throw conflict('id_reused', 'Another record already has this id.', 'id');
              const id = name ?? randomUUID();
              return (await insert(id)) ?? id;
            },
            correct,
          ),
        ),
    };
  };
