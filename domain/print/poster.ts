import type { Shop } from '../schemas/shop';
import { memberPerks } from '../wording';
import { A4, type Drawing, fitText } from './drawing';

const WIDTH = 170;

const band = (y: number, height: number) => ({ x: 0, y, width: WIDTH, height });

/** The join poster, small enough for both A4 and Letter. */
export const drawPoster = (shop: Pick<Shop, 'name' | 'joinUrl' | 'memberDiscountPct'>): Drawing => ({
  title: `Join ${shop.name}`,
  width: WIDTH,
  height: 235,
  paper: A4,
  cuts: [],
  qr: { value: shop.joinUrl, x: 35, y: 72, size: 100 },
  lines: [
    ...fitText(shop.name, band(0, 28), 13),
    ...fitText('Scan to join', band(28, 28), 23),
    ...memberPerks(shop.memberDiscountPct).flatMap((perk, index) =>
      fitText(perk, band(188 + index * 14, 14), 8),
    ),
  ],
});
