import { useIsFocused } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useLook } from '@/contexts/look';
import { hideToast, useToast } from '@/contexts/toast';
import { radii } from '@/theme/tokens';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flow';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const ICONS = { done: 'checkmark-circle', stamp: 'paw', problem: 'alert-circle' } as const;

/** Sits at the foot of a screen's body, so it never covers the main buttons. */
export function ToastHost() {
  const { colors, control } = useLook();
  const focused = useIsFocused();
  const toast = useToast((state) => (focused ? state.toast : null));
  if (!toast) return null;
  const { message, kind = 'done', action } = toast;
  return (
    <Column center style={styles.dock}>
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

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: 16, right: 16, bottom: 16, pointerEvents: 'box-none' },
});
