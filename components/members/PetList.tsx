import { router } from 'expo-router';
import { useCounter } from '@/contexts/counter';
import type { Member } from '@/domain/schemas/member';
import { describePet } from '@/domain/wording';
import { PrintTagButton } from '../tags/PrintTagButton';
import { Button } from '../ui/Button';
import { Column } from '../ui/Flow';
import { Avatar } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

export function PetList({ member }: { member: Member }) {
  const { today } = useCounter();
  const edit = (petId?: string) => router.push({ pathname: `/members/${member.id}/pet`, params: { petId } });
  return (
    <Column gap={12}>
      {member.pets.map((pet) => (
        <ListRow
          key={pet.id}
          title={pet.name}
          detail={pet.gone ? 'No longer with them' : describePet(pet, today)}
          lead={<Avatar pet name={pet.name} />}
        >
          {member.editable && (
            <Button
              look="quiet"
              iconOnly
              icon="create-outline"
              label={`Edit ${pet.name}`}
              onPress={() => edit(pet.id)}
            />
          )}
          {!pet.gone && <PrintTagButton pet={pet} />}
        </ListRow>
      ))}
      {member.editable && <Button look="plain" icon="add" label="Add a pet" onPress={() => edit()} />}
    </Column>
  );
}
