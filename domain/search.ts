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
};

/** Text without its case, accents or apostrophes. */
export const fold = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[øłđðħıßæœþς]/g, (letter) => PLAIN[letter] ?? letter);

export const digitsOf = (phone: string) => phone.replace(/\D/g, '');

/** The pieces that a match must all contain. A phone number loses its punctuation. */
export const searchTerms = (query: string): string[] =>
  fold(query)
    .replace(
      /(^|\s)([+(]*\d[\d\s()./-]*)(?=\s|$)/g,
      (_, space: string, number: string) => space + digitsOf(number),
    )
    .split(/[\s,-]+/)
    .filter(Boolean);

export const matches = (text: string, terms: readonly string[]) => terms.every((term) => text.includes(term));

/** What a member is found by, on the server and on the tablet. */
export const memberSearchText = (
  member: { name: string; phone: string },
  pets: readonly { name: string; tagCode: string }[],
) => fold([member.name, digitsOf(member.phone), ...pets.flatMap((pet) => [pet.name, pet.tagCode])].join(' '));

/** The items whose name has every word of the query. */
export function searchByName<T extends { name: string }>(items: readonly T[], query: string): T[] {
  if (!query.trim()) return [...items];
  const plain = (text: string) => fold(text).replace(/,/g, '.');
  const terms = plain(query).split(/\s+/);
  return items.filter((item) => matches(plain(item.name), terms));
}

export const byName = <T extends { id: string; name: string }>(items: readonly T[]) =>
  sortBy(items, ({ name, id }) => `${fold(name)}\n${id}`);
