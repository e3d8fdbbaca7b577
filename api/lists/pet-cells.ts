import type { Day } from '@/domain/calendar';
import { COLUMN_WORDS, type ListField } from '@/domain/schemas/list';
import { type PetInput, petInput, type PetNotes, petNotes, type Species } from '@/domain/schemas/pet';
import { fold } from '@/domain/search';
import { found } from '../shop-context';
import { dateReader } from './dates';
import { checkedCell, type SheetRow, type ListSettings, withoutPlaceholder, yesNoCell } from './row';

export type ListedPet = PetInput & PetNotes & { gone: boolean; lastBath: Day | null };

const SPECIES_SIGNS: [Species, RegExp][] = [
  ['dog', /\b(dog|canine|pupp)/i],
  ['cat', /\b(cat|feline|kitten)/i],
  ['rabbit', /\b(rabbit|bunn)/i],
  ['bird', /\b(bird|avian|parrot|budgie)/i],
];
const speciesIn = (text: string) => SPECIES_SIGNS.find(([, sign]) => sign.test(text))?.[0];

/** "Milo(Beagle), Bo(Poodle, toy) & Rex" is three pets, two with a breed. */
function splitPets(cell: string) {
  const pets = [{ name: '', breed: '' }];
  let depth = 0;
  for (const piece of cell.split(/([(),;&/+\n]|\sand\s)/)) {
    const last = found(pets.at(-1), 'Pet');
    if (piece === ')' && depth > 0 && --depth === 0) continue;
    if (piece === '(' && depth++ === 0) continue;
    if (depth > 0) last.breed += piece;
    else if (/^([,;&/+\n]|\sand\s)$/.test(piece)) pets.push({ name: '', breed: '' });
    else last.name += piece;
  }
  return pets.filter(({ name }) => name.trim());
}

/** Makes a reader of each row's pets: one, several in a cell, or a group of columns for each. */
export function petReader(rows: readonly SheetRow[], settings: ListSettings, notes: string[]) {
  const datesOf = (field: 'birthday' | 'lastBath') =>
    dateReader(
      COLUMN_WORDS.members[field],
      rows.flatMap((row) => row.all(field)),
      settings,
      notes,
    );
  const [readBirthday, readLastBath] = [datesOf('birthday'), datesOf('lastBath')];

  return (row: SheetRow): ListedPet[] =>
    row.all('pet').flatMap((cell, column, { length: columns }) => {
      const named = row.exported && cell ? [{ name: cell, breed: '' }] : splitPets(withoutPlaceholder(cell));
      const cellsOf = (field: ListField) =>
        (columns > 1 && row.all(field).length === columns
          ? row.all(field).slice(column, column + 1)
          : row.all(field)
        ).filter(Boolean);
      return named.map(({ name, breed }, index) => {
        function own(field: ListField) {
          const whole = cellsOf(field)[0] ?? '';
          const each = whole.split(
            field === 'breed' || field === 'species'
              ? /[,;&/\n]|\sand\s/
              : /,(?!\s*\d{4}\s*($|[,;&]))|[;&\n]|\sand\s/,
          );
          return each.length === named.length ? String(each[index]).trim() : whole;
        }
        const kind = withoutPlaceholder(own('species'));
        const species = kind
          ? (speciesIn(kind) ?? 'other')
          : (speciesIn(row.titles('pet')[column] ?? '') ?? 'dog');
        return {
          name: checkedCell('Pet', name, petInput.shape.name),
          species,
          breed: checkedCell(
            'Breed',
            own('breed') || breed || (species === 'other' && fold(kind) !== 'other' ? kind : ''),
            petInput.shape.breed,
          ),
          birthDate: readBirthday(own('birthday')),
          lastBath: readLastBath(own('lastBath')),
          note: checkedCell('Notes', cellsOf('notes').join('\n'), petNotes.shape.note),
          warning: checkedCell('Warning', cellsOf('warning').join(' '), petNotes.shape.warning),
          gone: yesNoCell('Pet gone', own('gone')) ?? false,
        };
      });
    });
}
