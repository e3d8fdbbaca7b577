import { router } from 'expo-router';
import type { Pet } from '@/domain/schemas/pet';
import { Button } from '../ui/Button';

export const PrintTagButton = ({ pet }: { pet: Pet }) => (
  <Button
    look="soft"
    label="Print tag"
    aria-label={`Print tag for ${pet.name}`}
    onPress={() => router.push({ pathname: '/tag', params: { memberId: pet.memberId, petId: pet.id } })}
  />
);
