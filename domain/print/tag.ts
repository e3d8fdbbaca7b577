import type { Shop } from '../schemas/shop';
import { tagUrl } from '../tag-code';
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
export function drawTag(
  size: TagSize,
  pet: { name: string; tagCode: string },
  shop: Pick<Shop, 'id' | 'name' | 'phone' | 'publicUrl'>,
): Drawing {
  const value = tagUrl(shop, pet.tagCode);
  const phoneIn = (box: Parameters<typeof fitText>[1], largest: number) =>
    shop.phone ? fitText(shop.phone, box, largest) : [];
  const common = { title: `${pet.name} tag`, ...TAG_SIZES[size] };
  if (size === 'label') {
    return {
      ...common,
      paper: { ...TAG_SIZES.label, margin: 0 },
      cuts: [],
      qr: { value, x: 3.5, y: 3.5, size: 22 },
      lines: [
        ...fitText(pet.name, { x: 29, y: 3, width: 30, height: 12 }, 8),
        ...fitText(shop.name, { x: 29, y: 15.5, width: 30, height: 5.5 }, 3),
        ...phoneIn({ x: 29, y: 21, width: 30, height: 5 }, 3.8),
      ],
    };
  }
  return {
    ...common,
    paper: A4,
    cuts: collarCuts(),
    qr: { value, x: 5.5, y: 15.4, size: 19 },
    lines: [
      ...fitText(pet.name, { x: 1.5, y: 5.7, width: 27, height: 7 }, 5.4),
      ...fitText(shop.name, { x: 2, y: 37, width: 26, height: 3.3 }, 2.4),
      ...phoneIn({ x: 3, y: 40.2, width: 24, height: 3.5 }, 2.9),
    ],
  };
}
