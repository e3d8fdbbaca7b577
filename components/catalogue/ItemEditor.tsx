import type { PropsWithChildren } from 'react';
import { showToast } from '@/contexts/toast';
import type { Item } from '@/domain/schemas/catalogue';
import { useLeave } from '@/hooks/useLeave';
import { useRemove } from '@/hooks/useRemove';
import { useRole } from '@/hooks/useRole';
import { useCatalogueWrites } from '@/hooks/useWrites';
import { Screen, type ScreenProps } from '../layout/Screen';
import { Button } from '../ui/Button';

interface Props extends Pick<ScreenProps, 'unsaved' | 'onDiscard' | 'problem'> {
  itemType: 'service' | 'product';
  item?: Item;
  onSave(): unknown;
}

/** The frame around a service's or product's form: Save, Archive and, for the owner, Delete. */
export function ItemEditor({ itemType, item, onSave, ...screen }: PropsWithChildren<Props>) {
  const { update } = useCatalogueWrites();
  const leave = useLeave();
  const remove = useRemove();
  const { me } = useRole();

  async function toggleArchived(listed: Item) {
    const { name, archived } = listed;
    await update(listed, { archived: !archived });
    showToast(archived ? `${name} is back on sale.` : `${name} was archived.`);
    leave();
  }

  const actions = item && (
    <>
      <Button
        look="plain"
        icon="archive-outline"
        label={item.archived ? 'Restore' : 'Archive'}
        commits
        onPress={() => toggleArchived(item)}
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
      footer={<Button label="Save" grow={1} commits onPress={onSave} />}
      {...screen}
    />
  );
}
