import { Screen } from '@/components/layout/Screen';
import { WithPet } from '@/components/members/WithMember';
import { TagPreview } from '@/components/tags/TagPreview';
import { Notice } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Column, Split } from '@/components/ui/Flow';
import { Text } from '@/components/ui/Text';
import { Tick } from '@/components/ui/Tick';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { drawTag, TAG_SIZES, type TagSize } from '@/domain/print/tag';
import type { Pet } from '@/domain/schemas/pet';
import { usePrinter } from '@/hooks/usePrinter';
import { usePreferences } from '@/services/preferences';
import { radii } from '@/theme/tokens';

const measure = (size: TagSize) => `${TAG_SIZES[size].width} × ${TAG_SIZES[size].height} mm`;

const SIZES = [
  { tagSize: 'collar', label: 'Collar tag', hint: `${measure('collar')}, on any paper` },
  { tagSize: 'label', label: 'Label printer', hint: measure('label') },
] as const;

const FAILURES = { print: 'The tag didn’t print. Check the printer.', share: 'The PDF wasn’t shared.' };

function TagScreen({ pet }: { pet: Pet }) {
  const { colors, gutter, wide } = useLook();
  const size = usePreferences(({ tagSize }) => tagSize);
  const { shop } = useCounter();
  const drawing = drawTag(size, pet, shop);
  const { run, failed } = usePrinter();
  const problem = failed && FAILURES[failed];
  const buttons = (
    <>
      <Button
        icon="print"
        label={failed === 'print' ? 'Retry printing' : 'Print tag'}
        {...(wide ? { size: 'huge' } : { grow: 2 })}
        onPress={() => run('print', drawing)}
      />
      <Button
        look="plain"
        icon="share-outline"
        label={failed === 'share' ? 'Retry sharing' : 'Share as PDF'}
        grow={wide ? undefined : 1}
        onPress={() => run('share', drawing)}
      />
    </>
  );

  return (
    <Screen title="Print Tag" footer={!wide && buttons} problem={problem}>
      <Split shares={[8, 5]}>
        <Column
          grow
          style={{ minHeight: 520, padding: gutter, borderRadius: radii.card, backgroundColor: colors.well }}
        >
          <TagPreview drawing={drawing} />
          <Text quiet center>{`Prints at ${measure(size)}`}</Text>
        </Column>
        <Column grow style={{ justifyContent: 'space-between' }}>
          <Section title="Size">
            {SIZES.map(({ tagSize, ...words }) => (
              <Tick
                key={tagSize}
                role="radio"
                {...words}
                value={tagSize === size}
                onChange={() => usePreferences.setState({ tagSize })}
              />
            ))}
          </Section>
          <Column>
            {wide && problem ? (
              <Notice text={problem} />
            ) : (
              <Text quiet center>
                {shop.phone
                  ? `Whoever finds ${pet.name} can scan this and call the shop.`
                  : 'Add the shop’s phone in Settings first, so that a finder can call.'}
              </Text>
            )}
            {wide && buttons}
          </Column>
        </Column>
      </Split>
    </Screen>
  );
}

export default function PrintTag() {
  return <WithPet>{(pet) => <TagScreen pet={pet} />}</WithPet>;
}
