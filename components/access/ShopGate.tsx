import type { PropsWithChildren } from 'react';
import { CounterContext } from '@/contexts/counter';
import { useSession } from '@/contexts/session';
import type { Shop } from '@/domain/schemas/shop';
import { useOpenCounter, useShop } from '@/hooks/useShop';
import { BrandScreen } from '../layout/BrandScreen';
import { Setup } from '../shop/Setup';
import { Missing } from '../ui/States';

function OpenCounter({ shop, children }: PropsWithChildren<{ shop: Shop }>) {
  const { data: counter, error, refetch } = useOpenCounter(shop);
  if (counter) return <CounterContext value={counter}>{children}</CounterContext>;
  return (
    <BrandScreen shop={shop}>
      <Missing error={error} refetch={refetch} />
    </BrandScreen>
  );
}

export function ShopGate({ children }: PropsWithChildren) {
  const { data: shop, error, refetch } = useShop();
  const saving = useSession(({ setup }) => setup === 'saving');
  if (shop === null || saving) return <Setup />;
  if (shop)
    return (
      <OpenCounter key={shop.id} shop={shop}>
        {children}
      </OpenCounter>
    );
  return (
    <BrandScreen>
      <Missing error={error} refetch={refetch} />
    </BrandScreen>
  );
}
