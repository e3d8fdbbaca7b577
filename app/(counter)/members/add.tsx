import { router, useLocalSearchParams } from 'expo-router';
import { Screen } from '@/components/layout/Screen';
import { ContactFields, PetFields } from '@/components/members/PersonFields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Split } from '@/components/ui/Flow';
import { showToast } from '@/contexts/toast';
import { membersApi } from '@/domain/endpoints/members';
import { contactWithPets, draftOf } from '@/domain/pet-draft';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useLeave } from '@/hooks/useLeave';
import { cacheMember } from '@/repositories/roster';
import { write } from '@/repositories/server';

export default function AddMember() {
  const { then, day } = useLocalSearchParams<{ then?: 'purchase' | 'booking'; day?: string }>();
  const leave = useLeave();
  const form = useCheckedForm(contactWithPets, { name: '', phone: '', email: '', pets: [draftOf()] });

  const submit = form.submit(async (body) => {
    const member = await write(membersApi.create, { body });
    cacheMember(member);
    showToast(`${member.name} is a member.`);
    leave(() =>
      router.replace(
        then === 'booking'
          ? { pathname: '/booking/new', params: { memberId: member.id, day } }
          : `/${then ? 'purchase' : 'members'}/${member.id}`,
      ),
    );
  });

  return (
    <Screen
      title="Add a member"
      {...form.screen}
      footer={<Button label="Add member" grow={1} commits onPress={submit} />}
    >
      <Split shares={[2, 3]}>
        <Card grow>
          <ContactFields form={form} />
        </Card>
        <Card grow>
          <PetFields form={form} at="pets.0." />
        </Card>
      </Split>
    </Screen>
  );
}
