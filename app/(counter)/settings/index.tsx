import { router } from 'expo-router';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Tiles, tileTo } from '@/components/ui/Tile';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { confirm } from '@/contexts/question';
import { plural } from '@/domain/wording';
import { useSessionActions } from '@/hooks/useSignIn';

export default function Settings() {
  const { wide } = useLook();
  const { signOut } = useSessionActions();
  const { shop, staff, queue } = useCounter();

  async function leave() {
    const unsent = queue.state.getState().items.length;
    const warning = unsent
      ? `${plural(unsent, 'item has', 'items have')} not reached the server. Nothing is lost, but nothing is sent until this shop signs in here again.`
      : 'The members and the diary are cleared from this tablet. Signing in again takes the owner’s password.';
    if (!(await confirm('Sign out?', warning, 'Sign out'))) return;
    router.dismissTo('/');
    await signOut();
  }

  return (
    <Screen
      title="Settings"
      actions={
        <>
          <Button
            look="plain"
            icon="contrast-outline"
            label="Appearance"
            iconOnly={!wide}
            onPress={() => router.push('/settings/appearance')}
          />
          <Button look="quiet" icon="log-out-outline" label="Sign out" onPress={leave} />
        </>
      }
    >
      <Tiles
        tiles={[
          tileTo('/settings/shop', 'Shop details', 'Name and phone', 'storefront-outline', 'blue'),
          tileTo('/settings/hours', 'Opening hours', 'For each weekday', 'time-outline', 'teal'),
          tileTo('/settings/closed', 'Closed dates', 'Holidays', 'sunny-outline', 'gold'),
          tileTo('/catalogue', 'Services', 'And products', 'cut-outline', 'violet'),
          tileTo(
            '/settings/staff',
            'Staff and PINs',
            plural(staff.filter(({ active }) => active).length, 'person', 'people'),
            'people-outline',
            'green',
          ),
          tileTo(
            '/offers/discount',
            'Discount',
            `${shop.memberDiscountPct}% for members`,
            'pricetag-outline',
            'red',
          ),
          tileTo('/settings/reminders', 'Reminders', 'Baths and food', 'notifications-outline', 'gold'),
          tileTo('/settings/region', 'Time, money', 'And country', 'globe-outline', 'teal'),
          tileTo('/settings/diary', 'The diary', 'Pets at once, slots', 'calendar-outline', 'blue'),
          tileTo('/settings/features', 'Features', 'Pets’ records', 'toggle-outline', 'green'),
          tileTo('/settings/lists', 'Import, export', 'Clients, products', 'swap-vertical', 'violet'),
          tileTo('/settings/join-qr', 'New join QR', 'Ends the old one', 'qr-code-outline', 'blue'),
        ]}
      />
    </Screen>
  );
}
