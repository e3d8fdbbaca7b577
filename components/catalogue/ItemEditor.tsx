import type { PropsWithChildren } from 'react';
import { ask } from '@/contexts/question';
import type { Item } from '@/domain/schemas/catalogue';
import { sameName } from '@/domain/search';
import { useLeave } from '@/hooks/useLeave';
import { useRemove } from '@/hooks/useRemove';
import { useRole } from '@/hooks/useRole';
import { Screen, type ScreenProps } from '../layout/Screen';
import { Button } from '../ui/Button';

interface Props extends Pick<ScreenProps, 'unsaved' | 'onDiscard' | 'problem'> {
  itemType: 'service' | 'product';
  item?: Item;
  others: Item[];
  typedName(): string;
  /** Saves what was edited, and archives or restores the item too if told to. */
  onSave(archived?: boolean): unknown;
}

/** The frame around a service's or product's form: Save, Archive and, for the owner, Delete. */
export function ItemEditor({
  itemType,
  item,
  others,
  typedName,
  onSave,
  ...screen
}: PropsWithChildren<Props>) {
  const leave = useLeave();
  const remove = useRemove();
  const { me } = useRole();

  async function save() {
    const name = typedName().trim();
    const twin = name !== item?.name && others.find((other) => sameName(other, { name }));
    const question = twin && {
      title: `A second ${twin.name}?`,
      body: `There is already ${twin.archived ? 'an archived' : 'a'} ${itemType} with this name, and the two would look alike.`,
      answers: [{ label: 'Keep both', value: true }],
    };
    return (!question || (await ask(question))) && onSave();
  }

  const actions = item && (
    <>
      <Button
        look="plain"
        icon="archive-outline"
        label={item.archived ? 'Restore' : 'Archive'}
        commits
        onPress={() => onSave(!item.archived)}
      />
      {me?.role === 'owner' && (
        <Button
          look="warning"
          icon="trash-outline"
          label="Delete"
          onPress={async () => (await remove.item(item)) && leave()}
        />
      )}
    </>
  );
  return (
    <Screen
      title={`${item ? 'Edit' : 'New'} ${itemType}`}
      actions={actions}
      footer={<Button label="Save" grow={1} commits onPress={save} />}
      {...screen}
    />
  );
}
