const DOUBLE_TAP_MS = 450;
const FINGER = 40;

let last = { at: -Infinity, x: NaN, y: NaN };

/** For a moment, a press on this spot is the tail of this touch, and not meant for whatever is there by then. With no spot, none is. */
export const armDoubleTapGuard = (x = NaN, y = NaN) => void (last = { at: performance.now(), x, y });

export const isDoubleTap = (x = NaN, y = NaN) =>
  performance.now() - last.at < DOUBLE_TAP_MS && Math.hypot(x - last.x, y - last.y) < FINGER;
