import { memo, useMemo, useState } from 'react';
import { sortBy } from '@/domain/lists';
import type { Member } from '@/domain/schemas/member';
import { readTagCode } from '@/domain/tag-code';
import { dotted, petNames } from '@/domain/wording';
import { useMemberSearch, useWithPending } from '@/hooks/useMembers';
import { StampBadge } from '../stamps/StampBadge';
import { Column } from '../ui/Flow';
import { Avatar } from '../ui/Icon';
import { List } from '../ui/List';
import { ListRow } from '../ui/ListRow';
import { Blank, Loaded } from '../ui/States';
import { SearchBox } from '../ui/TextBox';

const MemberRow = memo(function MemberRow({
  member,
  inToday,
  onPick,
}: {
  member: Member;
  inToday: boolean;
  onPick(id: string): void;
}) {
  const detail = dotted(petNames(member.pets) || member.phone, inToday && 'in today');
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
    <Blank
      icon="search-outline"
      title="Nobody found"
      body="Try the pet’s name, or part of the phone number."
    />
  ) : (
    <Blank
      icon="people-outline"
      tone="teal"
      title="No members yet"
      body="Add one at the counter, or show the join QR from New Member."
    />
  );

interface Props {
  onPick(memberId: string): void;
  /** Members due in today, who come first, in this order. */
  inToday?: readonly string[];
  /** Gets what a keyboard-style scanner typed into the search. */
  onScan?(text: string): void;
}

const NOBODY: string[] = [];

export function MemberFinder({ onPick, inToday = NOBODY, onScan }: Props) {
  const [query, setQuery] = useState('');
  const search = useMemberSearch(query);
  const members = useMemo(() => {
    const due = new Set(inToday);
    const first = sortBy(search.data?.filter(({ id }) => due.has(id)) ?? [], ({ id }) => inToday.indexOf(id));
    return search.data && [...first, ...search.data.filter(({ id }) => !due.has(id))];
  }, [search.data, inToday]);

  function submit(text: string) {
    const code = readTagCode(text);
    const owner = members?.find(({ pets }) => pets.some(({ tagCode }) => tagCode === code));
    // Ten letters that found somebody by name are a name, not a tag.
    if (!owner && !(onScan && (text.includes('://') || (code && !members?.length)))) return;
    setQuery('');
    if (onScan) onScan(text);
    else if (owner) onPick(owner.id);
  }

  return (
    <Column gap={12} style={{ flex: 1 }}>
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
            renderItem={({ item }) => (
              <MemberRow member={item} inToday={inToday.includes(item.id)} onPick={onPick} />
            )}
            ListEmptyComponent={<NobodyFound searching={query.trim() !== ''} />}
          />
        )}
      </Loaded>
    </Column>
  );
}
