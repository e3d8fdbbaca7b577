import { goBack } from '@/components/layout/Screen';
import { ContactEditor } from '@/components/members/ContactEditor';
import { WithMember } from '@/components/members/WithMember';
import { membersApi } from '@/domain/endpoints/members';
import { save } from '@/repositories/server';

export default function EditMember() {
  return (
    <WithMember>
      {(member) => (
        <ContactEditor
          member={member}
          onSave={(body) => save(membersApi.update, { params: { id: member.id }, body })}
          onClose={goBack}
        />
      )}
    </WithMember>
  );
}
