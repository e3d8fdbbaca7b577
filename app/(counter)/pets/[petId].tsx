import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { RoleGate } from '@/components/access/RoleGate';
import { WithPet } from '@/components/members/WithMember';
import { Clinical } from '@/components/records/Clinical';
import { Custody } from '@/components/records/Custody';
import { isOpen, LockedRecord } from '@/components/records/PetProfile';
import { Chips } from '@/components/ui/Chips';
import { useCounter } from '@/contexts/counter';
import { type Scope, scopesOf } from '@/domain/schemas/permission';
import { usePermissions } from '@/hooks/useRecord';
import { useRole } from '@/hooks/useRole';

const TABS = {
  clinical: { label: 'Clinical', icon: 'medkit-outline' },
  custody: { label: 'Custody', icon: 'home-outline' },
} as const;

export default function PetScreen() {
  const { shop } = useCounter();
  const permissions = usePermissions(useLocalSearchParams<{ petId: string }>().petId);
  const { holder } = useRole();
  const [scope, setScope] = useState<Scope>(() =>
    !shop.custodyEnabled || (shop.clinicalEnabled && holder('clinician')) ? 'clinical' : 'custody',
  );

  const tabs = (
    <Chips
      fill
      options={scopesOf(shop).map((value) => ({ value, ...TABS[value] }))}
      value={scope}
      onChange={setScope}
    />
  );
  return (
    <WithPet>
      {(pet, member) =>
        scope === 'custody' ? (
          isOpen({ permissions }, scope) ? (
            <Custody pet={pet} member={member} tabs={tabs} permissions={permissions} />
          ) : (
            <LockedRecord scope={scope} pet={pet} member={member} tabs={tabs} permissions={permissions} />
          )
        ) : (
          <RoleGate role="clinician" onBack={shop.custodyEnabled ? () => setScope('custody') : undefined}>
            <Clinical pet={pet} member={member} tabs={tabs} permissions={permissions} />
          </RoleGate>
        )
      }
    </WithPet>
  );
}
