import { router } from 'expo-router';
import { useIsHeldUp, useQueueItems } from '@/hooks/useQueue';
import { useConnection } from '@/services/connection';
import { Badge, type BadgeProps } from '../ui/Badge';
import { Button } from '../ui/Button';

export const PENDING_BADGE: BadgeProps = {
  tone: 'gold',
  icon: 'cloud-upload-outline',
  label: 'Pending sync',
};
export const PendingBadge = () => <Badge {...PENDING_BADGE} />;

/** Shows only when there is something to know. */
export function SyncButton() {
  const { pending } = useQueueItems();
  const online = useConnection((connection) => connection.online);
  const heldUp = useIsHeldUp();
  const open = () => router.push('/sync');

  if (pending.length > 0 && heldUp)
    return (
      <Button
        look="waiting"
        icon="cloud-upload-outline"
        label={`Pending sync · ${pending.length}`}
        onPress={open}
      />
    );
  return online ? null : (
    <Button look="waiting" icon="cloud-offline-outline" label="Offline" onPress={open} />
  );
}
