import { digitsOf, phoneKeyOf, significantDigits } from './phones';
import { fold } from './search';

const wordsOf = (text: string) => text.split(/[\s,|-]+/).filter(Boolean);

/** The pieces that a match must all contain. A phone number loses its punctuation and its prefix. */
export const searchTerms = (query: string, country: string | null): string[] =>
  wordsOf(
    fold(query).replace(
      /(^|\s)([+(]*\d[\d\s()./-]*)(?=\s|$)/g,
      (_, space: string, number: string) => space + significantDigits(number, country),
    ),
  );

/** What a member is found by, on the server and on the tablet: " zoe martin | 07700900123 nala ". */
export const memberSearchText = (
  person: { name: string; phone: string },
  pets: readonly { name: string }[],
) =>
  [
    '',
    ...wordsOf(fold(person.name)),
    '|',
    digitsOf(person.phone),
    ...pets.flatMap(({ name }) => wordsOf(fold(name))),
    '',
  ].join(' ');

/** A match ranks by how many of these it contains: each term starting a word, each as a whole word, and the exact name. */
export const rankingPieces = (terms: readonly string[]) => [
  ...terms.flatMap((term) => [` ${term}`, ` ${term} `]),
  `^ ${terms.join(' ')} |`,
];

export const rankOf = (text: string, pieces: readonly string[]) =>
  pieces.filter((piece) => `^${text}`.includes(piece)).length;

/** The columns that find a member. */
export const searchColumns = (
  person: { name: string; phone: string },
  pets: readonly { name: string }[],
  country: string | null,
) => ({
  searchText: memberSearchText(person, pets),
  phoneKey: phoneKeyOf(person.phone, country),
});
