import { useState } from 'react';
import { searchByName } from '@/domain/search';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { type IconName, IconSquare } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { SearchBox } from '../ui/TextBox';

const MOST_SHOWN = 5;

interface Props {
  label: string;
  icon: IconName;
  value: string | null;
  /** What to show for the value. */
  title: string;
  options: { value: string; name: string }[];
  /** For a list too long to show whole: the few to show before anything is typed. */
  common?: string[];
  onChange(value: string): unknown;
}

/** A setting that is chosen from a list, in a dialog. */
export function ChoiceRow({ label, icon, value, title, options, common, onChange }: Props) {
  const [query, setQuery] = useState<string>();
  const close = () => setQuery(undefined);
  const shown = query?.trim()
    ? searchByName(options, query).slice(0, MOST_SHOWN)
    : options.filter((option) => common?.includes(option.value) ?? true);
  const fixed = options.every((option) => option.value === value);
  return (
    <>
      <ListRow
        title={title}
        detail={label}
        lead={<IconSquare name={icon} tone="teal" />}
        onPress={fixed ? undefined : () => setQuery('')}
      >
        {!fixed && <Badge tone="blue" icon="create-outline" label="Change" />}
      </ListRow>
      {query !== undefined && (
        <Dialog title={label} onClose={close}>
          {common && <SearchBox label="Find another" value={query} onChangeText={setQuery} />}
          {shown.map((option) => (
            <Button
              key={option.value}
              look="soft"
              label={option.name}
              commits
              onPress={() => {
                onChange(option.value);
                close();
              }}
            />
          ))}
          {shown.length === 0 && (
            <Text quiet center>
              Nothing by that name. Try another.
            </Text>
          )}
        </Dialog>
      )}
    </>
  );
}
