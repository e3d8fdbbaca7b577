import { useEffect, useReducer } from 'react';
import { usePreferences } from '@/services/preferences';
import { PinPad } from '../access/PinPad';
import { Dialog } from '../ui/Dialog';

const ABANDONED_MS = 15_000;

export function ExitKeypad({ onClose }: { onClose(): void }) {
  const [keys, countKey] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setTimeout(onClose, ABANDONED_MS);
    return () => clearTimeout(timer);
  }, [keys, onClose]);
  return (
    <Dialog title="Staff PIN" onClose={onClose}>
      <PinPad onType={countKey} onPass={() => usePreferences.setState({ counterMode: false })} />
    </Dialog>
  );
}
