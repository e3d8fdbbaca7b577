import { router } from 'expo-router';
import { Screen } from '@/components/layout/Screen';
import { MemberFinder } from '@/components/members/MemberFinder';
import { Button } from '@/components/ui/Button';
import { useLook } from '@/contexts/look';
import { useRole } from '@/hooks/useRole';

export default function Members() {
  const { wide } = useLook();
  const { me } = useRole();
  return (
    <Screen
      title="Members"
      fixed
      actions={
        <Button
          look="soft"
          icon="person-add-outline"
          label="Add a member"
          iconOnly={!wide}
          onPress={() => router.push('/members/add')}
        />
      }
    >
      <MemberFinder
        footer={
          me?.role === 'owner' && (
            <Button look="quiet" label="Former members" onPress={() => router.push('/members/former')} />
          )
        }
        onPick={(id) => router.push(`/members/${id}`)}
      />
    </Screen>
  );
}
