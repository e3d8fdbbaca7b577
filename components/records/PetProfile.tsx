import type { PropsWithChildren, ReactNode } from 'react';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { handOver } from '@/contexts/session';
import type { Member } from '@/domain/schemas/member';
import { isWithdrawnOnPhone, type Permission, type Scope } from '@/domain/schemas/permission';
import type { ShopPet } from '@/domain/schemas/pet';
import { describePet, dotted, firstName } from '@/domain/wording';
import { Screen } from '../layout/Screen';
import { PrintTagButton } from '../tags/PrintTagButton';
import { Notice } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card, Rule } from '../ui/Card';
import { Column, Split } from '../ui/Flow';
import { PetAvatar } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { EmptyNotice, Missing, type Source } from '../ui/States';
import { Text } from '../ui/Text';

export interface Profile {
  pet: ShopPet;
  member: Member;
  tabs: ReactNode;
  permissions: Source<Permission[]>;
}

/** A pet and its owner, beside one of its records. */
export function PetProfile({
  pet,
  member,
  tabs,
  permissions,
  footer,
  children,
}: PropsWithChildren<Profile & { footer?: ReactNode }>) {
  const { today } = useCounter();
  const { wide } = useLook();
  const held = permissions.data;
  return (
    <Screen
      title={pet.name}
      actions={
        <>
          {held?.some(({ granted }) => granted) && (
            <Button
              look="plain"
              icon="shield-checkmark-outline"
              label="Permissions"
              iconOnly={!wide}
              onPress={() => handOver(pet, held)}
            />
          )}
          <PrintTagButton pet={pet} />
        </>
      }
      footer={footer}
    >
      <Split shares={[1, 2]}>
        {wide ? (
          <Card>
            <Column center gap={8}>
              <PetAvatar pet={pet} size={144} />
              <Text kind={pet.name.length > 9 ? 'title' : 'figure'} center>
                {pet.name}
              </Text>
              <Text quiet center>
                {describePet(pet, today)}
              </Text>
            </Column>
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
            detail={dotted(member.name, member.phone)}
            lead={<PetAvatar pet={pet} />}
          />
        )}
        <Column grow gap={12}>
          <Notice icon="warning" text={pet.warning} />
          {tabs}
          {children}
        </Column>
      </Split>
    </Screen>
  );
}

export const isOpen = ({ permissions }: Pick<Profile, 'permissions'>, scope: Scope) =>
  permissions.data?.some((each) => each.scope === scope && each.granted);

/** In place of a record that is not open, with the way to open it. */
export function LockedRecord({ scope, ...profile }: Profile & { scope: Scope }) {
  const { pet, member, permissions } = profile;
  const held = permissions.data;
  const onPhone = isWithdrawnOnPhone(held?.find((each) => each.scope === scope));
  const name = firstName(member.name);
  return (
    <PetProfile
      {...profile}
      // The open record draws the screen anew, which would drop a tap on a tab.
      tabs={held && profile.tabs}
      footer={
        held &&
        !onPhone && (
          <Button
            icon="hand-left-outline"
            label="Hand the tablet to the owner"
            size="large"
            grow={1}
            commits
            onPress={() => handOver(pet, held)}
          />
        )
      }
    >
      {held ? (
        <EmptyNotice
          icon="lock-closed-outline"
          tone="gold"
          title="Permission not granted"
          body={
            onPhone
              ? `${name} withdrew it on their phone, and can allow it again only there, under Pets and privacy.`
              : `${name} can allow it on their card, under Pets and privacy, or here on the tablet.`
          }
        />
      ) : (
        <Missing {...permissions} />
      )}
    </PetProfile>
  );
}
