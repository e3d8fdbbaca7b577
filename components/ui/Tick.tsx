import { useLook } from '@/contexts/look';
import { cardSurface } from './Card';
import { Fill } from './Flow';
import { Icon } from './Icon';
import { Press } from './Press';
import { Text } from './Text';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): unknown;
  role?: 'checkbox' | 'radio';
}

/** A card that is on or off. */
export function Tick({ label, hint, value, onChange, role = 'checkbox' }: Props) {
  const { colors, control, icon, gutter } = useLook();
  const box = {
    minHeight: control,
    paddingVertical: 12,
    paddingHorizontal: gutter - 4,
    gap: 12,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
  } as const;
  return (
    <Press
      role={role}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[cardSurface(colors), box, value && { borderColor: colors.main }]}
    >
      <Fill>
        <Text kind="label">{label}</Text>
        {hint && <Text quiet>{hint}</Text>}
      </Fill>
      <Icon
        name={value ? 'checkmark-circle' : 'ellipse-outline'}
        size={icon * 1.35}
        color={value ? colors.blue.ink : colors.quiet}
      />
    </Press>
  );
}
