import { ContactEditor } from '@/components/members/ContactEditor';
import { WithMember } from '@/components/members/WithMember';
import { membersApi } from '@/domain/endpoints/members';
import { useLeave } from '@/hooks/useLeave';
import { save } from '@/repositories/server';

export default function EditMember() {
  const leave = useLeave();
  return (
    <WithMember>
      {(member) => (
        <ContactEditor
          member={member}
          onSave={(body) => save(membersApi.update, { params: { id: member.id }, body })}
          onClose={leave}
        />
      )}
    </WithMember>
  );
}
