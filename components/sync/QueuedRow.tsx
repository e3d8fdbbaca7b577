import { dropFromBill } from '@/contexts/bill';
import { useCounter } from '@/contexts/counter';
import { confirm } from '@/contexts/question';
import { nameMoment, plural } from '@/domain/wording';
import { useRole } from '@/hooks/useRole';
import type { QueueEntry } from '@/services/queue';
import { openBooking } from '../diary/DiaryRow';
import { Badge, Notice } from '../ui/Badge';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { PendingBadge } from './SyncStatus';

export function QueuedRow({ item, stuck }: { item: QueueEntry; stuck: boolean }) {
  const { shop, today, queue } = useCounter();
  const { approve } = useRole();
  async function dismiss() {
    // Money changed hands, so only the owner may leave it off the books.
    if (item.change.kind === 'sale' && !(await approve('owner'))) return;
    if (!(await confirm('Dismiss this?', `${item.label} will not be recorded.`, 'Dismiss'))) return;
    await queue.dismiss(item);
    dropFromBill(item.key);
  }
  const visit = 'booking' in item.change && item.change.booking;
  const trouble = item.refusal ? (
    <Notice text={item.refusal}>
      {visit && <Button look="plain" label="Open booking" onPress={() => openBooking(shop, visit)} />}
      {!item.final && <Button look="plain" icon="refresh" label="Retry" onPress={() => queue.retry(item)} />}
      <Button look="plain" label="Dismiss" onPress={dismiss} />
    </Notice>
  ) : (
    <Notice tone="gold" text={stuck && 'The server keeps failing on this one, and the rest wait behind it.'}>
      <Button
        look="plain"
        label="Move to Not saved"
        onPress={async () => (await approve('owner')) && queue.setAside(item)}
      />
    </Notice>
  );
  return (
    <ListRow title={item.label} detail={nameMoment(shop, item.at, today)} below={trouble}>
      {item.refusal ? <Badge tone="red" icon="close-circle" label="Not saved" /> : <PendingBadge />}
    </ListRow>
  );
}

export function UnreadableEntries({ count }: { count: number }) {
  const { queue } = useCounter();
  const { approve } = useRole();
  const dismiss = async () =>
    (await approve('owner')) &&
    (await confirm('Dismiss this?', 'If it was a sale, it will not be recorded.', 'Dismiss')) &&
    queue.dismissUnreadable();
  return (
    <Notice
      text={
        count > 0 &&
        `${plural(count, 'unsent item')} on this tablet cannot be read. Update the app. If this stays, look for a missing sale.`
      }
    >
      <Button look="plain" label="Dismiss" onPress={dismiss} />
    </Notice>
  );
}
