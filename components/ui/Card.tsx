import type { PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import { useLook } from '@/contexts/look';
import { type Colors, radii, type TypeStyle } from '@/theme/tokens';
import { Column, Row } from './Flow';
import { Text } from './Text';

export const cardSurface = (colors: Colors) => ({
  backgroundColor: colors.card,
  borderColor: colors.edge,
  borderWidth: 1,
  borderRadius: radii.card,
  boxShadow: colors.shadow,
});

export function Card({ grow, center, style, ...rest }: ViewProps & { grow?: boolean; center?: boolean }) {
  const { colors, gutter } = useLook();
  return (
    <Column grow={grow} center={center} style={[cardSurface(colors), { padding: gutter }, style]} {...rest} />
  );
}

export const Rule = () => <View style={{ height: 1, backgroundColor: useLook().colors.edge }} />;

/** A label on the left and its value on the right. */
export const Fact = ({
  label,
  value,
  kind = 'label',
}: {
  label: string;
  value: string;
  kind?: TypeStyle;
}) => (
  <Row spread wrap style={{ rowGap: 0 }}>
    <Text quiet>{label}</Text>
    <Text kind={kind} style={{ flexGrow: 1, textAlign: 'right' }}>
      {value}
    </Text>
  </Row>
);

export const Section = ({ title, children }: PropsWithChildren<{ title: string }>) => (
  <Column gap={12}>
    <Text kind="heading" role="heading" aria-level={2}>
      {title}
    </Text>
    {children}
  </Column>
);
