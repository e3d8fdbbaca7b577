import type { PropsWithChildren } from 'react';
import { showToast } from '@/contexts/toast';
import { productsApi, servicesApi } from '@/domain/endpoints/catalogue';
import type { Item } from '@/domain/schemas/catalogue';
import { useLeave } from '@/hooks/useLeave';
import { useRemove } from '@/hooks/useRemove';
import { useRole } from '@/hooks/useRole';
import { save } from '@/repositories/server';
import { Screen, type ScreenProps } from '../layout/Screen';
import { Button } from '../ui/Button';

interface Props extends Pick<ScreenProps, 'unsaved' | 'problem'> {
  itemType: 'service' | 'product';
  item?: Item;
  onSave(): unknown;
}

/** The frame around a service's or product's form: Save, Archive and, for the owner, Delete. */
export function ItemEditor({ itemType, item, onSave, ...screen }: PropsWithChildren<Props>) {
  const api = itemType === 'service' ? servicesApi : productsApi;
  const leave = useLeave();
  const remove = useRemove(api.remove);
  const { me } = useRole();

  async function toggleArchived({ id, name, archived }: Item) {
    await save(api.update, { params: { id }, body: { archived: !archived } });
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
          onPress={async () => (await remove(item.id, item.name)) && leave()}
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
