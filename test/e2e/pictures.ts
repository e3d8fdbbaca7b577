import { createCanvas } from '@napi-rs/canvas';
import { expect } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

const decode = ({ data, width, height }) => jsQR(new Uint8ClampedArray(data), width, height);

/** Waits until the screen shows a QR whose text has this in it, and answers with the whole text. */
export async function qrOn(page, part = '') {
  let text;
  await expect
    .poll(async () => (text = decode(PNG.sync.read(await page.screenshot()))?.data || null))
    .toEqual(expect.stringContaining(part));
  return text;
}

/** Renders a PDF as a 203 dpi label printer would. Sizes are in whole millimetres. */
export async function readPdf(bytes) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const page = await pdf.getPage(1);
  const viewport = page.getViewport({ scale: 203 / 72 });
  const canvas = createCanvas(Math.round(viewport.width), Math.round(viewport.height));
  const canvasContext = canvas.getContext('2d');
  await page.render({ canvasContext, viewport }).promise;
  const qr = decode(canvasContext.getImageData(0, 0, canvas.width, canvas.height));
  const mm = (dots) => Math.round((dots * 25.4) / 203);
  return {
    pages: pdf.numPages,
    paper: [mm(viewport.width), mm(viewport.height)],
    code: qr?.data,
    codeSize: qr && mm(qr.location.topRightCorner.x - qr.location.topLeftCorner.x),
    words: (await page.getTextContent()).items
      .map(({ str }) => str)
      .join('')
      .replace(/\s/g, ''),
    png: canvas.toBuffer('image/png'),
  };
}

/** A picture as a one-frame film for Chromium's fake camera. */
export function toFilm(image) {
  const [width, height] = [640, 480];
  const pen = createCanvas(width, height).getContext('2d');
  pen.fillStyle = 'gray';
  pen.fillRect(0, 0, width, height);
  pen.rotate(0.12);
  pen.drawImage(image, 220, 0, (image.width * 400) / image.height, 400);
  const brightness = pen.getImageData(0, 0, width, height).data.filter((_, index) => index % 4 === 1);
  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`),
    Buffer.from(brightness),
    Buffer.alloc((width * height) / 2, 128),
  ]);
}

/** A 12-megapixel photograph with plenty of detail. */
export function bigPhoto() {
  const canvas = createCanvas(4000, 3000);
  const pen = canvas.getContext('2d');
  for (let patch = 0; patch < 30_000; patch++) {
    pen.fillStyle = `hsl(${(patch * 47) % 360}, 70%, 50%)`;
    pen.fillRect((patch % 200) * 20, Math.floor(patch / 200) * 20, 20, 20);
  }
  return { name: 'shop.jpg', mimeType: 'image/jpeg', buffer: canvas.toBuffer('image/jpeg', 95) };
}
