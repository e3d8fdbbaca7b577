import type { ReactNode } from 'react';
import { useCounter } from '@/contexts/counter';
import { showToast } from '@/contexts/toast';
import { hoursChanges } from '@/domain/hours';
import { useAppForm } from '@/hooks/useAppForm';
import { useLeave } from '@/hooks/useLeave';
import { useShopWrites } from '@/hooks/useWrites';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { logoImage, shopDraft } from './draft';
import type { ShopForm } from './ShopFields';

/** Edits part of the shop. */
export function ShopEditor({
  title,
  children,
}: {
  title: string;
  children(form: ShopForm['form']): ReactNode;
}) {
  const { shop } = useCounter();
  const writes = useShopWrites();
  const leave = useLeave();
  const form = useAppForm({
    name: 'shopSettings',
    subject: title,
    schema: shopDraft,
    initial: shopDraft.parse(shop),
  });

  const submit = form.submit(
    async ({ changes: { logoUrl, hours, ...changes } }) => {
      if (logoUrl !== undefined) await writes.setLogo(logoImage(logoUrl));
      await writes.update({
        ...changes,
        hours:
          hours &&
          hoursChanges(
            form.versions.map((version) => version.hours),
            hours,
          ),
      });
    },
    () => {
      showToast(`${title} saved.`);
      leave();
    },
  );

  return (
    <Screen title={title} {...form.screen} footer={<Button label="Save" grow={1} commits onPress={submit} />}>
      {children(form)}
    </Screen>
  );
}
