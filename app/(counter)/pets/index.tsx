import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { Screen } from '@/components/layout/Screen';
import { NobodyFound } from '@/components/members/MemberFinder';
import { Badge, Notice } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { PetAvatar } from '@/components/ui/Icon';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/States';
import { SearchBox } from '@/components/ui/TextBox';
import { useCounter } from '@/contexts/counter';
import { sortBy } from '@/domain/lists';
import { memberSearchText, searchTerms } from '@/domain/member-search';
import { matches } from '@/domain/search';
import { hasTag, readTagCode } from '@/domain/tag-code';
import { describePet } from '@/domain/wording';
import { useMemberSearch } from '@/hooks/useMembers';
import { usePetsInCare } from '@/hooks/useRecord';
import { useRecordWrites } from '@/hooks/useWrites';

export default function Pets() {
  const { shop, today } = useCounter();
  const [query, setQuery] = useState('');
  const search = useMemberSearch(query);
  const { items: inCare, withdrawn = 0 } = usePetsInCare() ?? {};
  const { dismissWithdrawn } = useRecordWrites();

  const rows = useMemo(() => {
    const terms = searchTerms(query, shop.country);
    const here = new Set(inCare?.map(({ pet }) => pet.id));
    const pets = search.data?.flatMap((member) => member.pets.map((pet) => ({ pet, member })));
    const shown =
      terms.length > 0
        ? pets?.filter(
            ({ pet, member }) =>
              matches(memberSearchText(member, [pet]), terms) || hasTag(pet, readTagCode(query)),
          )
        : pets && [...(inCare ?? []), ...pets.filter(({ pet }) => !here.has(pet.id) && !pet.gone)];
    return (
      shown &&
      sortBy(
        shown.map((row) => ({ ...row, id: row.pet.id, here: here.has(row.pet.id) })),
        (row) => Number(!row.here),
      )
    );
  }, [search.data, inCare, query, shop.country]);

  return (
    <Screen
      title="Pets"
      fixed
      actions={
        shop.custodyEnabled &&
        inCare && <Badge tone="green" icon="home" label={`${inCare.length} in care now`} />
      }
    >
      <Notice
        tone="gold"
        icon="lock-closed-outline"
        text={withdrawn > 0 && `${withdrawn} more, record withdrawn`}
      >
        <Button look="plain" label="Dismiss" onPress={dismissWithdrawn} />
      </Notice>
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
                lead={<PetAvatar pet={pet} />}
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
