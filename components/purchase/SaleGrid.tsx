import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { type SaleChoice, unpaidVisits } from '@/domain/pricing';
import type { Member } from '@/domain/schemas/member';
import { searchByName } from '@/domain/search';
import { now } from '@/services/connection';
import { radii } from '@/theme/tokens';
import { Column, Grid } from '../ui/Flow';
import { Icon } from '../ui/Icon';
import { List } from '../ui/List';
import { Press } from '../ui/Press';
import { Text } from '../ui/Text';
import { SearchBox } from '../ui/TextBox';
import type { Options } from './SaleOptions';
import { SaleTile } from './SaleTile';

const LONG_CATALOGUE = 9;

function EditTile({ label }: { label: string }) {
  const { colors } = useLook();
  return (
    <Press
      onPress={() => router.push('/catalogue')}
      style={{
        flexGrow: 1,
        minHeight: 180,
        padding: 16,
        gap: 8,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.card,
        borderWidth: 3,
        borderStyle: 'dashed',
        borderColor: colors.edge,
      }}
    >
      <Icon name="create-outline" size={52} color={colors.quiet} />
      <Text kind="label" quiet center>
        {label}
      </Text>
    </Press>
  );
}

interface Props {
  member: Member;
  options: Options;
  header: ReactNode;
  onSell(choice: SaleChoice): unknown;
}

/** Unpaid visits, then services, then products. The last tile edits the catalogue. */
export function SaleGrid({ member, options, header, onSell }: Props) {
  const { shop, services, products } = useCounter();
  const { wide, narrow } = useLook();
  const [query, setQuery] = useState('');
  const till = { shop, services, member, at: now() };
  const items = [...services, ...products].filter(({ archived }) => !archived);

  const visits = unpaidVisits(member, till.at).flatMap((booking) =>
    searchByName(services, query)
      .filter(({ id }) => id === booking.serviceId)
      .map((item) => ({ item, booking, unitPriceCents: options.unitPriceCents })),
  );
  const cells: (SaleChoice | null)[] = [
    ...visits,
    ...searchByName(items, query).map((item) => ({ ...options, item })),
    null,
  ];
  const columns = wide ? 3 : narrow ? 1 : 2;
  const rows = Array.from({ length: Math.ceil(cells.length / columns) }, (_, row) =>
    cells.slice(row * columns, (row + 1) * columns),
  );

  return (
    <List
      data={rows}
      initialNumToRender={3}
      ListHeaderComponent={
        <Column gap={12}>
          {header}
          {items.length > LONG_CATALOGUE && (
            <SearchBox label="Find a service or product" value={query} onChangeText={setQuery} />
          )}
        </Column>
      }
      renderItem={({ item: row }) => (
        <Grid columns={columns} gap={12}>
          {row.map((choice) =>
            choice ? (
              <SaleTile
                key={(choice.booking ?? choice.item).id}
                till={till}
                choice={choice}
                brief={query !== ''}
                onPress={() => onSell(choice)}
              />
            ) : (
              <EditTile
                key="edit"
                label={
                  cells.length > 1
                    ? 'Edit services and products'
                    : 'Nothing here yet. Add a service or product'
                }
              />
            ),
          )}
        </Grid>
      )}
    />
  );
}
