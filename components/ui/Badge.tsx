import type { ReactNode } from 'react';
import { useLook } from '@/contexts/look';
import { brand, radii, type Tone } from '@/theme/tokens';
import { Row } from './Flow';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  icon?: IconName;
  tone: Tone | 'stamp';
}

export function Badge({ label, icon, tone }: BadgeProps) {
  const { colors, badge, type } = useLook();
  const { ink, tint } = tone === 'stamp' ? { ink: brand.navy, tint: brand.stamp } : colors[tone];
  return (
    <Row
      gap={8}
      style={{
        minHeight: badge,
        paddingVertical: 4,
        paddingHorizontal: badge / 3,
        borderRadius: badge / 2,
        backgroundColor: tint,
      }}
    >
      {icon && <Icon name={icon} size={type.label.fontSize + 3} color={ink} />}
      <Text kind="label" color={ink}>
        {label}
      </Text>
    </Row>
  );
}

/** A sentence that needs noticing. It renders nothing without one. */
export function Notice({
  text,
  tone = 'red',
  icon = 'alert-circle',
  children,
}: {
  text?: string | null | false;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
}) {
  const { ink, tint } = useLook().colors[tone];
  if (!text) return null;
  return (
    <Row
      role="alert"
      gap={12}
      wrap
      style={{ padding: 16, borderRadius: radii.control, backgroundColor: tint }}
    >
      <Icon name={icon} color={ink} />
      <Text kind="label" color={ink} style={{ flex: 1, minWidth: 160 }}>
        {text}
      </Text>
      {children}
    </Row>
  );
}
