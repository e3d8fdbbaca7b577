import { LIMITS } from '@/domain/limits';
import { sortBy } from '@/domain/lists';
import { COLUMN_WORDS, type ListField, type ListKind } from '@/domain/schemas/list';
import { fold } from '@/domain/search';
import { HEADER_WITHIN, type Sheet } from './table';

const PERSON = '(client|customer|owner|member|contact|parent|petowner|petparent)s?';
const PET = '(pet|dog|cat|animal|patient)s?';

/** Matched against a whole header, once it is only letters. The first match decides. */
const HEADERS: Record<ListKind, [ListField, string][]> = {
  members: [
    ['firstName', `(${PERSON})?(first(name)?|(given|fore)name)`],
    ['middleName', '(middle|additional)name'],
    ['lastName', `(${PERSON})?(last(name)?|(family|sur)name)`],
    [
      'phone',
      `(${PERSON}|primary|secondary|main|home|work|other|alt|alternate|alternative)?((mobile|mob|cell|phone|telephone|tel|landline)+s?(numbers?|no|value)?)|(primary|additional)contact|contact(number|no)|number`,
    ],
    ['name', `(${PERSON})?(full|display)?name|client|customer|(pet)?owners?|member|contact|(pet)?parent`],
    ['email', `(${PERSON}|primary)?e?mail(address|value)?`],
    ['pet', `${PET}(names?)?`],
    ['species', `(${PET})?(species|type|kind)`],
    ['breed', `(${PET})?breeds?`],
    ['birthday', `(${PET})?(birthday|birthdate|dateofbirth|dob|born)`],
    ['notes', `(${PET}|grooming|groom)?(notes?|memo|comments?)`],
    ['warning', '(warning|alert)s?'],
    ['stamps', '(paper|loyalty)?stamps?(count|card)?'],
    ['lastBath', '(dateof)?last(bath|bathed|wash|groom|groomed|grooming|visit|appointment)(date)?'],
  ],
  products: [
    ['variation', '(variation|variant)(name)?|optionvalue|(pack)?size'],
    ['name', '(item|product)(name|title)?|title'],
    ['price', '(retail|selling|sale|unit|variant|default|regular)?price(inclvat|incvat|gbp|usd|eur)?|rrp'],
    ['barcode', '(variant)?barcode|gtin|ean|upc'],
    ['packDays', 'days(per|a)pack|days|lasts(days)?'],
  ],
};

/** For when no better column is there. */
const SECOND_BEST: Record<string, ListField> = { sku: 'barcode', description: 'name' };
const ABOUT_A_PET: string[] = ['species', 'breed', 'birthday', 'notes', 'warning', 'lastBath', 'gone'];

/** "Price [Main shop]" and "pet(Breed)" are named by what stands outside the brackets. */
const lettersOf = (title: string) => fold(title.slice(0, 100)).replace(/\[.*\]|\(.*\)|[^a-z]/g, '');

function fieldOf(kind: ListKind, title: string): ListField | '' {
  const letters = lettersOf(title);
  const own = Object.entries(COLUMN_WORDS[kind]).find(([, words]) => lettersOf(words) === letters);
  return (
    (own?.[0] as ListField | undefined) ??
    HEADERS[kind].find(([, pattern]) => new RegExp(`^(${pattern})$`).test(letters))?.[0] ??
    ''
  );
}

export function guessColumns(kind: ListKind, titles: readonly string[]): (ListField | '')[] {
  let fields = titles.map((title) => fieldOf(kind, title));
  if (kind === 'products')
    return titles.map((title, at) => {
      const field = fields[at] || new Map(Object.entries(SECOND_BEST)).get(lettersOf(title)) || '';
      return field === 'variation' || [at, -1].includes(fields.indexOf(field)) ? field : '';
    });

  // Beside "Owner", a bare "Name" is the pet's. Beside "Surname" alone, it is the first name.
  const bareName = titles.findIndex((title) => lettersOf(title) === 'name');
  const names = fields.filter((field) => field === 'name').length;
  if (
    bareName >= 0 &&
    !fields.includes('pet') &&
    (names > 1 || (fields.includes('firstName') && fields.includes('breed')))
  )
    fields[bareName] = 'pet';
  else if (bareName >= 0 && fields.includes('lastName') && !fields.includes('firstName'))
    fields[bareName] = 'firstName';
  if (!fields.includes('pet')) fields = fields.map((field) => (ABOUT_A_PET.includes(field) ? '' : field));
  return fields;
}

const filled = (cells: readonly string[]) => cells.filter(Boolean).length;
const looksLikeData = (cells: readonly string[]) => cells.some((cell) => /@|\d[\d\s.,]{2}/.test(cell));

/** Where the header is, or -1 if the list has none, and how well the sheet fits this kind of list. */
export function findHeader(kind: ListKind, { rows }: Sheet) {
  const candidates = rows.slice(0, HEADER_WITHIN).map((cells, at) => {
    const known = new Set(
      cells
        .slice(0, LIMITS.listColumns)
        .map((title) => fieldOf(kind, title))
        .filter(Boolean),
    ).size;
    return {
      at,
      cells,
      fit: (known === 1 && looksLikeData(cells) ? 0 : known) + filled(cells) / (filled(cells) + 1),
    };
  });
  const [best = { at: -1, cells: [], fit: 0 }] = sortBy(candidates, ({ fit }) => fit, 'desc');
  const isHeader = best.fit >= 1 || (filled(best.cells) > 1 && !looksLikeData(best.cells));
  return { at: isHeader ? best.at : -1, fit: best.fit };
}
