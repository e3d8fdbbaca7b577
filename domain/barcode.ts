import * as z from 'zod';
import { readTagCode } from './tag-code';

/** As scanned, or as typed from under the bars with its spaces. Empty is none. */
export const barcode = z
  .string('Scan or type the barcode')
  .overwrite((text) => text.normalize('NFKC').replace(/\s/g, ''))
  .regex(/^([!-~]{5,48})?$/, 'A barcode has 5 to 48 digits or letters');

/** Scanners differ over case, and over the zeros that pad a 12-digit code to 13 or 14. */
export const barcodeKey = (text: string) =>
  text
    .toUpperCase()
    .replace(/\s/g, '')
    .replace(/^0{1,2}(?=\d{12}$)|^0(?=\d{13}$)/, '');

export const productWithBarcode = <Listed extends { barcode: string | null }>(
  products: readonly Listed[],
  text: string,
) => products.find((product) => product.barcode !== null && barcodeKey(product.barcode) === barcodeKey(text));

/** A tag, a barcode or a link, as against a name or a price. */
export const looksLikeCode = (text: string) =>
  Boolean(readTagCode(text)) || text.includes('://') || /^(?=.*\d)[\w-]{5,}$/.test(text);
