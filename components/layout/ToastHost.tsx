import { useIsFocused } from 'expo-router';
import { useLook } from '@/contexts/look';
import { hideToast, useToast } from '@/contexts/toast';
import { radii } from '@/theme/tokens';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flow';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const ICONS = { done: 'checkmark-circle', stamp: 'paw', problem: 'alert-circle' } as const;

/** Takes its own room under a screen's body, so it covers nothing. */
export function ToastHost() {
  const { colors, control } = useLook();
  const focused = useIsFocused();
  const toast = useToast((state) => (focused ? state.toast : null));
  if (!toast) return null;
  const { message, kind = 'done', action, faded } = toast;
  return (
    <Column center style={{ paddingHorizontal: 16, paddingVertical: 8, opacity: faded ? 0 : 1 }}>
      <Row
        role={kind === 'problem' ? 'alert' : 'status'}
        style={[
          {
            minHeight: control + 8,
            paddingVertical: 8,
            paddingLeft: 24,
            paddingRight: action ? 8 : 24,
            borderRadius: radii.card,
          },
          { backgroundColor: kind === 'problem' ? colors.red.ink : colors.ink },
        ]}
      >
        <Icon name={ICONS[kind]} color={colors.page} />
        <Text kind="label" color={colors.page}>
          {message}
        </Text>
        {action && (
          <Button
            look="quiet"
            size="small"
            disabled={faded}
            commits
            icon={action.label === 'Undo' ? 'arrow-undo' : undefined}
            label={action.label}
            onPress={() => {
              hideToast();
              return action.run();
            }}
          />
        )}
      </Row>
    </Column>
  );
}
