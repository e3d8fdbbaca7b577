import { router } from 'expo-router';
import { useCounter } from '@/contexts/counter';
import type { Member } from '@/domain/schemas/member';
import { describePet } from '@/domain/wording';
import { editPetNotes } from '../diary/PetCard';
import { RecordButton } from '../records/RecordButton';
import { PrintTagButton } from '../tags/PrintTagButton';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Column, Grid, Row } from '../ui/Flow';
import { PetAvatar } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

export function PetList({ member }: { member: Member }) {
  const { today } = useCounter();
  const edit = (petId?: string) =>
    router.push({ pathname: `/members/${member.id}/pet`, params: { id: petId } });
  return (
    <Column gap={12}>
      {member.pets.map((pet) => (
        <ListRow
          key={pet.id}
          title={pet.name}
          detail={pet.gone ? 'No longer with them' : describePet(pet, today)}
          lead={<PetAvatar pet={pet} />}
          below={
            !pet.gone && (
              <>
                {pet.warning !== '' && (
                  <Row>
                    <Badge tone="red" icon="warning" label={pet.warning} />
                  </Row>
                )}
                <Grid columns={2} gap={8}>
                  <Button
                    look="plain"
                    label="Notes"
                    aria-label={`Notes on ${pet.name}`}
                    onPress={() => editPetNotes(pet)}
                  />
                  <PrintTagButton pet={pet} />
                </Grid>
              </>
            )
          }
        >
          <Row gap={8}>
            <Button
              look="quiet"
              iconOnly
              icon="create-outline"
              label={`Edit ${pet.name}`}
              onPress={() => edit(pet.id)}
            />
            <RecordButton pet={pet} memberId={member.id} />
          </Row>
        </ListRow>
      ))}
      <Button look="plain" icon="add" label="Add a pet" onPress={() => edit()} />
    </Column>
  );
}
