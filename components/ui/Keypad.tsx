import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { useLook } from '@/contexts/look';
import { useHardwareInput } from '@/hooks/useHardwareInput';
import { typedKeys } from '@/services/key-reader';
import { radii } from '@/theme/tokens';
import { Column, Grid, Row } from './Flow';
import { Icon } from './Icon';
import { Press } from './Press';
import { Text } from './Text';

const KEYS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', 'Clear', '0', 'Backspace'];
const PLACES = [0, 1, 2, 3];

interface Props {
  value: string;
  onChange(digits: string): void;
  secret?: boolean;
  disabled?: boolean;
  /** False while its screen is covered by another. */
  listening?: boolean;
}

/** Four digits, by finger or by keyboard. A fifth starts again. */
export function Keypad({ value, onChange, secret, disabled, listening = true }: Props) {
  const { colors, control } = useLook();

  // A quick typist can send the next key before the last one is drawn.
  const typed = useRef(value);
  useLayoutEffect(() => void (typed.current = value), [value]);

  function type(key: string) {
    if (disabled || !KEYS.includes(key)) return;
    const digits = typed.current;
    if (key.length > 1) typed.current = key === 'Clear' ? '' : digits.slice(0, -1);
    else typed.current = digits.length < PLACES.length ? digits + key : key;
    onChange(typed.current);
  }
  useHardwareInput(typedKeys, listening, type);

  const cell = {
    minHeight: control,
    borderRadius: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  return (
    <Column grow gap={12}>
      <Row
        gap={12}
        role="status"
        aria-label={secret ? `${value.length} of 4 digits` : `Digits: ${value}`}
        style={{ flexGrow: 1, alignItems: 'stretch' }}
      >
        {PLACES.map((place) => (
          <View
            key={place}
            style={[cell, { flex: 1, backgroundColor: value[place] ? colors.blue.tint : colors.well }]}
          >
            {value[place] !== undefined &&
              (secret ? (
                <Icon name="ellipse" color={colors.blue.ink} />
              ) : (
                <Text kind="figure" color={colors.blue.ink}>
                  {value[place]}
                </Text>
              ))}
          </View>
        ))}
      </Row>
      <Grid columns={3} gap={12} style={{ flexGrow: 4 }}>
        {KEYS.map((key) => (
          <Press
            key={key}
            aria-label={key}
            disabled={disabled}
            onPress={() => type(key)}
            style={[
              cell,
              { flexGrow: 1, borderWidth: 2, borderColor: colors.edge, backgroundColor: colors.card },
            ]}
          >
            {key === 'Backspace' ? (
              <Icon name="backspace-outline" size={42} />
            ) : (
              <Text kind={key === 'Clear' ? 'button' : 'display'}>{key}</Text>
            )}
          </Press>
        ))}
      </Grid>
    </Column>
  );
}
