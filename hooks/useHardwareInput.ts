import { useEffectEvent, useLayoutEffect } from 'react';
import { scans } from '@/services/key-reader';

/** Hears a keyboard's `typedKeys` or a scanner's `scans`, while nothing that opened later does. */
export function useHardwareInput(
  source: typeof scans,
  listening: boolean,
  onInput: (text: string) => unknown,
) {
  const hear = useEffectEvent(onInput);
  useLayoutEffect(() => (listening ? source.listen((text) => hear(text)) : undefined), [source, listening]);
}
