import { router } from 'expo-router';
import { useState } from 'react';
import { Refusal } from '@/domain/refusal';
import type { HeldCard } from '@/domain/schemas/card';
import type { Scope } from '@/domain/schemas/permission';
import type { ShopFront } from '@/domain/schemas/shop';
import { firstName } from '@/domain/wording';
import { useJoinWrites } from '@/hooks/useOwnCard';
import { BrandScreen } from '../layout/BrandScreen';
import { Button } from '../ui/Button';
import { JoinPitch } from './JoinForm';
import { PermissionTicks } from './PermissionTicks';

/** Joins with the details that another card on this phone already has. */
export function ContinueAs({
  shop,
  joinToken,
  held,
}: {
  shop: ShopFront;
  joinToken: string;
  held: HeldCard;
}) {
  const { joinShop } = useJoinWrites();
  const [permissions, setPermissions] = useState<Scope[]>([]);
  const startAfresh = () => router.setParams({ as: 'new' });
  const join = () =>
    joinShop(held.token, { joinToken, permissions }).then(
      (open) => open && router.replace('/card'),
      (error) => (error instanceof Refusal && error.status === 401 ? startAfresh() : Promise.reject(error)),
    );
  return (
    <BrandScreen
      shop={shop}
      footer={<Button label={`Continue as ${firstName(held.memberName)}`} grow={1} onPress={join} />}
    >
      <JoinPitch shop={shop} />
      <PermissionTicks shop={shop} value={permissions} onChange={setPermissions} />
      <Button look="quiet" label="I’m someone else" onPress={startAfresh} />
    </BrandScreen>
  );
}
