import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { Asset } from 'expo-asset';
import { type Drawing, toPoints } from '@/domain/print/drawing';
import { paperStyle, toSvg } from '@/domain/print/markup';

// In a browser expo-print prints the app's own page, and expo-sharing cannot share a file.

const DOTS_PER_MM = 600 / 25.4;

let fontUrl: string | undefined;

async function fontDataUrl(): Promise<string> {
  if (fontUrl) return fontUrl;
  const font = await (await fetch(Asset.fromModule(Figtree_800ExtraBold).uri)).blob();
  const reader = new FileReader();
  await new Promise((resolve, reject) =>
    Object.assign(reader, { onload: resolve, onerror: reject }).readAsDataURL(font),
  );
  return (fontUrl = String(reader.result));
}

export const preparePrinter = () => Promise.all([fontDataUrl(), import('pdf-lib')]);

// Mobile Chrome prints the page and not a frame inside it, so the drawing goes on the page, where only paper shows it.
// Some browsers return from print() while their dialog still needs it, so it stays until the next one.
const sheet = Object.assign(document.createElement('div'), { id: 'sheet', hidden: true });
const ONLY_THE_SHEET =
  'html, body { height: auto !important; overflow: visible; background: none !important } body > * { display: none !important } #sheet { display: block !important }';

export async function print(drawing: Drawing): Promise<void> {
  sheet.innerHTML = `<style media="print">${ONLY_THE_SHEET} ${paperStyle(drawing)}</style>${toSvg(drawing, await fontDataUrl())}`;
  document.body.append(sheet);
  await document.fonts.load('bold 1em Figtree');
  window.print();
}

/** As a picture, a name in any script comes out as the preview shows it. */
async function toPng(drawing: Drawing): Promise<string> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(toSvg(drawing, await fontDataUrl()))}`;
  await image.decode();
  const [width, height] = [Math.round(drawing.width * DOTS_PER_MM), Math.round(drawing.height * DOTS_PER_MM)];
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  return canvas.toDataURL();
}

export async function sharePdf(drawing: Drawing): Promise<void> {
  const { paper, width, height, title } = drawing;
  const { PDFDocument, PrintScaling } = await import('pdf-lib');
  const pdf = await PDFDocument.create();
  pdf.setTitle(title);
  pdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  pdf
    .addPage([toPoints(paper.width), toPoints(paper.height)])
    .drawImage(await pdf.embedPng(await toPng(drawing)), {
      x: toPoints(paper.margin),
      y: toPoints(paper.height - paper.margin - height),
      width: toPoints(width),
      height: toPoints(height),
    });
  Object.assign(document.createElement('a'), {
    href: await pdf.saveAsBase64({ dataUri: true }),
    download: `${title}.pdf`,
  }).click();
}
