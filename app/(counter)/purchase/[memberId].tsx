import { router } from 'expo-router';
import { useState } from 'react';
import { OfferBadge } from '@/components/diary/OutcomeBadge';
import { Screen } from '@/components/layout/Screen';
import { WithMember } from '@/components/members/WithMember';
import { useBasket } from '@/components/purchase/basket';
import { SaleGrid } from '@/components/purchase/SaleGrid';
import { type Options, SaleOptions } from '@/components/purchase/SaleOptions';
import { StampBadge } from '@/components/stamps/StampBadge';
import { Badge } from '@/components/ui/Badge';
import { useCounter } from '@/contexts/counter';
import { type SaleChoice, unspentCodes } from '@/domain/pricing';
import { takings } from '@/domain/sales';
import type { Member } from '@/domain/schemas/member';
import { firstName } from '@/domain/wording';
import { useSell } from '@/hooks/useSell';
import { now } from '@/services/connection';

export default function WhatIsBought() {
  const { shop, money } = useCounter();
  const { params, earlier } = useBasket();
  const [options, setOptions] = useState<Options>({});
  const sell = useSell();

  async function save(member: Member, choice: SaleChoice) {
    const receipt = await sell(member, choice, params.scanned);
    if (receipt) router.replace({ pathname: '/purchase/saved', params: { ...params, ...receipt } });
  }

  function terms(member: Member) {
    const offerPct = unspentCodes({ shop, member, at: now() })[0]?.offerPct ?? 0;
    if (earlier.length > 0)
      return <Badge tone="green" icon="bag-handle" label={`So far ${money(takings(earlier))}`} />;
    if (offerPct > shop.memberDiscountPct) return <OfferBadge pct={offerPct} />;
    return (
      shop.memberDiscountPct > 0 && (
        <Badge tone="blue" icon="pricetag" label={`Member, ${shop.memberDiscountPct}% off`} />
      )
    );
  }

  return (
    <WithMember>
      {(member) => (
        <Screen
          title={`What is ${firstName(member.name)} buying?`}
          fixed
          actions={
            <>
              {terms(member)}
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
            onSell={(choice) => save(member, choice)}
          />
        </Screen>
      )}
    </WithMember>
  );
}
