import { randomBytes } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { sha256 } from '@/api/secrets';
import { WEEKDAYS } from '@/domain/calendar';
import {
  type Credentials,
  encodeBody,
  type Endpoint,
  headersOf,
  type InputArgs,
  type InputOf,
  type ReplyOf,
  toCall,
} from '@/domain/endpoints/endpoint';
import { pinHashOf } from '@/domain/pin';
import { Refusal } from '@/domain/refusal';
import type { Hours } from '@/domain/schemas/shop';

export type Client = <E extends Endpoint>(
  endpoint: E,
  ...input: InputArgs<E, Credentials>
) => Promise<ReplyOf<E>>;

/** Calls a server in this process through its real routes. */
export const clientOf =
  (app: FastifyInstance, credentials: Credentials = {}): Client =>
  async (endpoint, ...[input]) => {
    const { method, url, body } = toCall(endpoint, input as InputOf<typeof endpoint>);
    const { headers, payload } = encodeBody(body);
    const response = await app.inject({
      method,
      url: `/api${url}`,
      payload: payload && Buffer.from(payload),
      headers: { ...headers, ...headersOf({ ...credentials, ...input }) },
    });
    const reply = String(response.headers['content-type']).includes('json') ? response.json() : response.body;
    if (response.statusCode >= 400)
      throw new Refusal(response.statusCode, reply.code, reply.message, reply.fields);
    return reply;
  };

export const hashPin = (pin: string) => pinHashOf(pin, randomBytes(16).toString('hex'), sha256);

export const everyDay = (open: string, close: string): Hours => ({
  weekly: Object.fromEntries(WEEKDAYS.map((day) => [day, [{ open, close }]])) as Hours['weekly'],
  closedDates: [],
});
