import { router } from 'expo-router';
import { Screen } from '@/components/layout/Screen';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Avatar } from '@/components/ui/Icon';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { useCounter } from '@/contexts/counter';
import { sortBy } from '@/domain/lists';
import { ROLE_WORDS } from '@/domain/wording';

const open = (id?: string) => router.push({ pathname: '/settings/person', params: { id } });

export default function StaffList() {
  return (
    <Screen
      title="Staff and PINs"
      fixed
      footer={<Button icon="person-add-outline" label="Add staff" grow={1} onPress={() => open()} />}
    >
      <List
        data={sortBy(useCounter().staff, ({ active }) => Number(!active))}
        renderItem={({ item: { id, name, role, active } }) => (
          <ListRow
            title={name}
            detail={ROLE_WORDS[role].hint}
            lead={<Avatar name={name} />}
            chevron
            onPress={() => open(id)}
          >
            {active ? (
              <Badge tone={role === 'owner' ? 'gold' : 'blue'} label={ROLE_WORDS[role].label} />
            ) : (
              <Badge tone="grey" icon="archive-outline" label="Archived" />
            )}
          </ListRow>
        )}
      />
    </Screen>
  );
}
