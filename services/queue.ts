import { createStore } from 'zustand/vanilla';
import { memberIdOf, subjectOf } from '@/domain/ledger';
import { sortBy } from '@/domain/lists';
import { ERASED } from '@/domain/merge';
import { type QueuedWrite, saleCall } from '@/domain/queued-writes';
import { Refusal } from '@/domain/refusal';
import { saleTitle, STATUS_WORDS } from '@/domain/wording';
import { isFinal } from './http';

const FORMAT_VERSION = 2;
const LONGEST_WAIT_MS = 30_000;
/** While a backlog drains, its replies reach the screens this often, since a redraw takes longer than a sale. */
const SHOW_EVERY_MS = 500;
/** After this many failures in a row, the first tap is shown as stuck if the server is answering other calls. */
export const STUCK_AFTER = 3;

export interface QueueEntry extends QueuedWrite {
  version: typeof FORMAT_VERSION;
  order: number;
  /** Why it stands in "Not saved". Null while it waits to be sent. */
  refusal: string | null;
  /** Set when sending it again could never work. */
  final?: boolean;
}

export interface QueueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

interface QueueDeps<Reply> {
  shopId: string;
  storage: QueueStorage;
  send(queued: QueuedWrite): Promise<Reply>;
  /** Puts the server's answer where the screens read it. */
  cacheReply(reply: Reply): void;
  /** Settles once the cached replies would survive a restart, or with false if they could not be stored. */
  whenPersisted(): Promise<unknown>;
}

/** In format 1 a sale's call left the server to choose. Its change has all that the tablet showed. */
function fromFormat1({ change, call, ...item }: QueueEntry): QueueEntry {
  return { ...item, change, call: change.kind === 'sale' ? saleCall(change) : call, version: FORMAT_VERSION };
}

/** Nothing for an entry that is damaged or from a later release. That stays in storage, and holds up no other. */
function readStored(text: string | null): QueueEntry[] {
  try {
    const stored = JSON.parse(text ?? '');
    const item: QueueEntry = stored.version === 1 ? fromFormat1(stored) : stored;
    return item.version === FORMAT_VERSION && item.key && item.call.url && recordIdOf(item) ? [item] : [];
  } catch {
    return [];
  }
}

/** The refusals whose cause staff can remove, such as by freeing the slot. */
const MENDABLE = ['slot_taken', 'member_left', 'pet_gone', 'barcode_taken', 'already_paid'];

const recordIdOf = ({ change }: QueuedWrite) =>
  change.kind === 'barcode' ? change.productId : subjectOf(change);

/** The changes to sales and bookings that are still on their way to the server, in order. */
export const pendingChanges = (items: readonly QueueEntry[]) =>
  items.flatMap(({ refusal, change }) => (refusal === null && change.kind !== 'barcode' ? [change] : []));

export const queuePrefix = (shopId: string) => `wagtill.queue.${shopId}.`;

/**
 * One shop's taps on their way to the server, in order. Each is stored under a key of its own, so two windows cannot
 * overwrite each other's. Sending one twice is harmless, so whenever there is doubt it is kept.
 */
export function createQueue<Reply>({ shopId, storage, send, cacheReply, whenPersisted }: QueueDeps<Reply>) {
  const state = createStore(() => ({ items: [] as QueueEntry[], unreadable: [] as string[], failures: 0 }));
  const keyOf = ({ key }: QueuedWrite) => queuePrefix(shopId) + key;
  const sent = new Set<string>();
  /** Replies that the screens have yet to be shown, by their taps' keys. */
  const answered = new Map<string, { item: QueueEntry; reply: Reply }>();
  let showTimer: ReturnType<typeof setTimeout> | undefined;
  let lastOrder = 0;
  let running: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  const others = (writes: readonly QueuedWrite[]) =>
    state.getState().items.filter((item) => !writes.some(({ key }) => key === item.key));
  const show = (items: QueueEntry[]) => state.setState({ items: sortBy(items, ({ order }) => order) });
  const next = () =>
    stopped
      ? undefined
      : state.getState().items.find(({ key, refusal }) => refusal === null && !answered.has(key));

  async function keep(items: QueueEntry[]) {
    await storage.multiSet(items.map((item) => [keyOf(item), JSON.stringify(item)]));
    show([...others(items), ...items.filter(({ key }) => !sent.has(key))]);
  }

  async function deliver(item: QueueEntry) {
    let reply: Reply;
    try {
      reply = await send(item);
    } catch (error) {
      if (!isFinal(error) || stopped) throw error;
      return keep([{ ...item, refusal: error.message, final: !MENDABLE.includes(error.code) }]);
    }
    if (answered.size === 0) showTimer = setTimeout(showAnswered, SHOW_EVERY_MS);
    answered.set(item.key, { item, reply });
  }

  function showAnswered() {
    clearTimeout(showTimer);
    const done = [...answered.values()];
    answered.clear();
    if (stopped || done.length === 0) return;
    for (const { item, reply } of done) {
      cacheReply(reply);
      sent.add(item.key);
    }
    const items = done.map(({ item }) => item);
    show(others(items));
    // Until the answer is on disk, the stored tap is what a restart with no network would show. If it stays, it is sent again.
    const forget = () => storage.multiRemove(items.map(keyOf)).catch(() => undefined);
    // On a full disk, it is removing the tap that makes room for its answer.
    void whenPersisted().then((saved) => forget().then(() => saved === false && whenPersisted()));
  }

  async function drain() {
    try {
      for (let item = next(); item; item = next()) {
        await deliver(item);
        if (state.getState().failures) state.setState({ failures: 0 });
      }
    } catch {
      const { failures } = state.getState();
      state.setState({ failures: failures + 1 });
      if (!stopped) retryTimer = setTimeout(run, Math.min(LONGEST_WAIT_MS, 1000 * 2 ** failures));
    } finally {
      running = null;
      showAnswered();
    }
  }

  /** Sends what is waiting, now. There is only ever one runner. */
  async function run(): Promise<void> {
    clearTimeout(retryTimer);
    if (next()) running ??= drain();
    await running;
  }

  return {
    state,
    run,

    /** Reads what is stored: at the start, and when another window has written. */
    async load() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(queuePrefix(shopId)));
      const entries = (await storage.multiGet(keys)).map(([key, text]) => ({
        key,
        text,
        items: readStored(text),
      }));
      const stored = entries.flatMap(({ items }) => items);
      state.setState({
        unreadable: entries.filter(({ text, items }) => text !== null && !items.length).map(({ key }) => key),
      });
      lastOrder = Math.max(lastOrder, ...stored.map(({ order }) => order));
      // A tap that another window has sent stays here until this one has heard the server's answer too.
      const waiting = others(stored).filter(({ refusal }) => refusal === null);
      show([...waiting, ...stored.filter(({ key }) => !sent.has(key))]);
    },

    /** Resolves once the taps are stored. If it rejects, they will not be sent. */
    async add(writes: readonly QueuedWrite[]) {
      const items = writes.map((queued): QueueEntry => ({
        ...queued,
        version: FORMAT_VERSION,
        order: (lastOrder = Math.max(lastOrder + 1, Date.now())),
        refusal: null,
      }));
      try {
        await keep(items);
      } catch {
        await storage.multiRemove(items.map(keyOf)).catch(() => undefined);
        throw new Refusal(
          507,
          'tablet_full',
          'Not saved: the tablet could not store it. Free some space and try again.',
        );
      }
      void run();
    },

    /** Later taps on the same sale or booking go with it, or a sale would come back without its Undo. */
    async retry(item: QueueEntry) {
      const chain = state
        .getState()
        .items.filter((each) => each.order >= item.order && recordIdOf(each) === recordIdOf(item));
      await keep(chain.map((each) => ({ ...each, refusal: null })));
      void run();
    },

    async setAside(item: QueueEntry) {
      await keep([{ ...item, refusal: 'The server kept failing on this one.' }]);
      state.setState({ failures: 0 });
      void run();
    },

    dismiss: (item: QueueEntry) => storage.multiRemove([keyOf(item)]).then(() => show(others([item]))),

    /** Takes erased members' names out of what is still held. */
    async eraseNames(memberIds: readonly string[]) {
      const erased = state.getState().items.flatMap(({ change, ...item }): QueueEntry[] => {
        if (change.kind === 'barcode' || !memberIds.includes(memberIdOf(change))) return [];
        if (change.kind === 'outcome')
          return [{ ...item, change, label: `${STATUS_WORDS[change.status]} (${ERASED.memberName})` }];
        const purchase = { ...change.purchase, memberName: ERASED.memberName, petName: null };
        return [
          {
            ...item,
            change: { ...change, purchase },
            label: `${saleTitle(purchase)} (${ERASED.memberName})`,
          },
        ];
      });
      if (erased.length > 0)
        await keep(
          erased.map((item) => ({ ...item, refusal: item.refusal && 'The server did not accept it.' })),
        );
    },

    dismissUnreadable: () =>
      storage.multiRemove(state.getState().unreadable).then(() => state.setState({ unreadable: [] })),

    stop() {
      stopped = true;
      clearTimeout(retryTimer);
    },
  };
}

export type Queue = ReturnType<typeof createQueue>;
