import { stringify } from 'csv-stringify/sync';
import { moneyText } from '@/domain/money';
import type { Shop } from '@/domain/schemas/shop';

const usesDecimalComma = ({ formats }: Pick<Shop, 'formats'>) =>
  (0.5).toLocaleString(formats.numberLocale).includes(',');

/** Rows as Excel expects them in the shop's country. Text that it would take for a formula gets an apostrophe. */
export const toCsv = (shop: Pick<Shop, 'formats'>, rows: unknown[][], bom = true) =>
  stringify(rows, {
    bom,
    delimiter: usesDecimalComma(shop) ? ';' : ',',
    record_delimiter: 'windows',
    quoted_match: /[\n\r\t;]|,(?!\d+$)/,
    escape_formulas: true,
  });

export function amountWriter(shop: Pick<Shop, 'formats' | 'currency'>) {
  const mark = usesDecimalComma(shop) ? ',' : '.';
  return (cents: number) => moneyText(cents, shop.currency).replace('.', mark);
}

/** Without the apostrophe, Excel drops a leading zero and shortens a long number. */
export const digitsAsText = (text: string | null) => text?.replace(/^\d+$/, "'$&");
