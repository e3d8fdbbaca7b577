import type { ReactNode } from 'react';
import { type HeldCard, useWallet } from '@/contexts/wallet';
import { isRefusal } from '@/domain/refusal';
import { type OwnCard, useOwnCard } from '@/hooks/useOwnCard';
import { BrandScreen } from '../layout/BrandScreen';
import { Missing } from '../ui/States';
import { DeadEnd } from './DeadEnd';

type Props = { children(card: OwnCard): ReactNode };

function Opened({ held, children }: Props & { held: HeldCard }) {
  const { data, error, refetch } = useOwnCard(held);
  if (isRefusal(error, 'not_found'))
    return (
      <DeadEnd
        from={1}
        title={`You have left ${held.shopName}`}
        body="Scan the shop’s join QR to come back. Your stamps will be waiting."
      />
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
  const held = useWallet(({ cards }) => cards[0]);
  if (!held)
    return (
      <DeadEnd
        title="No card on this phone"
        body="Scan the shop’s join QR. Already a member? Ask at the counter to link this phone."
      />
    );
  return (
    <Opened key={held.id} held={held}>
      {children}
    </Opened>
  );
}
