import { type Day, shiftDay } from '@/domain/calendar';
import { formatDay } from '@/domain/formats';
import { day } from '@/domain/schemas/fields';
import { fold } from '@/domain/search';
import { type ListSettings, withoutPlaceholder, wrong } from './row';

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
/** A spreadsheet's day 0, for a date that has lost its format. */
const SERIAL_START = '1899-12-30';

const partsOf = (text: string) =>
  fold(text.slice(0, 60))
    .replace(/[t\s]\d{1,2}:\d\d.*$/, '')
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(st|nd|rd|th)\b|\bof\b/g, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .match(/\d+|[a-z]+/g) ?? [];

/** The real days that a text can mean, with the day first and with the month first. */
function readingsOf(text: string, today: Day): [Day | undefined, Day | undefined] {
  const real = (year: string, month: string | number, date: string) => {
    const century = year.length !== 2 ? '' : year <= today.slice(2, 4) ? '20' : '19';
    return day.safeParse(`${century}${year}-${String(month).padStart(2, '0')}-${date.padStart(2, '0')}`).data;
  };
  const only = (sure?: Day): [Day | undefined, Day | undefined] => [sure, sure];
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(text)) return only(shiftDay(SERIAL_START, parseInt(text)));

  const [a = '', b = '', c = '', ...rest] = partsOf(text);
  const monthNamed = (word: string) =>
    word.length < 3 ? 0 : MONTHS.findIndex((name) => name.startsWith(word)) + 1;
  if (rest.length > 0) return only();
  if (monthNamed(a)) return only(real(c, monthNamed(a), b));
  if (a.length === 4) return only(real(a, monthNamed(b) || b, c));
  if (monthNamed(b)) return only(real(c, monthNamed(b), a));
  return [real(c, b, a), real(c, a, b)];
}

/**
 * Reads one column's dates. 03/04/2021 goes the way that the rest of the column does or, if that shows nothing, the
 * shop's country. The first such date is spelt out in `notes`.
 */
export function dateReader(
  label: string,
  column: readonly string[],
  settings: ListSettings,
  notes: string[],
) {
  const { today, formats } = settings;
  const byText = new Map([...new Set(column)].map((text) => [text, readingsOf(text, today)]));
  const readings = [...byText.values()];
  const dayFirst = readings.some(([dmy, mdy]) => dmy && !mdy);
  const monthFirst = readings.some(([dmy, mdy]) => mdy && !dmy);
  let spelt = false;

  return (text: string): Day | null => {
    if (!withoutPlaceholder(text)) return null;
    const [dmy, mdy] = byText.get(text) ?? readingsOf(text, today);
    const ambiguous = dmy && mdy && dmy !== mdy;
    if (ambiguous && dayFirst && monthFirst)
      throw wrong(label, text, 'Its column has dates both ways round, so spell out the month');
    const date = ambiguous && (monthFirst || (!dayFirst && formats.dateOrder !== 'dmy')) ? mdy : (dmy ?? mdy);
    if (!date) throw wrong(label, text, 'Use a date such as 3 April 2021');
    if (date > today) throw wrong(label, text, 'That is in the future');
    if (ambiguous && !spelt) {
      notes.push(`${label}: ${text} is read as ${formatDay(settings, date, 'd MMMM yyyy')}.`);
      spelt = true;
    }
    return date;
  };
}
