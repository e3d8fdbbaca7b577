import { router, useLocalSearchParams } from 'expo-router';
import { memo, useDeferredValue, useState } from 'react';
import { Screen } from '@/components/layout/Screen';
import { WithMember } from '@/components/members/WithMember';
import type { Basket } from '@/components/purchase/basket';
import { SaleGrid } from '@/components/purchase/SaleGrid';
import { type Options, SaleOptions } from '@/components/purchase/SaleOptions';
import { TermsBadge } from '@/components/purchase/TermsBadge';
import { StampBadge } from '@/components/stamps/StampBadge';
import type { SaleChoice } from '@/domain/pricing';
import type { Member } from '@/domain/schemas/member';
import { firstName } from '@/domain/wording';
import { goBack } from '@/hooks/useLeave';
import { useSell } from '@/hooks/useSell';

const Selling = memo(function Selling({ member }: { member: Member }) {
  const params = useLocalSearchParams<Basket>();
  const [options, setOptions] = useState<Options>({});
  const sell = useSell();

  async function save(choice: SaleChoice) {
    const receipt = await sell(member, choice, params.scanned);
    if (receipt) router.replace({ pathname: '/purchase/saved', params: { ...params, ...receipt } });
  }

  // Halfway through a customer's sales, Back leads to their running total.
  function back() {
    const earlier = params.earlier?.split(',') ?? [];
    const ids = earlier.pop();
    if (ids)
      router.replace({ pathname: '/purchase/saved', params: { ...params, ids, earlier: earlier.join() } });
    else goBack();
  }

  return (
    <Screen
      onBack={back}
      title={`What is ${firstName(member.name)} buying?`}
      fixed
      actions={
        <>
          <TermsBadge member={member} />
          <StampBadge card={member.stampCard} />
        </>
      }
    >
      <SaleGrid
        member={member}
        options={options}
        header={
          <SaleOptions
            member={member}
            scannedPetId={params.scanned}
            options={options}
            onChange={setOptions}
          />
        }
        onSell={save}
      />
    </Screen>
  );
});

// A sale changes the member just as this screen leaves. Repricing every tile then must not hold up the confirmation.
const Unhurried = ({ member }: { member: Member }) => <Selling member={useDeferredValue(member)} />;

export default function WhatIsBought() {
  return <WithMember>{(member) => <Unhurried member={member} />}</WithMember>;
}
