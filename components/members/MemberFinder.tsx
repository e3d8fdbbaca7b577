import { memo, type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { sortBy } from '@/domain/lists';
import { digitsOf } from '@/domain/phones';
import type { Member } from '@/domain/schemas/member';
import { fold } from '@/domain/search';
import { hasTag, readTagCode } from '@/domain/tag-code';
import { dotted, petNames } from '@/domain/wording';
import { useMemberSearch, useWithPending } from '@/hooks/useMembers';
import { useScan } from '@/hooks/useScan';
import { scans } from '@/services/key-reader';
import { BringInButton } from '../lists/BringInButton';
import { StampBadge } from '../stamps/StampBadge';
import { Notice } from '../ui/Badge';
import { Column } from '../ui/Flow';
import { Avatar } from '../ui/Icon';
import { List } from '../ui/List';
import { ListRow } from '../ui/ListRow';
import { EmptyNotice, Loaded } from '../ui/States';
import { SearchBox } from '../ui/TextBox';

const foldedNames = new WeakMap<Member, string>();

function foldedName(member: Member) {
  const name = foldedNames.get(member) ?? fold(member.name);
  foldedNames.set(member, name);
  return name;
}

const hasNamesake = (member: Member, among: readonly Member[]) =>
  among.some(
    (other) =>
      other.name.length === member.name.length &&
      other !== member &&
      foldedName(other) === foldedName(member),
  );

const MemberRow = memo(function MemberRow({
  member,
  among,
  inToday,
  onPick,
}: {
  member: Member;
  among: readonly Member[];
  inToday: boolean;
  onPick(id: string): void;
}) {
  const pets = petNames(member.pets);
  const detail = dotted(
    pets && member.phone && hasNamesake(member, among) && `…${digitsOf(member.phone).slice(-4)}`,
    pets || member.phone,
    inToday && 'in today',
  );
  return (
    <ListRow
      title={member.name}
      detail={detail}
      lead={<Avatar name={member.name} />}
      onPress={() => onPick(member.id)}
    >
      <StampBadge card={useWithPending(member).stampCard} />
    </ListRow>
  );
});

export const NobodyFound = ({ searching }: { searching: boolean }) =>
  searching ? (
    <EmptyNotice
      icon="search-outline"
      title="Nobody found"
      body="Try the pet’s name, or part of the phone number."
    />
  ) : (
    <EmptyNotice
      icon="people-outline"
      tone="teal"
      title="No members yet"
      body="Add one at the counter, or show the join QR from New Member."
    >
      <BringInButton kind="members" />
    </EmptyNotice>
  );

interface Props {
  onPick(memberId: string): void;
  /** Members due in today, who come first, in this order. */
  inToday?: readonly string[];
  /** Members who are not listed. */
  without?: readonly string[];
  /** Under the finds of a search. */
  footer?: ReactNode;
}

const NOBODY: string[] = [];

export function MemberFinder({ onPick, inToday = NOBODY, without = NOBODY, footer }: Props) {
  const [query, setQuery] = useState('');
  const search = useMemberSearch(useDeferredValue(query));
  const { problem } = useScan({ onTag: ({ memberId }) => onPick(memberId) });
  const members = useMemo(() => {
    const due = new Set(inToday);
    const first = sortBy(search.data?.filter(({ id }) => due.has(id)) ?? [], ({ id }) => inToday.indexOf(id));
    return (
      search.data && [...first, ...search.data.filter(({ id }) => !due.has(id) && !without.includes(id))]
    );
  }, [search.data, inToday, without]);

  // A worn tag's code can be typed by hand.
  function submit(text: string) {
    if (!members?.some(({ pets }) => pets.some((pet) => hasTag(pet, readTagCode(text))))) return;
    setQuery('');
    scans.tell(text);
  }

  return (
    <Column gap={12} style={{ flex: 1 }}>
      <Notice tone="gold" text={problem} />
      <SearchBox
        label="Name, pet or phone"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
      />
      <Loaded from={{ ...search, data: members }}>
        {(found) => (
          <List
            data={found}
            onEndReached={search.more}
            ListFooterComponent={query.trim() ? <>{footer}</> : null}
            renderItem={({ item }) => (
              <MemberRow member={item} among={found} inToday={inToday.includes(item.id)} onPick={onPick} />
            )}
            ListEmptyComponent={search.data?.length ? null : <NobodyFound searching={query.trim() !== ''} />}
          />
        )}
      </Loaded>
    </Column>
  );
}
