import { Screen } from '@/components/layout/Screen';
import { QueuedRow, UnreadableEntries } from '@/components/sync/QueuedRow';
import { Notice } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { EmptyNotice } from '@/components/ui/States';
import { useCounter } from '@/contexts/counter';
import { useQueueItems } from '@/hooks/useQueue';
import { useStorageFull } from '@/services/cache-storage';
import { useConnection } from '@/services/connection';
import { STUCK_AFTER } from '@/services/queue';

export default function Sync() {
  const { queue } = useCounter();
  const { pending, notSaved, unreadable, failures } = useQueueItems();
  const online = useConnection((connection) => connection.online);
  const stuck = online && failures >= STUCK_AFTER ? pending[0] : undefined;
  return (
    <Screen
      title="Waiting to send"
      fixed
      actions={
        pending.length > 0 && <Button look="soft" icon="refresh" label="Send now" onPress={queue.run} />
      }
    >
      <Notice
        tone="gold"
        icon="cloud-offline-outline"
        text={
          !online && 'No internet. Carry on: sales and stamps are kept on this tablet and sent by themselves.'
        }
      />
      <Notice
        tone="gold"
        text={
          useStorageFull() &&
          'This tablet’s storage is full, so it keeps fewer members for use offline. Free some space.'
        }
      />
      <UnreadableEntries count={unreadable.length} />
      <List
        data={[...notSaved, ...pending]}
        renderItem={({ item }) => <QueuedRow item={item} stuck={item === stuck} />}
        ListEmptyComponent={
          unreadable.length > 0 ? null : (
            <EmptyNotice
              icon="cloud-done-outline"
              tone="green"
              title="Nothing is waiting"
              body="Every sale and stamp from this tablet has reached the server."
            />
          )
        }
      />
    </Screen>
  );
}
