import { router } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';
import { useLook } from '@/contexts/look';
import type { Tone } from '@/theme/tokens';
import { cardSurface } from './Card';
import { Grid } from './Flow';
import { type IconName, IconSquare } from './Icon';
import { Press } from './Press';
import { Text } from './Text';

export interface TileProps {
  title: string;
  hint: string;
  icon: IconName;
  tone: Tone;
  onPress(): unknown;
}

export const tileTo = (href: string, title: string, hint: string, icon: IconName, tone: Tone): TileProps => ({
  title,
  hint,
  icon,
  tone,
  onPress: () => router.push(href),
});

function Tile({ title, hint, icon, tone, onPress, beside }: TileProps & { beside: boolean }) {
  const { colors } = useLook();
  const corner = beside ? 40 : 84;
  const flow = beside
    ? ({ flexDirection: 'row', alignItems: 'center' } as const)
    : ({ justifyContent: 'space-between' } as const);
  return (
    <Press
      commits
      onPress={onPress}
      style={[cardSurface(colors), flow, { flexGrow: 1, padding: 20, paddingRight: 8, gap: 16 }]}
    >
      <View
        style={{
          position: 'absolute',
          top: 0,
          right: 0,
          width: corner + 8,
          height: corner,
          borderBottomLeftRadius: corner,
          opacity: 0.6,
          backgroundColor: colors[tone].tint,
        }}
      />
      <IconSquare name={icon} tone={tone} />
      <View style={{ flexShrink: 1 }}>
        <Text kind="heading">{title}</Text>
        <Text quiet lines={1}>
          {hint}
        </Text>
      </View>
    </Press>
  );
}

/** Doors to one task each, filling the screen. More than eight, or any on a low screen, go three across, with the icon beside the words. */
export function Tiles({ tiles }: { tiles: readonly TileProps[] }) {
  const { wide, narrow } = useLook();
  const { height } = useWindowDimensions();
  const beside = height < 820 || tiles.length > 8 || !wide;
  return (
    <Grid grow stretchLast columns={wide ? (beside ? 3 : 4) : narrow ? 1 : 2}>
      {tiles.map((tile) => (
        <Tile key={tile.title} {...tile} beside={beside} />
      ))}
    </Grid>
  );
}
