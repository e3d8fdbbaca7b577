import { router } from 'expo-router';
import { Screen } from '@/components/layout/Screen';
import { useBasket } from '@/components/purchase/basket';
import { Bill } from '@/components/purchase/Bill';
import { StampPanel } from '@/components/stamps/StampPanel';
import { PendingBadge } from '@/components/sync/SyncStatus';
import { Button } from '@/components/ui/Button';
import { Split } from '@/components/ui/Flow';
import { Blank } from '@/components/ui/States';
import { standing } from '@/domain/sales';
import { firstName } from '@/domain/wording';
import { goBack } from '@/hooks/useLeave';
import { useMember } from '@/hooks/useMembers';
import { useUndoSales } from '@/hooks/useSales';

export default function PurchaseSaved() {
  const { params, latest: all, earlier, pendingIds } = useBasket();
  const { memberId = '', scanned, finish, stampsBefore } = params;
  const member = useMember(memberId).data;
  const undo = useUndoSales();
  const latest = standing(all);
  const [sale] = latest;
  const sellMore = (soFar: typeof latest) =>
    router.replace({
      pathname: '/purchase/[memberId]',
      params: { memberId, scanned, finish, earlier: soFar.map(({ id }) => id).join() },
    });

  if (!sale) {
    return (
      <Screen title="Purchase">
        <Blank
          icon="receipt-outline"
          tone="gold"
          title="This sale doesn’t stand"
          body="It was undone, or the server didn’t accept it."
        >
          <Button look="soft" label="See today’s sales" onPress={() => router.replace('/sales')} />
        </Blank>
      </Screen>
    );
  }

  return (
    <Screen
      title="Purchase saved"
      actions={latest.some(({ id }) => pendingIds.has(id)) && <PendingBadge />}
      footer={
        <>
          <Button
            look="plain"
            icon="arrow-undo"
            label="Undo"
            size="large"
            grow={1}
            commits
            onPress={async () => (await undo(latest)) && sellMore(earlier)}
          />
          <Button
            look="soft"
            icon="add"
            label={`More for ${firstName(sale.memberName)}`}
            size="large"
            grow={1}
            commits
            onPress={() => sellMore([...earlier, ...latest])}
          />
          <Button
            label="Finish"
            size="large"
            grow={3}
            commits
            onPress={() => (finish ? goBack() : router.dismissTo('/'))}
          />
        </>
      }
    >
      <Split shares={[6, 7]}>
        <Bill sale={sale} latest={latest} earlier={earlier} />
        {member && (
          <StampPanel
            card={member.stampCard}
            stampsBefore={stampsBefore ? Number(stampsBefore) : undefined}
          />
        )}
      </Split>
    </Screen>
  );
}
