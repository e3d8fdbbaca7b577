import { useLocalSearchParams } from 'expo-router';
import { PetEditor } from '@/components/members/PetEditor';
import { WithMember } from '@/components/members/WithMember';
import { useLeave } from '@/hooks/useLeave';
import { useMemberWrites } from '@/hooks/useWrites';

export default function EditPet() {
  const { petId } = useLocalSearchParams<{ petId?: string }>();
  const { addPet, updatePet } = useMemberWrites();
  const leave = useLeave();
  return (
    <WithMember>
      {({ id, pets }) => (
        <PetEditor
          pet={pets.find((pet) => pet.id === petId)}
          memberId={id}
          onAdd={(body) => addPet(id, body)}
          onChange={updatePet}
          onClose={leave}
        />
      )}
    </WithMember>
  );
}
