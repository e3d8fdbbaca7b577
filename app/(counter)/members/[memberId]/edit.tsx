import { ContactEditor } from '@/components/members/ContactEditor';
import { WithMember } from '@/components/members/WithMember';
import { useLeave } from '@/hooks/useLeave';
import { useMemberWrites } from '@/hooks/useWrites';

export default function EditMember() {
  const { update } = useMemberWrites();
  const leave = useLeave();
  return (
    <WithMember>
      {(member) => (
        <ContactEditor member={member} onSave={(body) => update(member.id, body)} onClose={leave} />
      )}
    </WithMember>
  );
}
