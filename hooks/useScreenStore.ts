import { useNavigation } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

const dueRedraws = new Set<() => void>();

function redrawAll() {
  const due = [...dueRedraws];
  dueRedraws.clear();
  due.forEach((redraw) => redraw());
}

/**
 * Reads a store that taps change, without holding up the screen that a tap leads to. The screen in view redraws just
 * after any navigation, and a covered one when it is shown again.
 */
export function useScreenStore<State, Picked>(
  store: Pick<StoreApi<State>, 'getState' | 'subscribe'>,
  select: (state: State) => Picked,
) {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (redraw: () => void) => {
      const redrawIfShown = () => navigation.isFocused() && redraw();
      const stops = [
        navigation.addListener('focus', redraw),
        store.subscribe(() => {
          if (dueRedraws.size === 0) setTimeout(redrawAll);
          dueRedraws.add(redrawIfShown);
        }),
        () => dueRedraws.delete(redrawIfShown),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
