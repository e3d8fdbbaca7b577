import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { DeadEnd } from '@/components/card/DeadEnd';
import { ContinueAs } from '@/components/join/ContinueAs';
import { JoinForm } from '@/components/join/JoinForm';
import { WaitingForCounter } from '@/components/join/WaitingForCounter';
import { BrandScreen } from '@/components/layout/BrandScreen';
import { Missing } from '@/components/ui/States';
import { showCard, useWallet } from '@/contexts/wallet';
import { isRefusal, Refusal } from '@/domain/refusal';
import type { HeldCard } from '@/domain/schemas/card';
import type { ShopFront } from '@/domain/schemas/shop';
import { useCards, useInvitation, useOwnCard } from '@/hooks/useOwnCard';

type Props = { shop: ShopFront; joinToken: string; held: HeldCard };

/** The phone has a card from this shop, and goes to it unless that was left or has moved. */
function Returning(props: Props) {
  const { held, joinToken } = props;
  const { offerId } = useLocalSearchParams<{ offerId?: string }>();
  const { isSuccess, error, refetch } = useOwnCard(held);
  useEffect(() => {
    if (!isSuccess) return;
    showCard(held);
    router.replace(
      offerId
        ? { pathname: '/card/book', params: { offerId } }
        : { pathname: '/card', params: { join: joinToken } },
    );
  }, [isSuccess, held, joinToken, offerId]);
  // Each poll clears the error for a moment, which would take the form away.
  const [refusal, setRefusal] = useState<string>();
  if (!refusal && error instanceof Refusal && error.status < 500) setRefusal(error.code);
  if (refusal) return refusal === 'not_found' ? <ContinueAs {...props} /> : <JoinForm {...props} />;
  return (
    <BrandScreen shop={props.shop}>
      <Missing error={error} refetch={refetch} />
    </BrandScreen>
  );
}

function Invited({ shop, joinToken }: Omit<Props, 'held'>) {
  const { as } = useLocalSearchParams<{ as?: 'new' }>();
  const waiting = useWallet((wallet) => wallet.waiting);
  // As they were on arrival: a join that lands must not take its own form away.
  const [cards] = useState(useWallet.getState().cards.filter(({ memberName }) => memberName));
  const here = cards.find(({ shopId }) => shopId === shop.id);

  if (waiting?.joinToken === joinToken) return <WaitingForCounter shop={shop} request={waiting} />;
  if (as === 'new' || !cards[0]) return <JoinForm shop={shop} joinToken={joinToken} />;
  return here ? (
    <Returning shop={shop} joinToken={joinToken} held={here} />
  ) : (
    <ContinueAs shop={shop} joinToken={joinToken} held={cards[0]} />
  );
}

export default function Join() {
  const { joinToken } = useLocalSearchParams<{ joinToken: string }>();
  const { data: shop, error, refetch } = useInvitation(joinToken);
  const cards = useCards();
  if (isRefusal(error, 'old_join_code'))
    return <DeadEnd title="This code is out of date" body="Ask at the counter for the new code." />;
  return shop && cards ? (
    <Invited shop={shop} joinToken={joinToken} />
  ) : (
    <BrandScreen>
      <Missing error={error} refetch={refetch} />
    </BrandScreen>
  );
}
