import { dayOf } from '@/domain/calendar';
import { type Scope, SCOPES, scopesOf } from '@/domain/schemas/permission';
import type { Pet } from '@/domain/schemas/pet';
import { describePet } from '@/domain/wording';
import { useMinute } from '@/hooks/useClock';
import { type OwnCard, useCardWrites } from '@/hooks/useOwnCard';
import { Button } from '../ui/Button';
import { Avatar } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Tick } from '../ui/Tick';

const WORDS = {
  clinical: { label: 'Allow clinical records', hint: 'Health notes and weight' },
  custody: { label: 'Allow custody records', hint: 'Check-ins and check-outs' },
};

export function PetPrivacy({ card, pet, onEdit }: { card: OwnCard; pet: Pet; onEdit(): void }) {
  const { shop, permissions } = card;
  const { setPermission } = useCardWrites(card);
  const isGranted = (scope: Scope) =>
    permissions.some(
      (each) => each.granted && each.scope === scope && each.petId === pet.id && each.shopId === shop.id,
    );
  // A permission can always be withdrawn, even while the shop has that record turned off.
  const ticks = SCOPES.filter((scope) => scopesOf(shop).includes(scope) || isGranted(scope)).map((scope) => (
    <Tick
      key={scope}
      {...WORDS[scope]}
      value={isGranted(scope)}
      onChange={(granted) => setPermission(pet.id, scope, granted)}
    />
  ));
  const today = dayOf(shop, useMinute());
  return (
    <ListRow
      title={pet.name}
      detail={pet.gone ? 'No longer with you' : describePet(pet, today)}
      lead={<Avatar pet name={pet.name} />}
      below={ticks}
    >
      <Button look="quiet" iconOnly icon="create-outline" label={`Edit ${pet.name}`} onPress={onEdit} />
    </ListRow>
  );
}
