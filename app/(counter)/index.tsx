import { Redirect } from 'expo-router';
import { AttentionStrip } from '@/components/home/AttentionStrip';
import { DayBanner } from '@/components/home/DayBanner';
import { HomeTiles } from '@/components/home/HomeTiles';
import { BrandScreen } from '@/components/layout/BrandScreen';
import { SyncButton } from '@/components/sync/SyncStatus';
import { Button } from '@/components/ui/Button';
import { useCounter } from '@/contexts/counter';
import { lockTill, useSession } from '@/contexts/session';
import { firstName } from '@/domain/wording';
import { useRole } from '@/hooks/useRole';

export default function Home() {
  const { shop } = useCounter();
  const name = firstName(useRole().me?.name ?? '');
  if (useSession(({ setup }) => setup === 'services')) return <Redirect href="/catalogue" />;
  return (
    <BrandScreen
      shop={shop}
      actions={
        <>
          <SyncButton />
          <Button look="quiet" icon="lock-closed-outline" label={`${name} · Lock`} onPress={lockTill} />
        </>
      }
    >
      <DayBanner name={name} />
      <AttentionStrip />
      <HomeTiles />
    </BrandScreen>
  );
}
