import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { useLook } from '@/contexts/look';
import { type Tone, TONES } from '@/theme/tokens';
import { Text } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({ name, size, color }: { name: IconName; size?: number; color?: string }) {
  const look = useLook();
  return <Ionicons aria-hidden name={name} size={size ?? look.icon} color={color ?? look.colors.ink} />;
}

const square = (size: number, backgroundColor: string) =>
  ({
    width: size,
    height: size,
    borderRadius: size * 0.27,
    backgroundColor,
    alignItems: 'center',
    justifyContent: 'center',
  }) as const;

export function IconSquare({ name, tone, size }: { name: IconName; tone: Tone; size?: number }) {
  const { colors, control } = useLook();
  const side = size ?? control;
  return (
    <View style={square(side, colors[tone].tint)}>
      <Icon name={name} size={side * 0.55} color={colors[tone].ink} />
    </View>
  );
}

// Red is left for problems.
const AVATAR_TONES = TONES.filter((tone) => tone !== 'red');

/** A name's initials, in a colour that the name always keeps. A pet gets one letter. */
export function Avatar({ name, pet, size }: { name: string; pet?: boolean; size?: number }) {
  const { colors, control } = useLook();
  const side = size ?? control;
  const tone =
    colors[
      AVATAR_TONES[[...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % AVATAR_TONES.length] ??
        'blue'
    ];
  const initials = name.split(' ', pet ? 1 : 2).map((word) => [...word][0]);
  return (
    <View aria-hidden style={square(side, tone.tint)}>
      <Text
        kind={side > control * 1.5 ? 'figure' : 'heading'}
        color={tone.ink}
        lines={1}
        allowFontScaling={false}
      >
        {initials.join('').toUpperCase()}
      </Text>
    </View>
  );
}
