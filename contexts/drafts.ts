import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { askBeforeUnload, draftStorage } from '@/services/host';
import { useSession } from './session';

/** A half-typed form, kept through the browser's Back and a reload. */
export interface Draft {
  /** The name that the form gave its record. */
  id: string;
  /** Only the fields that were changed. */
  typed: Record<string, unknown>;
  /** Whether a save has been tried, and so may have landed. */
  sent: boolean;
  secret: boolean;
  at: number;
}

const KEEP_MS = 60 * 60_000;

const storable = (drafts: Record<string, Draft>) =>
  Object.fromEntries(
    Object.entries(drafts).flatMap(
      ([
        key,
        {
          typed: { pin, password, ...typed },
          ...draft
        },
      ]) => (draft.secret ? [] : [[key, { ...draft, typed }]]),
    ),
  );

const drafts = createStore(
  persist<Record<string, Draft>>(() => ({}), {
    name: 'wagtill.drafts',
    storage: createJSONStorage(() => draftStorage),
    partialize: storable,
  }),
);

export function readDraft(key: string) {
  const draft = drafts.getState()[key];
  return draft && Date.now() - draft.at < KEEP_MS ? draft : undefined;
}

export const keepDraft = (key: string, draft: Omit<Draft, 'at'>) =>
  drafts.setState({ [key]: { ...draft, at: Date.now() } });

export function dropDraft(key: string, id: string) {
  const { [key]: dropped, ...others } = drafts.getState();
  if (dropped?.id === id) drafts.setState(others, true);
}

export const dropAllDrafts = () => drafts.setState({}, true);

useSession.subscribe(({ token }, before) => before.token && token !== before.token && dropAllDrafts());

let stopAsking: (() => void) | undefined;
drafts.subscribe((held) => {
  stopAsking?.();
  stopAsking = Object.values(held).some(({ secret }) => secret) ? askBeforeUnload() : undefined;
});
