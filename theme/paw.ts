const toe = (x: number, y: number, tilt: number, [rx, ry] = [10, 14]) => {
  const [dx, dy] = [Math.sin((tilt * Math.PI) / 180) * ry, Math.cos((tilt * Math.PI) / 180) * ry];
  const [top, bottom] = [`${x + dx} ${y - dy}`, `${x - dx} ${y + dy}`];
  return `M${top}A${rx} ${ry} ${tilt} 0 1 ${bottom}A${rx} ${ry} ${tilt} 0 1 ${top}Z`;
};

const PAD =
  'M50 47C61 47 64 56 70 63C76 69 81 73 80 81C79 90 71 93 63 91C57 89.5 54 88 50 88C46 88 43 89.5 37 91C29 93 21 90 20 81C19 73 24 69 30 63C36 56 39 47 50 47Z';

/** Wagtill's mark, as a path in a 100 × 100 box. */
export const PAW =
  PAD + toe(36, 23, -10, [11, 16]) + toe(64, 23, 10, [11, 16]) + toe(13, 46, -24) + toe(87, 46, 24);
