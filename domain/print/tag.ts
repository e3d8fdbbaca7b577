import { A4, CUT_WIDTH, type Drawing, fitText } from './drawing';

export const TAG_SIZES = { collar: { width: 30, height: 45 }, label: { width: 62, height: 29 } };
export type TagSize = keyof typeof TAG_SIZES;

function collarCuts(): string[] {
  const corner = 5;
  const [across, down] = [TAG_SIZES.collar.width, TAG_SIZES.collar.height].map(
    (side) => side - CUT_WIDTH - 2 * corner,
  );
  const turn = (x: number, y: number) => `a${corner} ${corner} 0 0 1 ${x * corner} ${y * corner}`;
  const outline = `M${corner + CUT_WIDTH / 2} ${CUT_WIDTH / 2}h${across}${turn(1, 1)}v${down}${turn(-1, 1)}h-${across}${turn(-1, -1)}v-${down}${turn(1, -1)}z`;
  const ringHole = 'M13.4 3.6a1.6 1.6 0 1 0 3.2 0a1.6 1.6 0 1 0 -3.2 0z';
  return [outline, ringHole];
}

/** A long name shrinks and wraps. The QR never gives way. */
export function drawTag(size: TagSize, pet: { name: string; tagCode: string }, shopName: string): Drawing {
  const common = { title: `${pet.name} tag`, ...TAG_SIZES[size] };
  if (size === 'label') {
    return {
      ...common,
      paper: { ...TAG_SIZES.label, margin: 0 },
      cuts: [],
      qr: { value: pet.tagCode, x: 4, y: 4, size: 21 },
      lines: [
        ...fitText(pet.name, { x: 29, y: 3.5, width: 30, height: 14.5 }, 8),
        ...fitText(shopName, { x: 29, y: 18.5, width: 30, height: 7 }, 3.2),
      ],
    };
  }
  return {
    ...common,
    paper: A4,
    cuts: collarCuts(),
    qr: { value: pet.tagCode, x: 6, y: 17.5, size: 18 },
    lines: [
      ...fitText(pet.name, { x: 1.5, y: 6.2, width: 27, height: 7.8 }, 5.4),
      ...fitText(shopName, { x: 3, y: 38.9, width: 24, height: 4.2 }, 2.5),
    ],
  };
}
