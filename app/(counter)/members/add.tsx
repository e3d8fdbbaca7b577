import { router, useLocalSearchParams } from 'expo-router';
import { Screen } from '@/components/layout/Screen';
import { ContactFields, PetFields } from '@/components/members/PersonFields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Split } from '@/components/ui/Flow';
import { useCounter } from '@/contexts/counter';
import { showToast } from '@/contexts/toast';
import { counterEnrolment, draftOf } from '@/domain/pet-draft';
import { useAppForm } from '@/hooks/useAppForm';
import { useLeave } from '@/hooks/useLeave';
import { useMemberWrites } from '@/hooks/useWrites';

export default function AddMember() {
  const { shop } = useCounter();
  const { then, day } = useLocalSearchParams<{ then?: 'purchase' | 'booking'; day?: string }>();
  const leave = useLeave();
  const { add } = useMemberWrites();
  const form = useAppForm({
    name: 'newMember',
    schema: counterEnrolment,
    initial: { name: '', phone: '', email: '', pets: [draftOf()] },
  });

  const submit = form.submit(
    ({ id, values }) => add({ id, ...values }),
    (member) => {
      showToast(`${member.name} is a member.`);
      leave(() =>
        router.replace(
          then === 'booking'
            ? { pathname: '/booking/new', params: { memberId: member.id, day } }
            : `/${then ? 'purchase' : 'members'}/${member.id}`,
        ),
      );
    },
  );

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
          <PetFields dateOrder={shop.formats.dateOrder} form={form} at="pets.0." optional />
        </Card>
      </Split>
    </Screen>
  );
}
