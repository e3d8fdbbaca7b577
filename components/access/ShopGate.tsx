import { useQuery } from '@tanstack/react-query';
import { type PropsWithChildren, useMemo } from 'react';
import { CounterContext } from '@/contexts/counter';
import { dayOf } from '@/domain/calendar';
import { formatMoney } from '@/domain/money';
import type { Shop } from '@/domain/schemas/shop';
import { useClock } from '@/hooks/useClock';
import { useKeepFresh } from '@/hooks/useKeepFresh';
import { useOpenQueue } from '@/hooks/useOpenQueue';
import { productsQuery, servicesQuery, shopQuery, staffQuery } from '@/repositories/shop';
import { BrandScreen } from '../layout/BrandScreen';
import { Setup } from '../shop/Setup';
import { Missing } from '../ui/States';

function OpenCounter({ shop, children }: PropsWithChildren<{ shop: Shop }>) {
  const today = useClock((now) => dayOf(shop, now));
  const { data: staff, error, refetch } = useQuery(staffQuery);
  const { data: services } = useQuery(servicesQuery);
  const { data: products } = useQuery(productsQuery);
  const queue = useOpenQueue(shop.id);
  useKeepFresh(today);

  const counter = useMemo(
    () =>
      staff &&
      services &&
      products &&
      queue && {
        shop,
        staff,
        services,
        products,
        queue,
        today,
        money: (cents: number) => formatMoney(cents, shop.currency),
      },
    [shop, staff, services, products, queue, today],
  );
  if (counter) return <CounterContext value={counter}>{children}</CounterContext>;
  return (
    <BrandScreen shop={shop}>
      <Missing error={error} refetch={refetch} />
    </BrandScreen>
  );
}

export function ShopGate({ children }: PropsWithChildren) {
  const { data: shop, error, refetch } = useQuery(shopQuery);
  if (shop === null) return <Setup />;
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
