import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { dayOf, type Instant } from '@/domain/calendar';
import { formatWeight } from '@/domain/formats';
import { dotted, nameDay } from '@/domain/wording';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flow';
import { Text } from '../ui/Text';

const HEIGHT = 88;
const DOT = 7;

/** A pet's weight over time, once there are three to join up. */
export function WeightChart({ weights }: { weights: { at: Instant; kg: number }[] }) {
  const { shop, today } = useCounter();
  const { ink } = useLook().colors.teal;
  const [width, setWidth] = useState(0);
  const [first, last] = [weights[0], weights.at(-1)];
  if (!first || !last || weights.length < 3) return null;

  const scale = (values: number[], size: number) => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return values.map((value) => DOT + (size - 2 * DOT) * (high > low ? (value - low) / (high - low) : 0.5));
  };
  const ys = scale(
    weights.map(({ kg }) => -kg),
    HEIGHT,
  );
  const points = scale(
    weights.map(({ at }) => Date.parse(at)),
    width,
  ).map((x, index) => [x, ys[index]]);

  return (
    <Card style={{ padding: 16, gap: 8 }}>
      <View
        role="img"
        aria-label={`Weights: ${weights.map(({ kg }) => formatWeight(shop, kg)).join(', ')}`}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width="100%" height={HEIGHT}>
          <Polyline
            points={points.join(' ')}
            fill="none"
            stroke={ink}
            strokeWidth={4}
            strokeLinejoin="round"
          />
          {points.map(([x, y], index) => (
            <Circle key={index} cx={x} cy={y} r={DOT} fill={ink} />
          ))}
        </Svg>
      </View>
      <Row spread>
        {[first, last].map(({ at, kg }, index) => (
          <Text key={index} kind={index ? 'label' : 'body'} quiet={!index}>
            {dotted(formatWeight(shop, kg), nameDay(shop, dayOf(shop, at), today))}
          </Text>
        ))}
      </Row>
    </Card>
  );
}
