import { useEffect, useReducer } from 'react';
import { takeTill } from '@/contexts/session';
import { PinPad } from '../access/PinPad';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

const ABANDONED_MS = 15_000;

export function ExitKeypad({ onClose, onForgot }: { onClose(): void; onForgot(): void }) {
  const [keys, countKey] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setTimeout(onClose, ABANDONED_MS);
    return () => clearTimeout(timer);
  }, [keys, onClose]);
  return (
    <Dialog title="Staff PIN" onClose={onClose}>
      <PinPad onType={countKey} onPass={takeTill} />
      <Button look="plain" label="Forgot PIN" onPress={onForgot} />
    </Dialog>
  );
}
