import { useState } from 'react';
import { confirm } from '@/contexts/question';
import { dayOf } from '@/domain/calendar';
import { type Scope, SCOPES, scopesOf } from '@/domain/schemas/permission';
import type { Pet } from '@/domain/schemas/pet';
import { describePet, dotted, midStayWarning, nameMoment, SCOPE_WORDS } from '@/domain/wording';
import { useMinute } from '@/hooks/useClock';
import { type OwnCard, useCardWrites } from '@/hooks/useOwnCard';
import { Button } from '../ui/Button';
import { Card, Section } from '../ui/Card';
import { Column } from '../ui/Flow';
import { PetAvatar } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { Tick } from '../ui/Tick';

const MOST_LOGGED = 10;

export function PetPrivacy({ card, pet, onEdit }: { card: OwnCard; pet: Pet; onEdit(): void }) {
  const { shop, permissions } = card;
  const { setPermission } = useCardWrites(card);
  const isGranted = (scope: Scope) =>
    permissions.some(
      (each) => each.granted && each.scope === scope && each.petId === pet.id && each.shopId === shop.id,
    );
  async function change(scope: Scope, granted: boolean) {
    const midStay = scope === 'custody' && !granted && card.petsInCare.includes(pet.id);
    if (
      !midStay ||
      (await confirm('Withdraw in the middle of a stay?', midStayWarning(pet.name, shop.name), 'Withdraw'))
    )
      await setPermission(pet.id, scope, granted);
  }
  // A permission can always be withdrawn, even while the shop has that record turned off.
  const ticks = SCOPES.filter((scope) => scopesOf(shop).includes(scope) || isGranted(scope)).map((scope) => (
    <Tick
      key={scope}
      {...SCOPE_WORDS[scope]}
      value={isGranted(scope)}
      onChange={(granted) => change(scope, granted)}
    />
  ));
  const today = dayOf(shop, useMinute());
  return (
    <ListRow
      title={pet.name}
      detail={pet.gone ? 'No longer with you' : describePet(pet, today)}
      lead={<PetAvatar pet={pet} />}
      below={ticks}
    >
      <Button look="quiet" iconOnly icon="create-outline" label={`Edit ${pet.name}`} onPress={onEdit} />
    </ListRow>
  );
}

export function PermissionLog({ card: { shop, pets, permissionLog } }: { card: OwnCard }) {
  const today = dayOf(shop, useMinute());
  const [shown, setShown] = useState(MOST_LOGGED);
  if (permissionLog.length === 0) return null;
  return (
    <Section title="Permission history">
      <Card style={{ gap: 12 }}>
        {permissionLog.slice(0, shown).map(({ id, petId, scope, granted, changedAt, method, signedBy }) => (
          <Column key={id} gap={0}>
            <Text kind="label">{`${pets.find((each) => each.id === petId)?.name}’s ${scope} records ${granted ? 'allowed' : 'withdrawn'}`}</Text>
            <Text quiet>
              {dotted(
                nameMoment(shop, changedAt, today),
                {
                  phone: 'on a phone',
                  counter: `at the counter, by ${signedBy}`,
                  removal: 'the shop ended the membership',
                }[method],
              )}
            </Text>
          </Column>
        ))}
        {permissionLog.length > shown && (
          <Button look="quiet" label="Show earlier" onPress={() => setShown(Infinity)} />
        )}
      </Card>
    </Section>
  );
}
