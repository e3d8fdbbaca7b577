import { useEffectEvent, useLayoutEffect } from 'react';
import type { HardwareKeysProps } from './HardwareKeys';

/** Hears the keys that are not being typed into a field. */
export function HardwareKeys({ onKey }: HardwareKeysProps) {
  const hear = useEffectEvent((event: KeyboardEvent) => {
    const typing = event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement;
    if (typing || event.ctrlKey || event.metaKey || !onKey(event.key)) return;
    // A scanner's closing Enter must not also press whichever button has the focus.
    event.preventDefault();
    event.stopPropagation();
  });
  useLayoutEffect(() => {
    const listener = (event: KeyboardEvent) => hear(event);
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, []);
  return null;
}
