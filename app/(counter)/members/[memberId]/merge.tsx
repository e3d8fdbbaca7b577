import { router, useLocalSearchParams } from 'expo-router';
import { RoleGate } from '@/components/access/RoleGate';
import { Screen } from '@/components/layout/Screen';
import { MemberFinder } from '@/components/members/MemberFinder';
import { MergePreview } from '@/components/members/MergePreview';
import { WithMember } from '@/components/members/WithMember';
import { Badge } from '@/components/ui/Badge';
import { Avatar } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { idsOf } from '@/domain/lists';
import type { Member } from '@/domain/schemas/member';
import { firstName, petNames } from '@/domain/wording';
import { useDuplicates } from '@/hooks/useMembers';

function Merging({ member }: { member: Member }) {
  const { other: otherId } = useLocalSearchParams<{ other?: string }>();
  const duplicates = useDuplicates(member.id);
  const suggested = duplicates.find(({ id }) => id === otherId);
  const pick = (other: string) => router.setParams({ other });
  const likely = duplicates.slice(0, 2);

  if (suggested) return <MergePreview kept={member} merged={suggested} />;
  if (otherId && otherId !== member.id)
    return <WithMember id={otherId}>{(other) => <MergePreview kept={member} merged={other} />}</WithMember>;
  return (
    <Screen title={`Which card is also ${firstName(member.name)}’s?`} fixed>
      {likely.map(({ id, name, pets }) => (
        <ListRow
          key={id}
          title={name}
          detail={petNames(pets)}
          lead={<Avatar name={name} />}
          chevron
          onPress={() => pick(id)}
        >
          <Badge tone="blue" label="Same number" />
        </ListRow>
      ))}
      <MemberFinder onPick={pick} without={idsOf([member, ...likely])} />
    </Screen>
  );
}

export default function MergeMembers() {
  return (
    <RoleGate role="owner">
      <WithMember>{(member) => <Merging member={member} />}</WithMember>
    </RoleGate>
  );
}
