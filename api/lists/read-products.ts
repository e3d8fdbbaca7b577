import { barcode, barcodeKey } from '@/domain/barcode';
import { LIMITS } from '@/domain/limits';
import { sumOf } from '@/domain/lists';
import { type Product, productFields } from '@/domain/schemas/catalogue';
import { fold } from '@/domain/search';
import { readMoney } from '@/domain/typed-number';
import {
  checkedCell,
  type ListReading,
  type SheetRow,
  type ListSettings,
  quoted,
  readRows,
  RowProblem,
  wasShortened,
  wholeCell,
  withoutPlaceholder,
  wrong,
  yesNoCell,
} from './row';

export type ListedProduct = Omit<Product, 'id' | 'shopId'>;

/** What tills call the variation of an item that has none. */
const NO_VARIATION = /^(regular|default( title)?)$/i;

/** A spreadsheet drops the zero that starts a 12-digit code. Its check digit shows whether it did. */
function withLostZero(code: string) {
  const checksum = sumOf([...[...`0${code}`].entries()], ([at, digit]) => Number(digit) * (at % 2 ? 1 : 3));
  return /^\d{11}$/.test(code) && checksum % 10 === 0 ? `0${code}` : code;
}

export function readProducts(
  rows: readonly SheetRow[],
  { currency }: ListSettings,
): ListReading<ListedProduct> {
  const byName = new Map<string, number>();
  const byBarcode = new Map<string, number>();
  let item = '';

  function nameIn(row: SheetRow) {
    const variation = row
      .all('variation')
      .filter((text) => withoutPlaceholder(text) && !NO_VARIATION.test(text));
    // Some tills name an item only on the row of its first variation.
    item = row.text('name') || (variation.length > 0 ? item : '');
    return item && [item, ...variation].join(' ');
  }

  function barcodeIn(row: SheetRow, remark: (reason: string) => void) {
    const text = withoutPlaceholder(row.text('barcode'));
    if (!text) return null;
    const typed = barcode.safeParse(text.replace(/^(\d+)[.,]0+$/, '$1')).data;
    const code = typed && (row.exported ? typed : withLostZero(typed));
    const holder = code && byBarcode.get(barcodeKey(code));
    if (code && !holder && !wasShortened(text)) {
      byBarcode.set(barcodeKey(code), row.number);
      return code;
    }
    const why = wasShortened(text)
      ? `the spreadsheet shortened it to ${text}`
      : holder
        ? `row ${holder} has the same one`
        : `${quoted(text)} is not one`;
    remark(`It comes without a barcode: ${why}.`);
    return null;
  }

  return readRows(rows, nameIn, (row, typedName, remark) => {
    if (!typedName) throw new RowProblem('This row has no product name.');
    const name = checkedCell('Name', typedName, productFields.shape.name);
    if (!/\p{Nd}/u.test(row.text('price'))) throw new RowProblem('This product has no fixed price.');
    const price = readMoney(row.text('price'), currency);
    if ('problem' in price) throw wrong('Price', row.text('price'), price.problem);
    const defaultPackDays = wholeCell('Pack days', row.text('packDays'), LIMITS.packDays) || null;
    const isFood = yesNoCell('Food', row.text('isFood')) ?? defaultPackDays !== null;
    const archived = yesNoCell('Archived', row.text('archived')) ?? false;
    if (byName.has(fold(name)) && !row.exported)
      throw new RowProblem(`Row ${byName.get(fold(name))} has the same name.`);
    byName.set(fold(name), row.number);
    return {
      name,
      priceCents: price.value,
      isFood,
      defaultPackDays,
      archived,
      barcode: barcodeIn(row, remark),
    };
  });
}
