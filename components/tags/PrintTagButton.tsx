import { router } from 'expo-router';
import type { Pet } from '@/domain/schemas/pet';
import { Button } from '../ui/Button';

export const PrintTagButton = ({ pet, iconOnly }: { pet: Pet; iconOnly?: boolean }) => (
  <Button
    look="soft"
    {...(iconOnly && { iconOnly, icon: 'print-outline' })}
    label="Print tag"
    aria-label={`Print tag for ${pet.name}`}
    onPress={() => router.push({ pathname: '/tag', params: { memberId: pet.memberId, petId: pet.id } })}
  />
);
