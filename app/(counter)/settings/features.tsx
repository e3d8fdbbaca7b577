import { router } from 'expo-router';
import { Screen } from '@/components/layout/Screen';
import { ShopEditor } from '@/components/shop/ShopEditor';
import { RecordFields } from '@/components/shop/ShopFields';
import { Button } from '@/components/ui/Button';
import { EmptyNotice } from '@/components/ui/States';
import { useCounter } from '@/contexts/counter';
import { keepsRecords } from '@/domain/schemas/shop';

export default function Features() {
  if (keepsRecords(useCounter().shop.type)) {
    return (
      <ShopEditor title="Features">
        {(form) => (
          <>
            <RecordFields form={form} />
            <EmptyNotice
              icon="shield-checkmark-outline"
              tone="green"
              title="Owners decide"
              body="A pet’s records open only while its owner allows it. Turning a feature off hides its records and deletes nothing."
            />
          </>
        )}
      </ShopEditor>
    );
  }
  return (
    <Screen title="Features">
      <EmptyNotice
        icon="medkit-outline"
        tone="green"
        title="Clinical and custody records"
        body="These are for clinics, hotels and daycares. Change the type of shop to turn them on."
      >
        <Button look="soft" label="Shop details" onPress={() => router.push('/settings/shop')} />
      </EmptyNotice>
    </Screen>
  );
}
