import { Screen } from '@/components/layout/Screen';
import { bringIn } from '@/components/lists/BringInButton';
import { countOf } from '@/components/lists/Outcome';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Column, Grid } from '@/components/ui/Flow';
import { IconSquare } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { confirm } from '@/contexts/question';
import { showToast } from '@/contexts/toast';
import type { PastImport } from '@/domain/schemas/list';
import { nameMoment } from '@/domain/wording';
import { useImports } from '@/hooks/useImports';
import { useListWrites } from '@/hooks/useWrites';

const CARDS = [
  { kind: 'members', title: 'Clients and pets', icon: 'people-outline', tone: 'teal' },
  { kind: 'products', title: 'Products', icon: 'bone', tone: 'green' },
] as const;

export default function Lists() {
  const { shop, today } = useCounter();
  const { narrow } = useLook();
  const writes = useListWrites();
  const past = useImports().data ?? [];

  async function undo({ id, kind }: PastImport) {
    const warning = `Its ${kind} are removed, except those with a ${kind === 'members' ? 'visit, sale or card' : 'sale'} since.`;
    if (!(await confirm('Undo this import?', warning, 'Undo import'))) return;
    const { removed, kept } = await writes.undo(id);
    showToast(`Removed ${countOf(kind, removed)}${kept ? `, and kept ${kept}` : ''}.`);
  }

  return (
    <Screen title="Import and export">
      <Grid columns={narrow ? 1 : 2} grow={past.length === 0}>
        {CARDS.map(({ kind, title, icon, tone }) => (
          <Card key={kind} grow>
            <Column grow center>
              <IconSquare name={icon} tone={tone} size={96} />
              <Text kind="title" center>
                {title}
              </Text>
            </Column>
            <Button
              icon="cloud-upload-outline"
              label="Bring in a list"
              aria-label={`Bring in a list of ${kind}`}
              onPress={() => bringIn(kind)}
            />
            <Button
              look="plain"
              icon="download-outline"
              label={`Export ${kind}`}
              onPress={() => writes.exportList(kind)}
            />
          </Card>
        ))}
      </Grid>
      {past.length > 0 && (
        <Section title="Brought in">
          {past.map((each) => (
            <ListRow
              key={each.id}
              title={countOf(each.kind, each.added)}
              detail={nameMoment(shop, each.at, today)}
            >
              <Button look="plain" icon="arrow-undo" label="Undo" onPress={() => undo(each)} />
            </ListRow>
          ))}
        </Section>
      )}
    </Screen>
  );
}
