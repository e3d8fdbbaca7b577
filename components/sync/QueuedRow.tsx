import { dropFromBill } from '@/contexts/bill';
import { useCounter } from '@/contexts/counter';
import { confirm } from '@/contexts/question';
import { nameMoment } from '@/domain/wording';
import { useRole } from '@/hooks/useRole';
import type { QueueEntry } from '@/services/queue';
import { Badge, Notice } from '../ui/Badge';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { PendingBadge } from './SyncStatus';

export function QueuedRow({ item, stuck }: { item: QueueEntry; stuck: boolean }) {
  const { shop, today, queue } = useCounter();
  const { obtain } = useRole();
  async function dismiss() {
    // Money changed hands, so only the owner may leave it off the books.
    if (item.change.kind === 'sale' && !(await obtain('owner'))) return;
    if (!(await confirm('Dismiss this?', `${item.label} will not be recorded.`, 'Dismiss'))) return;
    await queue.dismiss(item);
    dropFromBill(item.key);
  }
  const trouble = item.refusal ? (
    <Notice text={item.refusal}>
      <Button look="plain" icon="refresh" label="Retry" onPress={() => queue.retry(item)} />
      <Button look="plain" label="Dismiss" onPress={dismiss} />
    </Notice>
  ) : (
    <Notice tone="gold" text={stuck && 'The server keeps failing on this one, and the rest wait behind it.'}>
      <Button
        look="plain"
        label="Move to Not saved"
        onPress={async () => (await obtain('owner')) && queue.setAside(item)}
      />
    </Notice>
  );
  return (
    <ListRow title={item.label} detail={nameMoment(shop, item.at, today)} below={trouble}>
      {item.refusal ? <Badge tone="red" icon="close-circle" label="Not saved" /> : <PendingBadge />}
    </ListRow>
  );
}
