import { router } from 'expo-router';
import { Screen } from '@/components/layout/Screen';
import { ChoiceTicks } from '@/components/members/ChoiceTicks';
import { MemberActions } from '@/components/members/MemberActions';
import { MemberDetails } from '@/components/members/MemberDetails';
import { PetList } from '@/components/members/PetList';
import { WithMember } from '@/components/members/WithMember';
import { StampPanel } from '@/components/stamps/StampPanel';
import { Notice } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Column, Split } from '@/components/ui/Flow';
import { useLook } from '@/contexts/look';
import type { Member } from '@/domain/schemas/member';
import { startSale } from '@/hooks/useBill';
import { useDuplicates } from '@/hooks/useMembers';
import { useRole } from '@/hooks/useRole';
import { useMemberWrites } from '@/hooks/useWrites';

function MemberPage({ member }: { member: Member }) {
  const { wide } = useLook();
  const { me } = useRole();
  const writes = useMemberWrites();
  const [duplicate] = useDuplicates(member.id);
  const actions = <MemberActions member={member} />;
  return (
    <Screen
      title={member.name}
      actions={
        <>
          <Button
            look="soft"
            icon="calendar-outline"
            label="Book"
            onPress={() => router.push(`/booking/new?memberId=${member.id}`)}
          />
          <Button
            icon="bag-handle-outline"
            label="Purchase"
            onPress={() => startSale(member.id, { finish: 'back' })}
          />
        </>
      }
    >
      <Split shares={[8, 7]}>
        <Column gap={12}>
          <MemberDetails member={member} />
          {!wide && actions}
          <PetList member={member} />
          <Section title="Happy to get">
            <ChoiceTicks value={member} onChange={(changes) => writes.update(member.id, changes)} />
          </Section>
          {duplicate && me?.role === 'owner' && (
            <Notice tone="blue" icon="git-merge-outline" text={`${duplicate.name} has the same number.`}>
              <Button
                look="plain"
                label="Compare"
                onPress={() => router.push(`/members/${member.id}/merge?other=${duplicate.id}`)}
              />
            </Notice>
          )}
        </Column>
        <Column gap={12}>
          <StampPanel card={member.stampCard} />
          {wide && actions}
        </Column>
      </Split>
    </Screen>
  );
}

export default function MemberScreen() {
  return <WithMember>{(member) => <MemberPage member={member} />}</WithMember>;
}
