import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Screen } from '@/components/layout/Screen';
import { BookingHistory, PurchaseHistory, StampHistory } from '@/components/members/History';
import { Chips, optionsOf } from '@/components/ui/Chips';
import { Loaded } from '@/components/ui/States';
import { firstName } from '@/domain/wording';
import { useHistory, useMember } from '@/hooks/useMembers';

const VIEWS = { stamps: StampHistory, bookings: BookingHistory, purchases: PurchaseHistory };

export default function MemberHistory() {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const member = useMember(memberId).data;
  const history = useHistory(memberId);
  const [view, setView] = useState<keyof typeof VIEWS>('stamps');
  const View = VIEWS[view];
  return (
    <Screen title={member ? `${firstName(member.name)}’s history` : 'History'} fixed>
      <Chips
        fill
        options={optionsOf({ stamps: 'Stamps', bookings: 'Bookings', purchases: 'Purchases' })}
        value={view}
        onChange={setView}
      />
      <Loaded from={history}>
        {(data) => <View {...data} memberId={memberId} onEndReached={history.more} />}
      </Loaded>
    </Screen>
  );
}
