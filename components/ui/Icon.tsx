import Ionicons from '@expo/vector-icons/Ionicons';
import Bird from 'lucide-react-native/icons/bird';
import Bone from 'lucide-react-native/icons/bone';
import Cat from 'lucide-react-native/icons/cat';
import Dog from 'lucide-react-native/icons/dog';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Rabbit from 'lucide-react-native/icons/rabbit';
import { View } from 'react-native';
import { useLook } from '@/contexts/look';
import { sumOf } from '@/domain/lists';
import type { Pet } from '@/domain/schemas/pet';
import { type Tone, TONES } from '@/theme/tokens';
import { Text } from './Text';

/** What Ionicons lacks: a bone, and each species. */
const ANIMAL_ICONS = { bone: Bone, dog: Dog, cat: Cat, rabbit: Rabbit, bird: Bird, other: PawPrint };

export type IconName = keyof typeof Ionicons.glyphMap | keyof typeof ANIMAL_ICONS;
const isAnimal = (name: IconName): name is keyof typeof ANIMAL_ICONS => name in ANIMAL_ICONS;

export function Icon({ name, size, color }: { name: IconName; size?: number; color?: string }) {
  const look = useLook();
  const drawn = { 'aria-hidden': true, size: size ?? look.icon, color: color ?? look.colors.ink };
  if (!isAnimal(name)) return <Ionicons name={name} {...drawn} />;
  const Animal = ANIMAL_ICONS[name];
  return <Animal strokeWidth={1.75} {...drawn} />;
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

/** A name always keeps its colour. */
const toneOf = (name: string) =>
  AVATAR_TONES[sumOf([...name], (letter) => letter.charCodeAt(0)) % AVATAR_TONES.length] ?? 'blue';

export const PetAvatar = ({ pet, size }: { pet: Pick<Pet, 'name' | 'species'>; size?: number }) => (
  <IconSquare name={pet.species} tone={toneOf(pet.name)} size={size} />
);

export function Avatar({ name }: { name: string }) {
  const { colors, control: side } = useLook();
  const tone = colors[toneOf(name)];
  const initials = name.split(' ', 2).map((word) => [...word][0]);
  return (
    <View aria-hidden style={square(side, tone.tint)}>
      <Text kind="heading" color={tone.ink} lines={1} allowFontScaling={false}>
        {initials.join('').toUpperCase()}
      </Text>
    </View>
  );
}
