import { PetEditor } from '@/components/members/PetEditor';
import { WithMember } from '@/components/members/WithMember';
import { useCounter } from '@/contexts/counter';
import type { Member } from '@/domain/schemas/member';
import { useEdited } from '@/hooks/useEdited';
import { useLeave } from '@/hooks/useLeave';
import { useMemberWrites } from '@/hooks/useWrites';

function Editing({ member: { id, pets } }: { member: Member }) {
  const { addPet, updatePet, removePet } = useMemberWrites();
  const leave = useLeave();
  return (
    <PetEditor
      shop={useCounter().shop}
      memberId={id}
      pets={pets}
      pet={useEdited(pets)}
      onAdd={(body) => addPet(id, body)}
      onChange={updatePet}
      onRemove={removePet}
      onClose={leave}
    />
  );
}

export default function EditPet() {
  return <WithMember>{(member) => <Editing member={member} />}</WithMember>;
}
