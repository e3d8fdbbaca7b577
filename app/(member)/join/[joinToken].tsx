import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { DeadEnd } from '@/components/card/DeadEnd';
import { JoinForm, JoinPitch } from '@/components/join/JoinForm';
import { BrandScreen } from '@/components/layout/BrandScreen';
import { Button } from '@/components/ui/Button';
import { Missing } from '@/components/ui/States';
import { useWallet } from '@/contexts/wallet';
import { isRefusal } from '@/domain/refusal';
import { firstName } from '@/domain/wording';
import { useInvitation, useJoinWrites } from '@/hooks/useOwnCard';

export default function Join() {
  const { joinToken } = useLocalSearchParams<{ joinToken: string }>();
  const { data: shop, error, refetch } = useInvitation(joinToken);
  const { joinShop } = useJoinWrites();
  // As they were on arrival: a join that lands must not take its own form away.
  const [cards] = useState(useWallet.getState().cards);
  const known = cards.find(({ shopId }) => shopId === shop?.id) ?? cards[0];
  const [someoneElse, setSomeoneElse] = useState(false);

  if (isRefusal(error, 'old_join_code'))
    return <DeadEnd title="This code is out of date" body="Ask at the counter for the new code." />;
  if (!shop)
    return (
      <BrandScreen>
        <Missing error={error} refetch={refetch} />
      </BrandScreen>
    );
  if (!known || someoneElse) return <JoinForm shop={shop} joinToken={joinToken} />;
  return (
    <BrandScreen
      shop={shop}
      footer={
        <Button
          label={`Continue as ${firstName(known.memberName)}`}
          grow={1}
          onPress={() => joinShop(known.token, { joinToken }).then(() => router.replace('/card'))}
        />
      }
    >
      <JoinPitch shop={shop} />
      <Button look="quiet" label="I’m someone else" onPress={() => setSomeoneElse(true)} />
    </BrandScreen>
  );
}
