import { useLocalSearchParams } from 'expo-router';
import { PetEditor } from '@/components/members/PetEditor';
import { WithMember } from '@/components/members/WithMember';
import { membersApi } from '@/domain/endpoints/members';
import { useLeave } from '@/hooks/useLeave';
import { save } from '@/repositories/server';

export default function EditPet() {
  const { petId } = useLocalSearchParams<{ petId?: string }>();
  const leave = useLeave();
  return (
    <WithMember>
      {({ id, pets }) => (
        <PetEditor
          pet={pets.find((pet) => pet.id === petId)}
          onSave={(body) =>
            petId
              ? save(membersApi.updatePet, { params: { id: petId }, body })
              : save(membersApi.addPet, { params: { id }, body })
          }
          onClose={leave}
        />
      )}
    </WithMember>
  );
}
