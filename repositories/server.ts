import { randomUUID } from 'expo-crypto';
import { authApi } from '@/domain/endpoints/auth';
import {
  type Call,
  type Credentials,
  type Endpoint,
  type InputArgs,
  type InputOf,
  type ReplyOf,
  toCall,
} from '@/domain/endpoints/endpoint';
import { Refusal } from '@/domain/refusal';
import { http } from '@/services/connection';
import { isFinal } from '@/services/http';
import { cache } from './cache';
import { changeSession, useSession } from './session';

/** Sends a call as the counter. A 401 ends the session that it was sent in. */
export async function sendAsCounter(request: Call, credentials?: Credentials) {
  const { token, atTill } = useSession.getState();
  try {
    return await http(request, { token, staffId: atTill?.staffId, ...credentials });
  } catch (error) {
    if (error instanceof Refusal && error.status === 401 && token && token === useSession.getState().token)
      await changeSession(null, true);
    throw error;
  }
}

export const read = <E extends Endpoint>(endpoint: E, ...[input]: InputArgs<E>) =>
  sendAsCounter(toCall(endpoint, input as InputOf<E>)) as Promise<ReplyOf<E>>;

/** The latest write that got no clear answer. Trying it again reuses its key, so it cannot be saved twice. */
let unanswered: { request: string; key: string } | null = null;

/** Once its screen is left, the same request again is a new one, and no retry. */
export const forgetUnanswered = () => void (unanswered = null);

/** A write that needs a connection. Sales and status changes go through the queue instead. */
export async function write<E extends Endpoint>(endpoint: E, ...[input]: InputArgs<E>): Promise<ReplyOf<E>> {
  const call = toCall(endpoint, input as InputOf<E>);
  const request = JSON.stringify(call);
  if (unanswered?.request !== request) unanswered = { request, key: randomUUID() };
  try {
    const reply = await sendAsCounter(call, { key: unanswered.key });
    unanswered = null;
    return reply as ReplyOf<E>;
  } catch (error) {
    if (isFinal(error)) unanswered = null;
    throw error;
  }
}

/** A write, after which every open list shows the change. */
export async function save<E extends Endpoint>(endpoint: E, ...input: InputArgs<E>): Promise<ReplyOf<E>> {
  const reply = await write(endpoint, ...input);
  await cache.invalidateQueries();
  return reply;
}

/** For a write that takes its own screen's subject away: the screen leaves first, and the lists catch up behind it. */
export const saveAndLeave: typeof save = (endpoint, ...input) =>
  write(endpoint, ...input).finally(() => void cache.invalidateQueries());

export const signIn = async (body: InputOf<typeof authApi.signIn>['body']) =>
  changeSession((await read(authApi.signIn, { body })).token);

/** Offline the token cannot be revoked, but this tablet held the only copy and destroys it. */
export async function signOut() {
  await write(authApi.signOut).catch(() => undefined);
  await changeSession(null);
}
