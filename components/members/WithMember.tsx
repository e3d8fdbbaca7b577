import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { isRefusal } from '@/domain/refusal';
import type { Member } from '@/domain/schemas/member';
import type { ShopPet } from '@/domain/schemas/pet';
import { useMember } from '@/hooks/useMembers';
import { Screen } from '../layout/Screen';
import { EmptyNotice, Missing } from '../ui/States';

const Gone = () => (
  <EmptyNotice
    icon="person-outline"
    tone="grey"
    title="No longer a member"
    body="They can join again with the join QR."
  />
);

/** Finds the member that the address names, unless given another. */
export function WithMember({ id, children }: { id?: string; children(member: Member): ReactNode }) {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const { data, ...source } = useMember(id ?? memberId);
  if (data) return children(data);
  return (
    <Screen title="Member">
      {isRefusal(source.error, 'not_found') ? <Gone /> : <Missing {...source} />}
    </Screen>
  );
}

export function WithPet({ children }: { children(pet: ShopPet, member: Member): ReactNode }) {
  const { petId } = useLocalSearchParams<{ petId: string }>();
  return (
    <WithMember>
      {(member) => {
        const pet = member.pets.find(({ id }) => id === petId);
        return pet ? (
          children(pet, member)
        ) : (
          <Screen title="Pet">
            <Gone />
          </Screen>
        );
      }}
    </WithMember>
  );
}
