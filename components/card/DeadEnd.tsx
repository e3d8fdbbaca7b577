import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { showCard, useWallet } from '@/contexts/wallet';
import type { HeldCard } from '@/domain/schemas/card';
import { BrandScreen } from '../layout/BrandScreen';
import { Button } from '../ui/Button';
import { EmptyNotice } from '../ui/States';

function open(card: HeldCard) {
  showCard(card);
  router.dismissTo('/card');
}

/** The cards on this phone, to switch to. */
export function OtherCards({ from }: { from: 0 | 1 }) {
  const cards = useWallet((wallet) => wallet.cards);
  const shared = new Set(cards.map(({ memberName }) => memberName)).size > 1;
  return cards
    .slice(from)
    .map((card) => (
      <Button
        key={card.id}
        look="plain"
        icon="card-outline"
        label={shared && card.memberName ? `${card.shopName} (${card.memberName})` : card.shopName}
        onPress={() => open(card)}
      />
    ));
}

/** A member's page with nothing to show. It says what to do, and offers any cards that this phone has. */
export const DeadEnd = ({
  from = 0,
  ...words
}: PropsWithChildren<{ title: string; body: string; from?: 0 | 1 }>) => (
  <BrandScreen>
    <EmptyNotice icon="qr-code-outline" tone="gold" {...words} />
    <OtherCards from={from} />
  </BrandScreen>
);
