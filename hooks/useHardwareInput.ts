import { useLayoutEffect, useRef } from 'react';
import { scans } from '@/services/key-reader';

/** Hears a keyboard's `typedKeys` or a scanner's `scans`, while nothing that opened later does. */
export function useHardwareInput(
  source: typeof scans,
  listening: boolean,
  onInput: (text: string) => unknown,
) {
  // Not useEffectEvent, which React 19.2 leaves stale inside a memo component.
  const latest = useRef(onInput);
  useLayoutEffect(() => void (latest.current = onInput));
  useLayoutEffect(
    () => (listening ? source.listen((text) => latest.current(text)) : undefined),
    [source, listening],
  );
}
