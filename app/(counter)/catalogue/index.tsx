import { router } from 'expo-router';
import { useState } from 'react';
import { ItemRow } from '@/components/catalogue/ItemRow';
import { Suggestions } from '@/components/catalogue/Suggestions';
import { Screen } from '@/components/layout/Screen';
import { BringInButton } from '@/components/lists/BringInButton';
import { Button } from '@/components/ui/Button';
import { Chips, optionsOf } from '@/components/ui/Chips';
import { List } from '@/components/ui/List';
import { Logo } from '@/components/ui/Logo';
import { EmptyNotice } from '@/components/ui/States';
import { SearchBox } from '@/components/ui/TextBox';
import { useCounter } from '@/contexts/counter';
import { useSession } from '@/contexts/session';
import { sortBy } from '@/domain/lists';
import type { Item } from '@/domain/schemas/catalogue';
import { searchByName } from '@/domain/search';

const ITEM_TYPES = { service: 'Services', product: 'Products' };
const ABOUT = {
  service: 'Services are what members book. Baths and grooms earn stamps.',
  product: 'Add food with the days that a pack lasts, and members are reminded before it runs out.',
};

function finishSetup() {
  useSession.setState({ setup: null });
  router.replace('/');
}

export default function Catalogue() {
  const { shop, services, products } = useCounter();
  const firstRun = useSession((session) => session.setup === 'services');
  const [itemType, setItemType] = useState<keyof typeof ITEM_TYPES>('service');
  const [query, setQuery] = useState('');
  const items: Item[] = itemType === 'service' ? services : products;
  const long = items.length > 12;
  const open = (id?: string) => router.push({ pathname: `/catalogue/${itemType}`, params: { id } });

  return (
    <Screen
      title={ITEM_TYPES[itemType]}
      fixed
      lead={firstRun ? <Logo url={shop.logoUrl} size={72} /> : undefined}
      actions={<Button look="soft" icon="add" label={`New ${itemType}`} onPress={() => open()} />}
      footer={firstRun && <Button label="Open the counter" grow={1} onPress={finishSetup} />}
    >
      <Chips fill options={optionsOf(ITEM_TYPES)} value={itemType} onChange={setItemType} />
      {long && <SearchBox label="Search by name" value={query} onChangeText={setQuery} />}
      <List
        key={itemType}
        data={sortBy(searchByName(items, long ? query : ''), ({ archived }) => Number(archived))}
        renderItem={({ item }) => <ItemRow item={item} onPress={() => open(item.id)} />}
        ListEmptyComponent={
          <EmptyNotice
            icon={itemType === 'service' ? 'cut-outline' : 'bone'}
            title={long ? 'Nothing by that name' : `No ${itemType}s yet`}
            body={ABOUT[itemType]}
          >
            {itemType === 'product' && !long && <BringInButton kind="products" />}
          </EmptyNotice>
        }
        ListFooterComponent={itemType === 'service' ? <Suggestions /> : null}
      />
    </Screen>
  );
}
