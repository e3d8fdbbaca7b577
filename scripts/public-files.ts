import { cp, writeFile } from 'node:fs/promises';
import { webManifest } from '@/domain/web-manifest';

/** Writes the web app's own files that are made from others. Left alone, the QR decoder would load from a CDN. */
export async function writePublicFiles() {
  await cp(require.resolve('zxing-wasm/reader/zxing_reader.wasm'), 'public/zxing_reader.wasm');
  await writeFile('public/counter.webmanifest', JSON.stringify(webManifest('Wagtill', '/counter')));
}
