import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import type { Counter } from '@/contexts/counter';
import { dayOf } from '@/domain/calendar';
import { formatMoney } from '@/domain/formats';
import type { Shop } from '@/domain/schemas/shop';
import { productsQuery, servicesQuery } from '@/repositories/catalogue';
import { newcomersQuery, regionsQuery, shopQuery } from '@/repositories/shop';
import { staffQuery } from '@/repositories/staff';
import { keepInSync } from '@/repositories/sync';
import { useClock } from './useClock';
import { useForgetErased } from './useForgetErased';
import { useOpenQueue } from './useOpenQueue';

/** Null until the shop is set up. */
export const useShop = () => useQuery(shopQuery);
export const useRegions = () => useQuery(regionsQuery);
export type Regions = NonNullable<ReturnType<typeof useRegions>['data']>;

/** Loads what every counter screen counts on, and keeps it up to date whichever screen is open. */
export function useOpenCounter(shop: Shop) {
  const today = useClock((at) => dayOf(shop, at));
  const sources = [useQuery(staffQuery), useQuery(servicesQuery), useQuery(productsQuery)] as const;
  const [{ data: staff }, { data: services }, { data: products }] = sources;
  const queue = useOpenQueue(shop.id);
  useForgetErased(queue);

  useEffect(() => keepInSync(today), [today]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  const data = useMemo<Counter | undefined>(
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
        money: (cents) => formatMoney(cents, shop),
      },
    [shop, staff, services, products, queue, today],
  );
  const missing = sources.find((source) => !source.data);
  return { data, error: missing?.error ?? null, refetch: () => missing?.refetch() };
}

export const useNewcomers = () => useQuery(newcomersQuery);
