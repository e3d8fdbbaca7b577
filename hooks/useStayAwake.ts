import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { onEveryTouch } from '@/services/host';

const TAG = 'counter-mode';

/** Keeps the screen on, and says if the device refuses. A browser drops the lock whenever its tab is hidden. */
export function useStayAwake() {
  const [refused, setRefused] = useState(false);
  const take = useCallback(
    () =>
      activateKeepAwakeAsync(TAG).then(
        () => setRefused(false),
        () => setRefused(true),
      ),
    [],
  );
  useEffect(() => {
    void take();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && take());
    return () => {
      subscription.remove();
      deactivateKeepAwake(TAG).catch(() => undefined);
    };
  }, [take]);
  useEffect(() => (refused ? onEveryTouch(take) : undefined), [refused, take]);
  return { refused };
}
