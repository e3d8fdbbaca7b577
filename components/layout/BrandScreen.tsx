import type { PropsWithChildren } from 'react';
import { useLook } from '@/contexts/look';
import { Logo } from '../ui/Logo';
import { Screen, type ScreenProps } from './Screen';

/** A screen with nothing behind it, headed by the shop's name and logo, or by Wagtill's. */
export const BrandScreen = ({
  shop,
  ...rest
}: PropsWithChildren<Omit<ScreenProps, 'title'> & { shop?: { name: string; logoUrl: string | null } }>) => (
  <Screen
    title={shop?.name ?? 'Wagtill'}
    lead={<Logo url={shop?.logoUrl} size={useLook().control} />}
    {...rest}
  />
);
