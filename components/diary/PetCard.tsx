import { router } from 'expo-router';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { dayOf } from '@/domain/calendar';
import { formatDay } from '@/domain/formats';
import type { DiaryEntry } from '@/domain/schemas/booking';
import type { Pet, ShopPet } from '@/domain/schemas/pet';
import { describePet } from '@/domain/wording';
import { useLastVisit } from '@/hooks/useDiary';
import { Notice } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Fill, Row } from '../ui/Flow';
import { PetAvatar } from '../ui/Icon';
import { Text } from '../ui/Text';

export const editPetNotes = ({ id, memberId }: Pet) => router.push(`/members/${memberId}/notes?petId=${id}`);

/** What whoever handles the animal should know. There is no `pet` for a former member. */
export function PetCard({ entry, pet }: { entry: DiaryEntry; pet?: ShopPet }) {
  const { shop, today } = useCounter();
  const { narrow } = useLook();
  const last = useLastVisit(entry.petId, dayOf(shop, entry.startAt));
  const { name, warning } = pet ?? entry.pet;
  return (
    <Card grow>
      <Row gap={24}>
        {!narrow && <PetAvatar pet={entry.pet} size={128} />}
        <Fill>
          <Text kind={name.length > 9 ? 'title' : 'figure'}>{name}</Text>
          <Text quiet>{describePet(entry.pet, today)}</Text>
        </Fill>
      </Row>
      <Notice icon="warning" text={warning} />
      <Text style={{ flexGrow: 1 }}>{pet?.note}</Text>
      <Row spread wrap={narrow}>
        <Text quiet>
          {last
            ? `Last in on ${formatDay(shop, dayOf(shop, last.at), 'd MMM')}: ${last.serviceName}`
            : last === null && 'No earlier visit'}
        </Text>
        {pet && <Button look="quiet" icon="create-outline" label="Notes" onPress={() => editPetNotes(pet)} />}
      </Row>
    </Card>
  );
}
