import { router } from 'expo-router';
import { useEffect } from 'react';
import { useWallet } from '@/contexts/wallet';
import type { ShopFront } from '@/domain/schemas/shop';
import { useCounterAnswer } from '@/hooks/useOwnCard';
import { useOfflineNotice } from '@/services/connection';
import { brand } from '@/theme/tokens';
import { BrandScreen } from '../layout/BrandScreen';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyNotice } from '../ui/States';
import { Text } from '../ui/Text';

const stopWaiting = () => useWallet.setState({ waiting: undefined });

export function WaitingForCounter({
  shop,
  request,
}: {
  shop: ShopFront;
  request: Parameters<typeof useCounterAnswer>[0] & { digits: string };
}) {
  const { data: state = 'waiting' } = useCounterAnswer(request);
  const offline = useOfflineNotice();
  useEffect(() => {
    if (state !== 'confirmed') return;
    router.replace('/card');
    return () => void stopWaiting();
  }, [state]);

  const ended = state === 'refused' || state === 'expired';
  return (
    <BrandScreen
      shop={shop}
      problem={offline}
      footer={<Button look={ended ? 'main' : 'quiet'} label="Start again" grow={1} onPress={stopWaiting} />}
    >
      {ended ? (
        <EmptyNotice
          icon="time-outline"
          tone="gold"
          title={state === 'refused' ? 'That wasn’t confirmed' : 'Those digits have run out'}
          body="Start again when you are at the counter."
        />
      ) : (
        <Banner style={{ flexGrow: 1, justifyContent: 'center', padding: 24 }}>
          <Text kind="display" center color={brand.white}>
            Show this at the counter
          </Text>
          <Text kind="total" center color={brand.stamp} style={{ fontSize: 140, lineHeight: 150 }}>
            {request.digits}
          </Text>
          <Text center color={brand.white}>
            Staff will check these two digits, and your card opens here.
          </Text>
        </Banner>
      )}
    </BrandScreen>
  );
}
