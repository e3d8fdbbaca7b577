import { cp } from 'node:fs/promises';

/** Puts the browser's QR decoder among the app's own files. Left alone, it would load from a CDN. */
export const copyScannerEngine = () =>
  cp(require.resolve('zxing-wasm/reader/zxing_reader.wasm'), 'public/zxing_reader.wasm');
