import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { Screen } from '@/components/layout/Screen';
import { NobodyFound } from '@/components/members/MemberFinder';
import { Badge } from '@/components/ui/Badge';
import { Avatar } from '@/components/ui/Icon';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/States';
import { SearchBox } from '@/components/ui/TextBox';
import { useCounter } from '@/contexts/counter';
import { sortBy } from '@/domain/lists';
import { matches, memberSearchText, searchTerms } from '@/domain/search';
import { describePet } from '@/domain/wording';
import { useMemberSearch } from '@/hooks/useMembers';
import { usePetsInCare } from '@/hooks/useRecord';

export default function Pets() {
  const { shop, today } = useCounter();
  const [query, setQuery] = useState('');
  const search = useMemberSearch(query);
  const inCare = usePetsInCare().data?.items;

  const rows = useMemo(() => {
    const terms = searchTerms(query);
    const here = new Set(inCare?.map(({ pet }) => pet.id));
    const pets = search.data?.flatMap((member) => member.pets.map((pet) => ({ pet, member })));
    const shown =
      terms.length > 0
        ? pets?.filter(({ pet, member }) => matches(memberSearchText(member, [pet]), terms))
        : pets && [...(inCare ?? []), ...pets.filter(({ pet }) => !here.has(pet.id) && !pet.gone)];
    return (
      shown &&
      sortBy(
        shown.map((row) => ({ ...row, id: row.pet.id, here: here.has(row.pet.id) })),
        (row) => Number(!row.here),
      )
    );
  }, [search.data, inCare, query]);

  return (
    <Screen
      title="Pets"
      fixed
      actions={
        shop.custodyEnabled &&
        inCare && <Badge tone="green" icon="home" label={`${inCare.length} in care now`} />
      }
    >
      <SearchBox label="Pet, owner or phone" value={query} onChangeText={setQuery} />
      <Loaded from={{ ...search, data: rows }}>
        {(found) => (
          <List
            data={found}
            onEndReached={search.more}
            renderItem={({ item: { pet, member, here } }) => (
              <ListRow
                title={pet.name}
                detail={`${describePet(pet, today)} · ${member.name}`}
                lead={<Avatar pet name={pet.name} />}
                chevron
                onPress={() =>
                  router.push({ pathname: '/pets/[petId]', params: { petId: pet.id, memberId: member.id } })
                }
              >
                {here && <Badge tone="green" icon="home" label="In care" />}
              </ListRow>
            )}
            ListEmptyComponent={<NobodyFound searching={query.trim() !== ''} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}
