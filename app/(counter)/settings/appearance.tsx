import { Screen } from '@/components/layout/Screen';
import { Column } from '@/components/ui/Flow';
import { EmptyNotice } from '@/components/ui/States';
import { Tick } from '@/components/ui/Tick';
import { usePreferences } from '@/services/preferences';

const CHOICES = [
  { appearance: 'system', label: 'Automatic', hint: 'Follows this device' },
  { appearance: 'light', label: 'Light', hint: 'For a bright shop' },
  { appearance: 'dark', label: 'Dark', hint: 'For a dim room' },
] as const;

export default function Appearance() {
  const chosen = usePreferences(({ appearance }) => appearance);
  return (
    <Screen title="Appearance">
      <Column role="radiogroup" gap={12}>
        {CHOICES.map(({ appearance, ...words }) => (
          <Tick
            key={appearance}
            role="radio"
            {...words}
            value={appearance === chosen}
            onChange={() => usePreferences.setState({ appearance })}
          />
        ))}
      </Column>
      <EmptyNotice
        icon="contrast-outline"
        tone="violet"
        title="Just this tablet"
        body="Each tablet keeps its own look. It changes as you tap."
      />
    </Screen>
  );
}
