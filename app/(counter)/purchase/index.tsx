import { router } from 'expo-router';
import { useMemo } from 'react';
import { Screen } from '@/components/layout/Screen';
import { MemberFinder } from '@/components/members/MemberFinder';
import { Scanner } from '@/components/purchase/Scanner';
import { Notice } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flow';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { likelyBuyers } from '@/domain/bookings';
import { startSale } from '@/hooks/useBill';
import { useDiary } from '@/hooks/useDiary';
import { useScan } from '@/hooks/useScan';

const sellTo = (memberId: string, petId?: string) => startSale(memberId, { petId });

export default function WhoIsBuying() {
  const { wide } = useLook();
  const bookings = useDiary(useCounter().today).data;
  const inToday = useMemo(() => likelyBuyers(bookings ?? []), [bookings]);
  const { scan, problem, setProblem } = useScan({ onTag: ({ memberId, petId }) => sellTo(memberId, petId) });
  const add = (
    <Button
      look="plain"
      icon="person-add-outline"
      label="Add a member"
      onPress={() => router.push('/members/add?then=purchase')}
    />
  );

  return (
    <Screen title="Who is buying?" fixed actions={!wide && add}>
      <Notice tone="gold" text={problem} />
      <Column style={{ flex: 1, flexDirection: wide ? 'row' : 'column' }}>
        <Column style={wide && { width: '33.5%' }}>
          <Scanner onScan={scan} onProblem={setProblem} />
          {wide && add}
        </Column>
        <MemberFinder inToday={inToday} onPick={sellTo} />
      </Column>
    </Screen>
  );
}
