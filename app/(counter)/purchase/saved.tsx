import { router, useLocalSearchParams } from 'expo-router';
import { Screen } from '@/components/layout/Screen';
import { Bill } from '@/components/purchase/Bill';
import { BookAgainButton } from '@/components/purchase/BookAgainButton';
import { CheckPanel } from '@/components/purchase/CheckPanel';
import { useSaleScanner } from '@/components/purchase/useSaleScanner';
import { StampPanel } from '@/components/stamps/StampPanel';
import { PendingBadge } from '@/components/sync/SyncStatus';
import { Button } from '@/components/ui/Button';
import { Split } from '@/components/ui/Flow';
import { EmptyNotice } from '@/components/ui/States';
import { closeBill } from '@/contexts/bill';
import { CHECKS } from '@/domain/checks';
import { petsAtHome, standing } from '@/domain/sales';
import type { Purchase } from '@/domain/schemas/purchase';
import { firstName } from '@/domain/wording';
import { useBill } from '@/hooks/useBill';
import { goBack } from '@/hooks/useLeave';
import { useRoster, useWithPending } from '@/hooks/useMembers';
import { useUndoSales } from '@/hooks/useSales';
import { PAID_ELSEWHERE } from '@/hooks/useSell';

export default function PurchaseSaved() {
  const { finish } = useLocalSearchParams<{ finish?: 'back' }>();
  const { sales, stampsBefore, pending, petId } = useBill();
  const undo = useUndoSales();
  const latest = sales.at(-1);
  const member = useWithPending(
    useRoster((members) => members.find(({ id }) => id === latest?.memberId)).data,
  );
  const scanner = useSaleScanner(member, {
    petId: member && petsAtHome(member).find(({ id }) => id === petId)?.id,
  });

  if (!latest) {
    return (
      <Screen title="Purchase">
        <EmptyNotice
          icon="receipt-outline"
          tone="green"
          title="No bill is open"
          body="The last one was finished."
        >
          <Button look="soft" label="See today’s sales" onPress={() => router.replace('/sales')} />
        </EmptyNotice>
      </Screen>
    );
  }

  const { memberId, memberName } = latest;
  const doubtful = sales.find(({ needsCheck }) => needsCheck);
  const sellMore = () => router.replace({ pathname: '/purchase/[memberId]', params: { memberId, finish } });
  const undoLine = async (sale: Purchase) =>
    (await undo([sale])) && standing(sales).length === 1 && sellMore();
  function close() {
    if (finish) goBack();
    else router.dismissTo('/');
    closeBill();
  }

  return (
    <Screen
      title={
        doubtful?.check === CHECKS.paidTwice
          ? PAID_ELSEWHERE
          : standing(sales).length > 0
            ? 'Purchase saved'
            : 'Purchase undone'
      }
      actions={pending && <PendingBadge />}
      footer={
        <>
          {member && <BookAgainButton member={member} sales={sales} />}
          <Button
            look="soft"
            icon="add"
            label={`More for ${firstName(memberName)}`}
            size="large"
            grow={1}
            commits
            onPress={sellMore}
          />
          <Button label="Finish" size="large" grow={3} commits onPress={close} />
        </>
      }
    >
      {scanner.view}
      <Split shares={[16, 15]}>
        <Bill name={memberName} sales={sales} onUndo={undoLine} />
        {doubtful ? (
          <CheckPanel sale={doubtful} />
        ) : (
          member && (
            <StampPanel
              card={member.stampCard}
              stampsBefore={latest.voidedAt ? undefined : stampsBefore}
              wasFree={latest.reason === 'free'}
            />
          )
        )}
      </Split>
    </Screen>
  );
}
