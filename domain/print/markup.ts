import { create as createQr } from 'qrcode';
import { escapeHtml } from '../html';
import { CUT_WIDTH, type Drawing, QR_LEVEL } from './drawing';

function qrMarkup({ value, x, y, size }: Drawing['qr']): string {
  const { data, size: modules } = createQr(value, { errorCorrectionLevel: QR_LEVEL }).modules;
  const squares = Array.from(data, (dark, index) =>
    dark ? `M${index % modules} ${Math.floor(index / modules)}h1v1h-1z` : '',
  );
  return `<path transform="translate(${x} ${y}) scale(${size / modules})" shape-rendering="crispEdges" d="${squares.join('')}"/>`;
}

export const toSvg = ({ width, height, cuts, lines, qr }: Drawing, fontUrl: string) =>
  [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}mm" height="${height}mm" viewBox="0 0 ${width} ${height}">`,
    `<style>@font-face { font-family: Figtree; font-weight: bold; src: url(${fontUrl}) }</style>`,
    `<rect width="${width}" height="${height}" fill="white"/>`,
    ...cuts.map((path) => `<path d="${path}" fill="none" stroke="black" stroke-width="${CUT_WIDTH}"/>`),
    ...lines.map(({ text, x, y, size, latin }) => {
      const font = `font-family="${latin ? 'Figtree, ' : ''}sans-serif" font-weight="bold" font-size="${size}"`;
      return `<text x="${x}" y="${y}" text-anchor="middle" text-rendering="geometricPrecision" ${font}>${escapeHtml(text)}</text>`;
    }),
    qrMarkup(qr),
    '</svg>',
  ].join('');

/** `toPaper` sizes the drawing as a share of the paper, for a renderer that knows its paper but not its millimetres. */
export function paperStyle(drawing: Drawing, toPaper = false): string {
  const { width, height, margin } = drawing.paper;
  const page = `@page { margin: 0; ${margin ? '' : `size: ${width}mm ${height}mm`} }`;
  const length = (mm: number) => (toPaper ? `${(mm / width) * 100}%` : `${mm}mm`);
  const place = `margin: ${length(margin)} 0 0 ${length(margin)}; width: ${length(drawing.width)}; height: auto`;
  return `${page} body { margin: 0 } svg { display: block; ${place} }`;
}

export const toHtml = (drawing: Drawing, fontUrl: string, toPaper: boolean) =>
  `<!doctype html><html lang="en"><meta charset="utf-8"><title>${escapeHtml(drawing.title)}</title><style>${paperStyle(drawing, toPaper)}</style><body>${toSvg(drawing, fontUrl)}</body></html>`;
