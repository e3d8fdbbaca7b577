import { router, useLocalSearchParams } from 'expo-router';
import { memo, useDeferredValue, useEffect, useState } from 'react';
import { Screen } from '@/components/layout/Screen';
import { WithMember } from '@/components/members/WithMember';
import { SaleGrid } from '@/components/purchase/SaleGrid';
import { type Options, SaleOptions } from '@/components/purchase/SaleOptions';
import { TermsBadge } from '@/components/purchase/TermsBadge';
import { useSaleScanner } from '@/components/purchase/useSaleScanner';
import { StampBadge } from '@/components/stamps/StampBadge';
import { Notice } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { openBill, selectPet, useBillStore } from '@/contexts/bill';
import { useCounter } from '@/contexts/counter';
import { petsAtHome, standing } from '@/domain/sales';
import type { Member } from '@/domain/schemas/member';
import { unpaidVisits } from '@/domain/till';
import { dotted, firstName } from '@/domain/wording';
import { goBack } from '@/hooks/useLeave';
import { useSell } from '@/hooks/useSell';
import { now } from '@/services/connection';

const Selling = memo(function Selling({ member }: { member: Member }) {
  const { shop } = useCounter();
  const { finish } = useLocalSearchParams<{ finish?: 'back' }>();
  const [extras, setExtras] = useState<Options>({});
  const selected = useBillStore((bill) => member.pets.find(({ id }) => id === bill.petId));
  const options = { ...extras, petId: selected?.gone ? undefined : selected?.id };
  const { sellOnTap } = useSell();
  useEffect(() => openBill(member.id), [member.id]);

  // A visit that arrives now waits behind a button, since a new row would push the tiles down.
  const unpaid = unpaidVisits({ shop, member, at: now() }).map(({ id }) => id);
  const [listed, setListed] = useState(unpaid);
  const arrived = unpaid.some((id) => !listed.includes(id));

  const showBill = () => router.replace({ pathname: '/purchase/saved', params: { finish } });
  const scanner = useSaleScanner(member, options, showBill);

  return (
    <Screen
      onBack={() => (standing(useBillStore.getState().sales).length > 0 ? showBill() : goBack())}
      title={`What is ${firstName(member.name)} buying?`}
      fixed
      actions={
        <>
          {arrived ? (
            <Button look="waiting" label="Show new visit" onPress={() => setListed(unpaid)} />
          ) : (
            <TermsBadge member={member} />
          )}
          <StampBadge card={member.stampCard} />
        </>
      }
    >
      <Notice
        tone="gold"
        text={selected?.gone && `${selected.name} is no longer with ${firstName(member.name)}.`}
      />
      <Notice
        icon="warning"
        text={dotted(...petsAtHome(member).map(({ name, warning }) => warning && `${name}: ${warning}`))}
      />
      {scanner.view}
      <SaleGrid
        member={member}
        options={options}
        visits={listed.flatMap((id) => member.visits.filter((visit) => visit.id === id))}
        header={(search) => (
          <SaleOptions
            search={search}
            member={member}
            options={options}
            onChange={({ petId, ...rest }) => {
              selectPet(petId);
              setExtras(rest);
            }}
          >
            <Button
              look="plain"
              iconOnly
              icon="barcode-outline"
              label="Scan a barcode"
              onPress={scanner.openCamera}
            />
          </SaleOptions>
        )}
        onSell={async (choice) => (await sellOnTap(member, choice)) && showBill()}
      />
    </Screen>
  );
});

// A sale changes the member just as this screen leaves. Repricing every tile then must not hold up the confirmation.
const Deferred = ({ member }: { member: Member }) => <Selling member={useDeferredValue(member)} />;

export default function WhatIsBought() {
  return <WithMember>{(member) => <Deferred key={member.id} member={member} />}</WithMember>;
}
