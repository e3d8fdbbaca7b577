import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { usualFirst } from '@/domain/habits';
import type { SaleChoice } from '@/domain/pricing';
import type { Booking } from '@/domain/schemas/booking';
import type { Member } from '@/domain/schemas/member';
import { searchByName } from '@/domain/search';
import { useSteadyList } from '@/hooks/useSteadyList';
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
import { UnpaidVisit } from './UnpaidVisit';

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
  /** Above the tiles. It is given the search box, if the catalogue is long. */
  header(search: ReactNode): ReactNode;
  visits: Booking[];
  onSell(choice: SaleChoice): unknown;
}

/** Unpaid visits, then the tiles in the order that they had when the screen opened. The last one edits the catalogue. */
export function SaleGrid({ member, options, header, visits, onSell }: Props) {
  const { shop, services, products } = useCounter();
  const { wide, narrow } = useLook();
  const [query, setQuery] = useState('');
  const till = { shop, services, member, at: now() };
  const [habits] = useState(member);
  const { items, isGone } = useSteadyList(
    usualFirst(
      [...services, ...products].filter(({ archived }) => !archived),
      habits,
    ),
    useIsFocused(),
  );
  const cells = [...searchByName(items, useDeferredValue(query)), null];
  const columns = wide ? 3 : narrow ? 1 : 2;
  const rows = Array.from({ length: Math.ceil(cells.length / columns) }, (_, row) =>
    cells.slice(row * columns, (row + 1) * columns),
  );

  return (
    <List
      data={rows}
      initialNumToRender={2}
      ListHeaderComponent={
        <Column gap={12}>
          {visits.map((booking) => (
            <UnpaidVisit
              key={booking.id}
              till={till}
              booking={booking}
              unitPriceCents={options.unitPriceCents}
              onSell={onSell}
            />
          ))}
          {header(
            items.length > LONG_CATALOGUE && (
              <SearchBox label="Find a service or product" value={query} onChangeText={setQuery} />
            ),
          )}
        </Column>
      }
      renderItem={({ item: row }) => (
        <Grid columns={columns} gap={12}>
          {row.map((item) =>
            item ? (
              <SaleTile
                key={item.id}
                till={till}
                choice={{ ...options, item }}
                usual={item.id in habits.lastBought}
                brief={query !== ''}
                disabled={isGone(item)}
                onPress={() => onSell({ ...options, item })}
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
