import { useDeferredValue, useState } from 'react';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Avatar } from '@/components/ui/Icon';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { EmptyNotice, Loaded } from '@/components/ui/States';
import { SearchBox } from '@/components/ui/TextBox';
import { dotted, petNames } from '@/domain/wording';
import { useFormerMembers } from '@/hooks/useMembers';
import { useRemove } from '@/hooks/useRemove';

export default function FormerMembers() {
  const [query, setQuery] = useState('');
  const former = useFormerMembers(useDeferredValue(query));
  const { erase } = useRemove();
  return (
    <Screen title="Former members" fixed>
      <SearchBox label="Name, pet or phone" value={query} onChangeText={setQuery} />
      <Loaded from={former}>
        {(people) => (
          <List
            data={people}
            onEndReached={former.more}
            renderItem={({ item }) => (
              <ListRow
                title={item.name}
                detail={dotted(item.phone, petNames(item.pets))}
                lead={<Avatar name={item.name} />}
              >
                <Button look="warning" label="Erase" onPress={() => erase(item)} />
              </ListRow>
            )}
            ListEmptyComponent={
              <EmptyNotice
                icon="person-outline"
                tone="grey"
                title="Nobody found"
                body="Members who left or were removed are here until they rejoin or are erased."
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
