import { useState } from 'react';
import { COLUMN_WORDS, type ImportReport, type ListKind } from '@/domain/schemas/list';
import { dotted } from '@/domain/wording';
import { Badge } from '../ui/Badge';
import { Chips, optionsOf } from '../ui/Chips';
import { Dialog } from '../ui/Dialog';
import { List } from '../ui/List';
import { ListRow } from '../ui/ListRow';

interface Props {
  kind: ListKind;
  columns: ImportReport['columns'];
  onChange(columns: ImportReport['columns']): void;
}

export function ColumnList({ kind, columns, onChange }: Props) {
  const [open, setOpen] = useState<(typeof columns)[number]>();
  const words: Record<string, string> = { ...COLUMN_WORDS[kind], '': 'Not used' };
  function choose(field: string) {
    onChange(columns.map((column) => (column === open ? { ...column, field } : column)));
    setOpen(undefined);
  }
  return (
    <>
      <List
        data={columns.filter(({ field, samples }) => field || samples.length > 0)}
        renderItem={({ item }) => (
          <ListRow
            title={item.title}
            detail={dotted(...item.samples).replace(/\s+/g, ' ')}
            chevron
            onPress={() => setOpen(item)}
          >
            <Badge
              tone={item.field ? 'green' : 'grey'}
              icon={item.field ? 'checkmark-circle' : undefined}
              label={words[item.field] ?? ''}
            />
          </ListRow>
        )}
      />
      {open && (
        <Dialog title={`What is “${open.title}”?`} onClose={() => setOpen(undefined)}>
          <Chips fill options={optionsOf(words)} value={open.field} onChange={choose} />
        </Dialog>
      )}
    </>
  );
}
