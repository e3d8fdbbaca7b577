import { sortBy } from './lists';

// Letters that Unicode does not split into a base and an accent.
const PLAIN: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
  // Arabic letters that people type for one another.
  '\u0671': '\u0627',
  '\u0649': '\u064a',
  '\u06cc': '\u064a',
  '\u0629': '\u0647',
  '\u06a9': '\u0643',
};

const KATAKANA_TO_HIRAGANA = -0x60;

/** Text without its case, accents, Arabic marks or apostrophes, and with one kind of kana. */
export const fold = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u0640\u064b-\u065f\u0670'’]/g, '')
    .replace(/[øłđðħıßæœþςٱىیةک]/g, (letter) => PLAIN[letter] ?? letter)
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA));

export const sameName = (a: { name: string }, b: { name: string }) => fold(a.name) === fold(b.name);

export const matches = (text: string, terms: readonly string[]) => terms.every((term) => text.includes(term));

/** The items whose name has every word of the query. */
export function searchByName<T extends { name: string }>(items: readonly T[], query: string): T[] {
  if (!query.trim()) return [...items];
  const plain = (text: string) => fold(text).replace(/,/g, '.');
  const terms = plain(query).split(/\s+/);
  return items.filter((item) => matches(plain(item.name), terms));
}

/** Numbers count as numbers, so a 2 kg bag comes before a 12 kg one. */
export const byName = <T extends { id: string; name: string }>(items: readonly T[]) =>
  sortBy(
    items,
    ({ name, id }) => `${fold(name).replace(/\d+/g, (digits) => digits.padStart(9, '0'))}\n${id}`,
  );
