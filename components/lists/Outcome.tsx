import { useLook } from '@/contexts/look';
import type { ImportReport, ListKind } from '@/domain/schemas/list';
import { plural } from '@/domain/wording';
import { radii, type Tone } from '@/theme/tokens';
import { Badge, Notice } from '../ui/Badge';
import { Column, Grid } from '../ui/Flow';
import { List } from '../ui/List';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

export const countOf = (kind: ListKind, count: number) => plural(count, kind.slice(0, -1));

function Count({ tone, count, caption }: { tone: Tone; count: number; caption: string }) {
  const { ink, tint } = useLook().colors[tone];
  return (
    <Column grow gap={0} style={{ padding: 20, borderRadius: radii.card, backgroundColor: tint }}>
      <Text kind="figure" color={ink}>
        {count}
      </Text>
      <Text kind="label" color={ink}>
        {caption}
      </Text>
    </Column>
  );
}

/** What an import will do. */
export function Outcome({
  kind,
  report: { added, pets, existing, leftOut, remarks, notes },
}: {
  kind: ListKind;
  report: ImportReport;
}) {
  const { narrow } = useLook();
  return (
    <List
      data={[...leftOut, ...remarks]}
      ListHeaderComponent={
        <Column gap={12}>
          <Grid columns={narrow ? 1 : 3}>
            <Count
              tone="green"
              count={added}
              caption={`new ${added === 1 ? kind.slice(0, -1) : kind}${pets ? `, with ${plural(pets, 'pet')}` : ''}`}
            />
            <Count tone="blue" count={existing} caption="already here, left as they are" />
            <Count
              tone={leftOut.length > 0 ? 'gold' : 'grey'}
              count={leftOut.length}
              caption={`${leftOut.length === 1 ? 'row' : 'rows'} will be left out`}
            />
          </Grid>
          <Notice tone="blue" icon="information-circle" text={notes.join('\n')} />
        </Column>
      }
      renderItem={({ item: { row, name, reason }, index }) => (
        <ListRow
          title={name || 'No name'}
          detail={reason}
          lead={<Badge tone={index < leftOut.length ? 'gold' : 'blue'} label={`Row ${row}`} />}
        />
      )}
    />
  );
}
