import { useQuery } from '@tanstack/react-query';
import { getRandomBytes } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { DeadEnd } from '@/components/card/DeadEnd';
import { JoinForm, JoinPitch } from '@/components/join/JoinForm';
import { BrandScreen } from '@/components/layout/BrandScreen';
import { Button } from '@/components/ui/Button';
import { Missing } from '@/components/ui/States';
import { showToast } from '@/contexts/toast';
import { joinApi } from '@/domain/endpoints/join';
import { isRefusal } from '@/domain/refusal';
import { firstName } from '@/domain/wording';
import { callAsMember, keepCard, useWallet } from '@/repositories/wallet';

export default function Join() {
  const { joinToken } = useLocalSearchParams<{ joinToken: string }>();
  const {
    data: shop,
    error,
    refetch,
  } = useQuery({
    queryKey: ['invitation', joinToken],
    queryFn: () => callAsMember(null, joinApi.invitation, { params: { joinToken } }),
  });
  const known = useWallet(({ cards }) => cards.find(({ shopId }) => shopId === shop?.id) ?? cards[0]);
  const [someoneElse, setSomeoneElse] = useState(false);

  const [attempt] = useState(() =>
    Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join(''),
  );

  async function join(token: string | null, details?: object) {
    keepCard(await callAsMember(token, joinApi.join, { body: { joinToken, attempt, ...details } }));
    if (details) showToast('Welcome! Ask at the counter for your free tag.');
    router.replace('/card');
  }

  if (isRefusal(error, 'old_join_code'))
    return <DeadEnd title="This code is out of date" body="Ask at the counter for the new code." />;
  if (!shop)
    return (
      <BrandScreen>
        <Missing error={error} refetch={refetch} />
      </BrandScreen>
    );
  if (!known || someoneElse) return <JoinForm shop={shop} onJoin={(details) => join(null, details)} />;
  return (
    <BrandScreen
      shop={shop}
      footer={
        <Button
          label={`Continue as ${firstName(known.memberName)}`}
          grow={1}
          onPress={() => join(known.token)}
        />
      }
    >
      <JoinPitch shop={shop} />
      <Button look="quiet" label="I’m someone else" onPress={() => setSomeoneElse(true)} />
    </BrandScreen>
  );
}
