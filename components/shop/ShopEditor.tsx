import { type ReactNode, useState } from 'react';
import { useCounter } from '@/contexts/counter';
import { showToast } from '@/contexts/toast';
import { shopApi } from '@/domain/endpoints/shop';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useLeave } from '@/hooks/useLeave';
import { save } from '@/repositories/server';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { saveLogo, type ShopDraft, shopDraft, withoutStrayRecords } from './draft';
import type { ShopForm } from './ShopFields';

/** Edits part of the shop. It sends only what was changed here, so it cannot undo another tablet's change. */
export function ShopEditor({
  title,
  children,
}: {
  title: string;
  children(form: ShopForm['form']): ReactNode;
}) {
  const { shop } = useCounter();
  const [opened] = useState(() => shopDraft.parse(shop));
  const leave = useLeave();
  const form = useCheckedForm(shopDraft, opened);

  const submit = form.submit(async (draft) => {
    const changed = Object.entries(withoutStrayRecords(draft)).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(opened[field as keyof ShopDraft]),
    );
    const { logoUrl, ...body }: Partial<ShopDraft> = Object.fromEntries(changed);
    if (logoUrl !== undefined) await saveLogo(logoUrl);
    await save(shopApi.update, { body });
    showToast(`${title} saved.`);
    leave();
  });

  return (
    <Screen title={title} {...form.screen} footer={<Button label="Save" grow={1} commits onPress={submit} />}>
      {children(form)}
    </Screen>
  );
}
