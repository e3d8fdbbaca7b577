import { useState } from 'react';
import { confirm } from '@/contexts/question';
import { showToast } from '@/contexts/toast';
import { likelyPairs, mergedCard } from '@/domain/merge';
import type { Member } from '@/domain/schemas/member';
import { dotted, firstName, petNames } from '@/domain/wording';
import { useLeave } from '@/hooks/useLeave';
import { useMemberWrites } from '@/hooks/useWrites';
import { Screen } from '../layout/Screen';
import { StampBadge } from '../stamps/StampBadge';
import { StampPanel } from '../stamps/StampPanel';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { Labelled } from '../ui/Field';
import { Column, Split } from '../ui/Flow';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

const Side = ({ member, label }: { member: Member; label: string }) => (
  <ListRow title={member.name} detail={dotted(label, member.phone, petNames(member.pets))}>
    <StampBadge card={member.stampCard} />
  </ListRow>
);

/** Two cards, what they will be as one, and which of their pets are the same animal. */
export function MergePreview({ kept, merged }: { kept: Member; merged: Member }) {
  const { merge } = useMemberWrites();
  const leave = useLeave();
  const [pairs, setPairs] = useState(() => likelyPairs(kept.pets, merged.pets));
  const pair = (petId: string, keep: string) =>
    setPairs([
      ...pairs.filter((each) => each.merge !== petId && each.keep !== keep),
      ...(keep ? [{ keep, merge: petId }] : []),
    ]);

  async function save() {
    if (!(await confirm('Merge these two cards?', 'They cannot be taken apart again.', 'Merge for good')))
      return;
    await merge(kept.id, { memberId: merged.id, pets: pairs });
    showToast(`${kept.name} has one card now.`);
    leave();
  }

  return (
    <Screen
      title="Merge two cards"
      footer={<Button label={`Merge into ${firstName(kept.name)}’s card`} grow={1} commits onPress={save} />}
    >
      <Split shares={[8, 7]}>
        <Column gap={12}>
          <Side member={kept} label="Stays" />
          <Side member={merged} label="Goes into it" />
          {kept.pets.length > 0 &&
            merged.pets.map(({ id, name }) => (
              <Card key={id} style={{ padding: 16 }}>
                <Labelled label={`${firstName(merged.name)}’s ${name} is`}>
                  <Chips
                    options={[
                      ...kept.pets.map((each) => ({ value: each.id, label: `The same as ${each.name}` })),
                      { value: '', label: 'Another pet' },
                    ]}
                    value={pairs.find((each) => each.merge === id)?.keep ?? ''}
                    onChange={(keep) => pair(id, keep)}
                  />
                </Labelled>
              </Card>
            ))}
        </Column>
        <Column gap={12}>
          <StampPanel card={mergedCard(kept.stampCard, merged.stampCard)} />
          <Text quiet center>
            Bookings, sales, records, tags and phones all follow. A withdrawn permission stays withdrawn.
          </Text>
        </Column>
      </Split>
    </Screen>
  );
}
