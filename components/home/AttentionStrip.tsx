import { router } from 'expo-router';
import { useCounter } from '@/contexts/counter';
import { isPaid } from '@/domain/bookings';
import { standing, takings } from '@/domain/sales';
import { plural } from '@/domain/wording';
import { useBill } from '@/hooks/useBill';
import { useDiary } from '@/hooks/useDiary';
import { useCardRequests } from '@/hooks/useLinking';
import { useQueueItems } from '@/hooks/useQueue';
import { useChecks } from '@/hooks/useSales';
import { useStorageFull } from '@/services/cache-storage';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flow';

/** All that needs a person, in one row. On an ordinary day there is none. */
export function AttentionStrip() {
  const { today, money } = useCounter();
  const checks = useChecks().data?.length ?? 0;
  const queued = useQueueItems();
  const notSaved = queued.notSaved.length + queued.unreadable.length;
  const uncharged =
    useDiary(today).data?.filter((entry) => entry.status === 'done' && !isPaid(entry)).length ?? 0;
  const phones = useCardRequests().length;
  const bill = standing(useBill().sales);
  const storageFull = useStorageFull();

  const needs = (
    [
      [notSaved, `Not saved · ${notSaved}`, '/sync', 'warning', 'close-circle-outline'],
      [checks, `${checks} to check`, '/checks', 'warning', 'alert-circle-outline'],
      [storageFull, 'Storage is full', '/sync', 'waiting', 'server-outline'],
      [uncharged, `${uncharged} done, not charged`, '/uncharged', 'waiting', 'cash-outline'],
      [phones, `${plural(phones, 'phone')} waiting`, '/new-member', 'soft', 'phone-portrait-outline'],
      [bill.length, `Open bill · ${money(takings(bill))}`, '/purchase/saved', 'soft', 'receipt-outline'],
    ] as const
  ).filter(([count]) => count);
  return (
    needs.length > 0 && (
      <Row wrap gap={12}>
        {needs.map(([, label, href, look, icon]) => (
          <Button
            key={icon}
            label={label}
            look={look}
            icon={icon}
            grow={1}
            commits
            onPress={() => router.push(href)}
          />
        ))}
      </Row>
    )
  );
}
