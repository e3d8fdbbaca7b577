import { mkdirSync, writeFileSync } from 'node:fs';
import { createCanvas, Path2D } from '@napi-rs/canvas';
import { PAW } from '@/theme/paw';
import { brand } from '@/theme/tokens';

/** `paw` and `corner` are shares of the picture's width. */
function draw(name: string, size: number, { ground = true, paw = 0, corner = 0 }) {
  const canvas = createCanvas(size, size);
  const pen = canvas.getContext('2d');
  if (ground) {
    const gradient = pen.createLinearGradient(0, 0, size, size);
    brand.gradient.forEach((color, index) => gradient.addColorStop([0, 0.65, 1][index] ?? 1, color));
    pen.fillStyle = gradient;
    pen.roundRect(0, 0, size, size, size * corner);
    pen.fill();
  }
  const [scale, margin] = [(size * paw) / 100, (size * (1 - paw)) / 2];
  pen.setTransform(scale, 0, 0, scale, margin, margin);
  pen.fillStyle = brand.white;
  if (paw) pen.fill(new Path2D(PAW));
  writeFileSync(`${name}.png`, canvas.toBuffer('image/png'));
}

mkdirSync('assets', { recursive: true });
draw('assets/icon', 1024, { paw: 0.6 });
draw('assets/favicon', 96, { paw: 0.66, corner: 0.24 });
draw('assets/gradient', 432, {});
draw('assets/paw', 1024, { ground: false, paw: 0.46 });

for (const size of [180, 192, 512]) draw(`public/icon-${size}`, size, { paw: 0.52 });
