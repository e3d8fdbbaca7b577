import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useCounter } from '@/contexts/counter';
import { useSession } from '@/contexts/session';
import { minutesBetween } from '@/domain/calendar';
import type { Change } from '@/domain/ledger';
import type { WriteMeta } from '@/domain/queued-writes';
import { forbidden } from '@/domain/refusal';
import { now, useConnection } from '@/services/connection';
import { newId } from '@/services/ids';
import { pendingChanges } from '@/services/queue';
import { useClock } from './useClock';
import { useScreenStore } from './useScreenStore';

/** The changes that are still on their way to the server, in order, to lay over what it last said. */
export const usePendingChanges = (concerns: (change: Change) => unknown) =>
  useScreenStore(
    useCounter().queue.state,
    useShallow(({ items }) => pendingChanges(items).filter(concerns)),
  );

/**
 * Whether to say "Pending sync". A tap that goes straight through should not make the badge blink, but once it shows it
 * stays until the server has every tap.
 */
export function useIsHeldUp(): boolean {
  const { state } = useCounter().queue;
  const online = useConnection((connection) => connection.online);
  const [showing, setShowing] = useState(false);
  const heldUp =
    useClock((at) =>
      state
        .getState()
        .items.some(
          (item) => item.refusal === null && (showing || Math.abs(minutesBetween(item.at, at)) > 1 / 60),
        ),
    ) || !online;
  if (heldUp !== showing) setShowing(heldUp);
  return heldUp;
}

export function useQueueItems() {
  const { items, ...rest } = useScreenStore(useCounter().queue.state, (state) => state);
  return {
    pending: items.filter(({ refusal }) => refusal === null),
    notSaved: items.filter(({ refusal }) => refusal !== null),
    ...rest,
  };
}

export function newWriteMeta(staffId = useSession.getState().atTill?.staffId): WriteMeta {
  if (!staffId) throw forbidden('no_staff', 'Enter a staff PIN first.');
  return { key: newId(), staffId, at: now() };
}
