import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { showCard } from '@/contexts/wallet';
import { isRefusal } from '@/domain/refusal';
import type { HeldCard } from '@/domain/schemas/card';
import { type OwnCard, useCards, useJoinWrites, useOwnCard } from '@/hooks/useOwnCard';
import { SERVER_URL } from '@/services/connection';
import { nameOnHomeScreen } from '@/services/host';
import { BrandScreen } from '../layout/BrandScreen';
import { Button } from '../ui/Button';
import { Missing } from '../ui/States';
import { DeadEnd } from './DeadEnd';

type Props = { children(card: OwnCard): ReactNode };

function Opened({ held, children }: Props & { held: HeldCard }) {
  const { data, error, refetch, isSuccess } = useOwnCard(held);
  const { forgetCard } = useJoinWrites();
  const { shopId, shopName } = held;
  useEffect(
    () => nameOnHomeScreen(shopName, `${SERVER_URL}/api/shops/${shopId}/manifest`),
    [shopId, shopName],
  );

  // Each poll clears the error for a moment.
  const [lastError, setLastError] = useState(error);
  if (error && error !== lastError) setLastError(error);
  const moved = isRefusal(lastError, 'card_moved');
  if (!isSuccess && (moved || isRefusal(lastError, 'not_found')))
    return (
      <DeadEnd
        from={1}
        title={moved ? `Your ${shopName} card has moved to another phone` : `You have left ${shopName}`}
        body={
          moved
            ? 'If that wasn’t you, tell the shop. To bring it back, scan the join QR at the counter.'
            : 'Scan the shop’s join QR to come back. Your stamps will be waiting.'
        }
      >
        <Button look="quiet" label="Remove this card" onPress={() => forgetCard(held)} />
      </DeadEnd>
    );
  return data ? (
    children(data)
  ) : (
    <BrandScreen>
      <Missing error={error} refetch={refetch} />
    </BrandScreen>
  );
}

export function WithCard({ children }: Props) {
  const cards = useCards();
  // A card on the home screen opens at its own shop.
  const { shop } = useLocalSearchParams<{ shop?: string }>();
  const wanted = cards?.find(({ shopId }) => shopId === shop);
  useEffect(() => {
    if (!wanted) return;
    showCard(wanted);
    router.setParams({ shop: undefined });
  }, [wanted]);

  const held = wanted ?? cards?.[0];
  if (held)
    return (
      <Opened key={held.id + held.token} held={held}>
        {children}
      </Opened>
    );
  return cards ? (
    <DeadEnd
      title="No card on this phone"
      body="Scan the shop’s join QR. If you are already a member, that brings your card back."
    />
  ) : null;
}
