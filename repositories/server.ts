import * as z from 'zod';
import { useSession } from '@/contexts/session';
import {
  type Call,
  type Credentials,
  type Endpoint,
  type InputArgs,
  type InputOf,
  isWrite,
  type ReplyOf,
  toCall,
} from '@/domain/endpoints/endpoint';
import { Refusal } from '@/domain/refusal';
import { http } from '@/services/connection';
import { sendWrite } from '@/services/send-write';
import { changeSession } from './session';

/** Calls a route in somebody's name. */
export type Send = <E extends Endpoint>(endpoint: E, ...input: InputArgs<E>) => Promise<ReplyOf<E>>;
export type BodyOf<E extends Endpoint & { body: unknown }> = z.input<E['body']>;

/** Sends a call as the counter. A 401 ends the session that it was sent in. */
export async function sendAsCounter(request: Call, given?: Credentials) {
  const { token, atTill } = useSession.getState();
  const sentAs = { token, ...given, staffId: given?.staffId ?? atTill?.staffId };
  try {
    return await http(request, sentAs);
  } catch (error) {
    if (
      error instanceof Refusal &&
      error.status === 401 &&
      sentAs.token &&
      sentAs.token === useSession.getState().token
    )
      await changeSession(null, true);
    throw error;
  }
}

/** Reads go straight out, and every write goes through `sendWrite`. */
export const senderOver =
  (transport: (call: Call, key?: string) => Promise<unknown>): Send =>
  (endpoint, ...[input]) => {
    const call = toCall(endpoint, input as InputOf<typeof endpoint>);
    return (isWrite(endpoint) ? sendWrite(call, (key) => transport(call, key)) : transport(call)) as Promise<
      ReplyOf<typeof endpoint>
    >;
  };

export const sendAs = (staffId?: string) => senderOver((call, key) => sendAsCounter(call, { staffId, key }));
export const read = sendAs();

export const itemsOf = <Item>({ items }: { items: Item[] }) => items;
