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
import { Button } from '../ui/Button';
import { Row } from '../ui/Flow';

const open = (href: string) => () => router.push(href);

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

  const needs = [
    notSaved > 0 && (
      <Button
        key="sync"
        look="warning"
        icon="close-circle-outline"
        label={`Not saved · ${notSaved}`}
        grow={1}
        commits
        onPress={open('/sync')}
      />
    ),
    checks > 0 && (
      <Button
        key="checks"
        look="warning"
        icon="alert-circle-outline"
        label={`${checks} to check`}
        grow={1}
        commits
        onPress={open('/checks')}
      />
    ),
    uncharged > 0 && (
      <Button
        key="uncharged"
        look="waiting"
        icon="cash-outline"
        label={`${uncharged} done, not charged`}
        grow={1}
        commits
        onPress={open('/uncharged')}
      />
    ),
    phones > 0 && (
      <Button
        key="phones"
        look="soft"
        icon="phone-portrait-outline"
        label={`${plural(phones, 'phone')} waiting`}
        grow={1}
        commits
        onPress={open('/new-member')}
      />
    ),
    bill[0] && (
      <Button
        key="bill"
        look="soft"
        icon="receipt-outline"
        label={`Open bill · ${money(takings(bill))}`}
        grow={1}
        commits
        onPress={open('/purchase/saved')}
      />
    ),
  ].filter(Boolean);
  return (
    needs.length > 0 && (
      <Row wrap gap={12}>
        {needs}
      </Row>
    )
  );
}
