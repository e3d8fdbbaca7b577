import { sortBy } from '@/domain/lists';
import { digitsOf, parsePhone, phoneKeyOf } from '@/domain/phones';
import { optionalEmail, optionalPhone } from '@/domain/schemas/fields';
import { checkedCell, type SheetRow, RowProblem, wasShortened, withoutPlaceholder } from './row';

const BETWEEN_VALUES = /:::|[,;\n]|\s(?:or|\/)\s/;

/** The first number that could be real, from the mobile columns before the others. */
export function phoneIn(row: SheetRow, country: string | null) {
  const titles = row.titles('phone');
  const cells = sortBy([...row.all('phone').entries()], ([at]) =>
    Number(!/mob|cell/i.test(titles[at] ?? '')),
  );
  const typed = cells
    .flatMap(([, cell]) =>
      wasShortened(cell) ? [cell] : [...cell.split(BETWEEN_VALUES), cell, ...cell.split('/')],
    )
    .map((text) => text.trim().replace(/^(\d+)[.,]0{1,2}$/, '$1'))
    .filter((text) => /[1-9１-９]/.test(text));

  for (const text of typed.filter((each) => !wasShortened(each))) {
    const parsed =
      parsePhone(text, country) ?? (/^\d{11,}$/.test(text) ? parsePhone(`+${text}`, country) : undefined);
    if (!parsed) continue;
    const local = parsed.formatNational();
    const asTyped =
      (row.exported || /^\W*(\+|00)/.test(text) || digitsOf(text) === digitsOf(local)) &&
      optionalPhone.safeParse(text).data;
    // Otherwise a spreadsheet has dropped its zero or plus, or it has words around it.
    return {
      phone: asTyped || (phoneKeyOf(local, country) === parsed.number ? local : parsed.formatInternational()),
      phoneKey: String(parsed.number),
    };
  }

  const shortened = typed.find(wasShortened);
  if (shortened) throw new RowProblem(`The spreadsheet shortened this phone number to ${shortened}.`);
  const kept = checkedCell('Phone', typed[0] ?? '', optionalPhone);
  return { phone: kept, phoneKey: digitsOf(kept) };
}

export function emailIn(row: SheetRow) {
  const typed = row
    .all('email')
    .flatMap((cell) => cell.split(BETWEEN_VALUES))
    .map((text) => withoutPlaceholder(text.trim()))
    .filter(Boolean);
  return checkedCell(
    'Email',
    typed.find((text) => optionalEmail.safeParse(text).success) ?? typed[0] ?? '',
    optionalEmail,
  );
}
