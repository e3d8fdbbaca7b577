import { useState } from 'react';
import { Animated, View } from 'react-native';
import { useLook } from '@/contexts/look';
import type { StampCard } from '@/domain/schemas/member';
import { CARD_SIZE, freeOnes, stampsOn } from '@/domain/stamps';
import { describeCard } from '@/domain/wording';
import { useEntrance } from '@/hooks/useEntrance';
import { brand } from '@/theme/tokens';
import { Banner, Paw } from '../ui/Banner';
import { Column, Row } from '../ui/Flow';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const ROWS = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
];
const GAP = 12;

const circle = (size: number) =>
  ({
    width: size,
    height: size,
    borderRadius: size / 2,
    alignItems: 'center',
    justifyContent: 'center',
  }) as const;

const Stamp = ({ place, size }: { place: number; size: number }) => (
  // Each leans its own way, as if stamped by hand.
  <View
    style={[
      circle(size),
      { backgroundColor: brand.stamp, transform: [{ rotate: `${((place * 17) % 31) - 15}deg` }] },
    ]}
  >
    <Paw size={size * 0.56} color={brand.navy} />
  </View>
);

function LandingStamp({ place, size, delay }: { place: number; size: number; delay: number }) {
  const progress = useEntrance(450, delay);
  const scale = progress.interpolate({ inputRange: [0, 0.85, 1], outputRange: [1.9, 0.92, 1] });
  return (
    <Animated.View
      style={[
        circle(size),
        { opacity: progress, transform: [{ scale }], boxShadow: `0 0 0 5px ${brand.halo}` },
      ]}
    >
      <Stamp place={place} size={size} />
    </Animated.View>
  );
}

/** The stamp card. Given the stamps before a sale, the new ones land, and a tenth brings the whole card down in a wave. */
export function StampPanel({
  card,
  stampsBefore = stampsOn(card),
  wasFree,
}: {
  card: StampCard;
  stampsBefore?: number;
  /** Whether that sale was a free one. */
  wasFree?: boolean;
}) {
  const { narrow } = useLook();
  const [size, setSize] = useState(narrow ? 52 : 84);
  const gained = stampsOn(card) - stampsBefore;
  const completed = gained > 0 && card.count === 0;
  const count = completed ? CARD_SIZE : card.count;
  const whenFull = wasFree
    ? 'The tenth is free!'
    : freeOnes(card) > 0
      ? 'The free one is kept for next time'
      : 'That repays a free one already used';
  const caption = completed ? whenFull : describeCard(card);

  function draw(place: number) {
    if (place > count) {
      return (
        <View
          key={place}
          style={[circle(size), { borderWidth: 3, borderStyle: 'dashed', borderColor: brand.outline }]}
        >
          {place === CARD_SIZE ? (
            <Icon name="gift" size={Math.max(24, size * 0.48)} color={brand.white} />
          ) : (
            <Text kind="label" color={brand.white}>
              {place}
            </Text>
          )}
        </View>
      );
    }
    return completed || place > count - gained ? (
      <LandingStamp key={place} place={place} size={size} delay={completed ? place * 60 : 150} />
    ) : (
      <Stamp key={place} place={place} size={size} />
    );
  }

  return (
    <Banner style={{ flexGrow: narrow ? 0 : 1, justifyContent: 'center', gap: narrow ? 16 : 24 }}>
      <Column gap={0}>
        <Text
          kind="figure"
          center
          color={completed ? brand.stamp : brand.white}
        >{`${count} of ${CARD_SIZE}`}</Text>
        <Text kind="button" center color={brand.white}>
          {caption}
        </Text>
      </Column>
      <Column
        aria-hidden
        gap={GAP}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setSize(Math.min(92, Math.floor((layout.width - 4 * GAP) / 5)))
        }
      >
        {ROWS.map((places) => (
          <Row key={places[0]} center gap={GAP}>
            {places.map(draw)}
          </Row>
        ))}
      </Column>
    </Banner>
  );
}
