import { router } from 'expo-router';
import { useCounter } from '@/contexts/counter';
import { scopesOf } from '@/domain/schemas/permission';
import type { Pet } from '@/domain/schemas/pet';
import { Button } from '../ui/Button';

/** Leads to a pet's clinical and custody records, in a shop that keeps any. */
export function RecordButton({ pet, memberId }: { pet: Pick<Pet, 'id' | 'name'>; memberId: string }) {
  return (
    scopesOf(useCounter().shop).length > 0 && (
      <Button
        look="quiet"
        iconOnly
        icon="medkit-outline"
        label={`Record for ${pet.name}`}
        onPress={() => router.push({ pathname: '/pets/[petId]', params: { petId: pet.id, memberId } })}
      />
    )
  );
}
