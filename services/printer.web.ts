import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { Asset } from 'expo-asset';
import { type Drawing, toPoints } from '@/domain/print/drawing';
import { toHtml, toSvg } from '@/domain/print/markup';

// In a browser expo-print prints the app's own page, and expo-sharing cannot share a file.

const DOTS_PER_MM = 600 / 25.4;

async function fontDataUrl(): Promise<string> {
  const font = await (await fetch(Asset.fromModule(Figtree_800ExtraBold).uri)).blob();
  const reader = new FileReader();
  await new Promise((resolve, reject) =>
    Object.assign(reader, { onload: resolve, onerror: reject }).readAsDataURL(font),
  );
  return String(reader.result);
}

let frame: HTMLIFrameElement | undefined;

export async function print(drawing: Drawing): Promise<void> {
  const sheet = Object.assign(document.createElement('iframe'), {
    title: drawing.title,
    srcdoc: toHtml(drawing, await fontDataUrl()),
  });
  sheet.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  // Some browsers return from print() while their dialog still needs the frame, so it stays until the next one.
  frame?.remove();
  frame = sheet;
  await new Promise((loaded) => document.body.append(Object.assign(sheet, { onload: loaded })));
  await Promise.all([...(sheet.contentDocument?.fonts ?? [])].map((font) => font.load()));
  sheet.contentWindow?.print();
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
