import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const TAG = 'counter-mode';

/** Keeps the screen on, and says if the device refuses. A browser drops the lock whenever its tab is hidden. */
export function useStayAwake() {
  const [refused, setRefused] = useState(false);
  useEffect(() => {
    const take = () =>
      activateKeepAwakeAsync(TAG).then(
        () => setRefused(false),
        () => setRefused(true),
      );
    void take();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && take());
    return () => {
      subscription.remove();
      deactivateKeepAwake(TAG).catch(() => undefined);
    };
  }, []);
  return { refused };
}
