import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { Animated, BackHandler, KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLook } from '@/contexts/look';
import { confirm } from '@/contexts/question';
import { useEntrance } from '@/hooks/useEntrance';
import { useKeyboardCrowding } from '@/hooks/useKeyboardCrowding';
import { goBack } from '@/hooks/useLeave';
import { useNoReply } from '@/hooks/useNoReply';
import { Notice } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flow';
import { HardwareKeys } from '../ui/HardwareKeys';
import { Text } from '../ui/Text';
import { ToastHost } from './ToastHost';

export interface ScreenProps {
  title: string;
  /** In place of Back, on a screen that has none. */
  lead?: ReactNode;
  onBack?(): void;
  /** Badges and buttons at the right of the title. */
  actions?: ReactNode;
  /** The main buttons, always in view. */
  footer?: ReactNode;
  problem?: string | false;
  /** Makes Back ask before typed text is lost. */
  unsaved?: boolean;
  onDiscard?(): void;
  /** For a screen whose own List does the scrolling. */
  fixed?: boolean;
}

export function Screen({
  title,
  lead,
  onBack = goBack,
  actions,
  footer,
  problem,
  unsaved,
  onDiscard,
  fixed,
  children,
}: PropsWithChildren<ScreenProps>) {
  const { colors, gutter, narrow } = useLook();
  const focused = useIsFocused();
  const noReply = useNoReply();
  const insets = useSafeAreaInsets();
  const { crowded, onLayout } = useKeyboardCrowding();
  const opacity = useEntrance(140).interpolate({ inputRange: [0, 1], outputRange: [0.4, 1] });

  async function back() {
    const warning = noReply
      ? 'It is not known yet whether this was saved.'
      : 'What you entered here will be lost.';
    if (
      unsaved &&
      !(await confirm(noReply ? 'Leave now?' : 'Leave without saving?', warning, 'Leave', 'Keep editing'))
    )
      return;
    // While the outcome is unknown the draft keeps the record's name, in case it is typed in again.
    if (!noReply) onDiscard?.();
    onBack();
  }

  useHardwareBack(lead ? undefined : back);

  // The actions drop to a second line rather than squeeze the title. A shop's name shortens instead.
  const titleRoom = Math.min((narrow ? 96 : 170) + title.length * 19, narrow ? 280 : lead ? 220 : 500);
  const sides = { paddingLeft: gutter + insets.left, paddingRight: gutter + insets.right };
  const body = { ...sides, paddingTop: gutter, paddingBottom: footer ? 4 : gutter, gap: 16 };
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.page }}>
      <View role="main" onLayout={onLayout} style={{ flex: 1, paddingBottom: insets.bottom }}>
        <Row
          wrap
          style={[
            sides,
            {
              paddingTop: 16 + insets.top,
              paddingBottom: 15,
              // While typing in a small space, the fields need the room more.
              display: crowded ? 'none' : 'flex',
              backgroundColor: colors.card,
              borderBottomWidth: 1,
              borderColor: colors.edge,
            },
          ]}
        >
          <Row style={{ flex: 1, minWidth: titleRoom, gap: 20 }}>
            {lead ?? <Button look="quiet" icon="arrow-back" label="Back" iconOnly={narrow} onPress={back} />}
            <Text
              kind="title"
              role="heading"
              aria-level={1}
              lines={narrow ? 2 : 1}
              style={{ flex: 1, minWidth: 0 }}
            >
              {title}
            </Text>
          </Row>
          {actions && (
            <Row wrap gap={narrow ? 8 : 16} style={!narrow && { marginLeft: 'auto' }}>
              {actions}
            </Row>
          )}
        </Row>
        <Animated.View style={{ flex: 1, opacity, overflow: 'hidden' }}>
          {fixed ? (
            <View style={[body, { flex: 1 }]}>{children}</View>
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[body, { flexGrow: 1 }]}
            >
              {children}
            </ScrollView>
          )}
        </Animated.View>
        <ToastHost />
        {focused && <HardwareKeys />}
        {(footer || noReply) && (
          <Column gap={12} style={[sides, { paddingTop: 12, paddingBottom: gutter }]}>
            <Notice text={noReply ?? problem} tone={noReply ? 'gold' : 'red'} />
            <Row wrap={narrow} gap={narrow ? 8 : 16} style={{ alignItems: 'stretch' }}>
              {footer}
            </Row>
          </Column>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Android's own Back does what the button does. */
function useHardwareBack(back?: () => unknown) {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused || !back || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => Boolean(back()));
    return () => subscription.remove();
  });
}
