import type { ReactNode } from 'react';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { isRefusal } from '@/domain/refusal';
import type { Member } from '@/domain/schemas/member';
import type { Pet } from '@/domain/schemas/pet';
import { describePet, firstName } from '@/domain/wording';
import { PetPortrait } from '../diary/BookingFacts';
import { Screen } from '../layout/Screen';
import { PrintTagButton } from '../tags/PrintTagButton';
import { Card, Rule } from '../ui/Card';
import { Column, Split } from '../ui/Flow';
import { Avatar } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { EmptyNotice, Loaded, type Source } from '../ui/States';
import { Text } from '../ui/Text';

export interface Profile {
  pet: Pet;
  member: Member;
  tabs: ReactNode;
}

interface Props<Record> extends Profile {
  record: Source<Record>;
  footer?: ReactNode;
  children(record: Record): ReactNode;
}

/** A pet and its owner, beside one of its records or the reason that it is locked. */
export function PetProfile<Record>({ pet, member, tabs, record, footer, children }: Props<Record>) {
  const { today } = useCounter();
  const { wide } = useLook();
  return (
    <Screen
      title={pet.name}
      actions={<PrintTagButton pet={pet} />}
      footer={record.data !== undefined && footer}
    >
      <Split shares={[1, 2]}>
        {wide ? (
          <Card>
            <PetPortrait pet={pet} />
            <Rule />
            <Column gap={0}>
              <Text quiet center>
                {member.name}
              </Text>
              <Text kind="heading" center>
                {member.phone}
              </Text>
            </Column>
          </Card>
        ) : (
          <ListRow
            title={describePet(pet, today)}
            detail={`${member.name} · ${member.phone}`}
            lead={<Avatar pet name={pet.name} />}
          />
        )}
        <Column grow gap={12}>
          {tabs}
          {isRefusal(record.error, 'no_permission') ? (
            <EmptyNotice
              icon="lock-closed-outline"
              tone="gold"
              title="Permission not granted"
              body={`${firstName(member.name)} can allow it on their own phone: open the member card, then Pets and privacy. With no card on their phone, use Link phone in Members.`}
            />
          ) : (
            <Loaded from={record}>{children}</Loaded>
          )}
        </Column>
      </Split>
    </Screen>
  );
}
