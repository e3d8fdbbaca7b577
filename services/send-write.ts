import { create } from 'zustand';
import { authApi } from '@/domain/endpoints/auth';
import { type Call, type ReplyOf, toCall } from '@/domain/endpoints/endpoint';
import { Refusal } from '@/domain/refusal';
import { http, useConnection } from './connection';
import { isUnplugged } from './host';
import { newId } from './ids';

const ASK_EVERY_MS = 1000;

const pause = () => new Promise<void>((resolve) => setTimeout(resolve, ASK_EVERY_MS));

export const NO_REPLY = 'No reply yet. Checking whether it was saved…';

/** The writes that got no clear answer and are being asked after, by request. */
export const useUnanswered = create<{ writes: ReadonlyMap<string, { key: string }> }>(() => ({
  writes: new Map(),
}));

function setUnanswered(request: string, write?: { key: string }) {
  const writes = new Map(useUnanswered.getState().writes);
  if (write) writes.set(request, write);
  else writes.delete(request);
  useUnanswered.setState({ writes });
}

export const onReplyLost = (listener: () => void) =>
  useUnanswered.subscribe(
    ({ writes }, before) =>
      [...writes].some(([request, write]) => before.writes.get(request) !== write) && listener(),
  );

/** Whether the server has the write with this key, or the record with this name. It asks until it is told. */
export async function wasSaved(id: string): Promise<boolean> {
  const reply = await http(toCall(authApi.findWrite, { params: { id } }), {}).catch(pause);
  return reply ? (reply as ReplyOf<typeof authApi.findWrite>).saved : wasSaved(id);
}

/**
 * The one way to make a write that needs a connection. It settles only once the outcome is known: after a lost reply
 * it asks the server whether the write landed, for as long as that takes. It never sends one that did not.
 */
export async function sendWrite(call: Call, send: (key: string) => Promise<unknown>): Promise<unknown> {
  // On a line that is known to be down, nothing is sent, so "Needs internet" is the whole truth.
  if (isUnplugged() || !useConnection.getState().online) await http(toCall(authApi.health), {});

  const request = JSON.stringify(call);
  const held = () => useUnanswered.getState().writes.get(request);
  const write = { key: held()?.key ?? newId() };
  const attempt = () =>
    send(write.key).then(
      (reply) => ({ reply }),
      (error: unknown) => ({ error }),
    );

  let outcome = await attempt();
  const unclear = () =>
    'error' in outcome && !(outcome.error instanceof Refusal && outcome.error.status < 500);
  if (unclear()) setUnanswered(request, write);
  while (unclear()) {
    // A write that is still on its way gets a moment to land.
    const saved = await pause().then(() => wasSaved(write.key));
    // The same request has been made again, and that call will report the outcome.
    if (held() !== write) return new Promise(() => undefined);
    // Sending a saved write again changes nothing, and brings its reply.
    outcome = saved
      ? await attempt()
      : { error: new Refusal(408, 'not_saved', 'That wasn’t saved. Please try again.') };
  }
  if (held()) setUnanswered(request);
  if ('error' in outcome) throw outcome.error;
  return outcome.reply;
}
