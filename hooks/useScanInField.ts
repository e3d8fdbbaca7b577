import { useRef } from 'react';
import type { TextInputProps } from 'react-native';
import { looksLikeCode } from '@/domain/barcode';
import { SCAN_GAP_MS, scans } from '@/services/key-reader';
import { asUsKeys } from '@/services/us-keys';

/** Nobody keeps up this pace for the length of a code. */
const MS_PER_SCANNED_KEY = 100;

/** What was typed into a text, wherever the caret was. */
function inserted(before: string, after: string): string {
  let [start, end] = [0, 0];
  while (start < before.length && before[start] === after[start]) start++;
  while (end < before.length - start && before.at(-1 - end) === after.at(-1 - end)) end++;
  return after.slice(start, after.length - end);
}

/** A scan that lands in a text field is taken out again and passed to the screen, and its Enter submits nothing. */
export function useScanInField({
  value = '',
  onChangeText,
  onSubmitEditing,
}: TextInputProps): TextInputProps {
  const run = useRef({ before: value, latest: value, startedAt: 0, at: -Infinity });
  return {
    onChangeText(text) {
      const at = performance.now();
      const paused = at - run.current.at > SCAN_GAP_MS;
      const previous = paused ? value : run.current.latest;
      const pasted = inserted(previous, text).length > 1;
      const start = paused || pasted ? { before: pasted ? text : previous, startedAt: at } : run.current;
      run.current = { ...start, latest: text, at };
      onChangeText?.(text);
    },
    onSubmitEditing(event) {
      const { before, latest, startedAt } = run.current;
      const typed = inserted(before, latest);
      const fast = performance.now() - startedAt < typed.length * MS_PER_SCANNED_KEY;
      run.current = { before, latest: before, startedAt, at: -Infinity };
      if (!fast || ![typed, asUsKeys(typed)].some(looksLikeCode)) return onSubmitEditing?.(event);
      onChangeText?.(before);
      scans.tell(typed.trim());
    },
  };
}
