import { PIN_LENGTH } from '@/domain/pin';

/** A scanner's keys come closer together than this, and a person's don't. */
const BURST_GAP_MS = 70;
/** However busy the tablet is, a pause this long ends a scan. */
export const SCAN_GAP_MS = 500;

/** Only the latest listener hears, since it belongs to whatever is on top. */
function listenerStack() {
  let listeners: ((text: string) => void)[] = [];
  return {
    tell: (text: string) => listeners.at(-1)?.(text),
    listen(listener: (text: string) => void) {
      listeners.push(listener);
      return () => void (listeners = listeners.filter((each) => each !== listener));
    },
  };
}

/** Whole codes from a scanner that types like a keyboard. */
export const scans = listenerStack();
/** Single keys that were not part of a scan. */
export const typedKeys = listenerStack();

let line = '';
let lastKeyAt = -Infinity;
let burst: string[] = [];
let burstTimer: ReturnType<typeof setTimeout> | undefined;

function endBurst() {
  const keys = burst;
  burst = [];
  if (keys.length <= PIN_LENGTH) keys.forEach(typedKeys.tell);
}

/** Takes a key that was pressed outside any text field. Answers true if it must not reach the focused control. */
export function hearKey(key: string): boolean {
  if (key.length > 1 && key !== 'Enter' && key !== 'Backspace') return false;
  const gap = performance.now() - lastKeyAt;
  lastKeyAt = performance.now();
  const before = gap < SCAN_GAP_MS ? line : '';

  if (key === 'Enter') {
    line = '';
    if (before.length > PIN_LENGTH) scans.tell(before.trim());
    // Some scanners end with two Enters.
    return before !== '' || gap < BURST_GAP_MS;
  }
  line = key.length === 1 ? (before + key).trimStart() : '';
  burst.push(key);
  clearTimeout(burstTimer);
  burstTimer = setTimeout(endBurst, BURST_GAP_MS);
  return key === ' ' && before !== '';
}
