import { CsvError, parse } from 'csv-parse/sync';
import { unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { LIMITS } from '@/domain/limits';
import { sortBy } from '@/domain/lists';
import { Refusal } from '@/domain/refusal';

export interface Sheet {
  name?: string;
  rows: string[][];
}

/** Titles and blank lines may come before the header. */
export const HEADER_WITHIN = 30;
const MOST_UNPACKED_BYTES = 100 * 1024 ** 2;

export const unreadable = (message: string) => new Refusal(400, 'unreadable_file', message);
export const tooManyRows = () =>
  new Refusal(
    413,
    'too_large',
    `That file has over ${LIMITS.listRows.toLocaleString('en')} rows. Split it into smaller ones.`,
  );
export const tooHeavy = () =>
  new Refusal(
    413,
    'too_large',
    'That file is too large to open. Copy just the list into a new one, or save it as “CSV UTF-8”.',
  );

/** Without the spaces around it, or the marks that keep a spreadsheet from taking it for a number or a formula. */
const tidy = (cell: string) =>
  cell
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[\d=+@(＝＋－＠-])/, '')
    .replace(/\r\n?/g, '\n');

function textOf(bytes: Uint8Array) {
  const wrongEncoding = unreadable(
    'That file is not UTF-8 text. Open it in a spreadsheet and save it as “CSV UTF-8” or .xlsx.',
  );
  if (bytes.includes(0)) throw wrongEncoding;
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw wrongEncoding;
  }
}

function readCsv(text: string, fit: (sheet: Sheet) => number): Sheet {
  const split = (delimiter: string, to?: number): Sheet => ({
    rows: parse(text, {
      delimiter,
      to,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_quotes: true,
      relax_column_count: true,
      ltrim: delimiter !== '\t',
      skip_records_with_error: Boolean(to),
    }).map((cells) => cells.map(tidy)),
  });
  const [best = ','] = sortBy([',', ';', '\t'], (delimiter) => fit(split(delimiter, HEADER_WITHIN)), 'desc');
  try {
    return split(best);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw unreadable(`Row ${Number(error.records) + 1} opens a quotation mark that is never closed.`);
  }
}

function cellText(value: unknown) {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  // A workbook stores 19.9 as 19.899999999999999.
  return tidy(String(typeof value === 'number' ? Number(value.toPrecision(15)) : (value ?? '')));
}

/** The library reads an error such as #REF! as an empty cell. Typed as text, it is seen just as in a CSV file. */
function withErrorsAsText(part: Uint8Array<ArrayBuffer>) {
  const xml = Buffer.from(part.buffer, part.byteOffset, part.length);
  return xml.includes(' t="e"')
    ? Buffer.from(xml.toString().replace(/(<(?:\w+:)?c [^>]*?)t="e"/g, '$1t="str"'))
    : part;
}

async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  let unpacked = 0;
  try {
    // This unpacks no more than the archive declares, so packing it again makes those sizes true.
    const parts = unzipSync(bytes, {
      filter({ name, originalSize }) {
        if ((unpacked += originalSize) > MOST_UNPACKED_BYTES) throw tooHeavy();
        return /\.(xml|rels)$/.test(name);
      },
    });
    for (const [name, part] of Object.entries(parts)) parts[name] = withErrorsAsText(part);
    const sheets = await readWorkbook(Buffer.from(zipSync(parts, { level: 0 })));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((cells) => cells.map(cellText)) }));
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : unreadable(
          'That is not an Excel workbook that can be opened. Save it again as .xlsx or “CSV UTF-8”.',
        );
  }
}

/** A file's sheets as text, the one that `fit` rates best first. */
export async function readTables(bytes: Uint8Array, fit: (sheet: Sheet) => number): Promise<Sheet[]> {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === 'd0cf11e0')
    throw unreadable(
      'That is an old .xls file, or has a password. Save it as .xlsx or “CSV UTF-8”, with no password.',
    );
  return signature === '504b0304'
    ? sortBy(await readSheets(bytes), fit, 'desc')
    : [readCsv(textOf(bytes), fit)];
}
