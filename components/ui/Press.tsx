import { type ComponentType, createContext, type ReactNode, useContext, useRef, useState } from 'react';
import {
  type AccessibilityProps,
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { noteActivity } from '@/contexts/activity';
import { useQuestion } from '@/contexts/question';
import { explain, ProblemContext } from '@/contexts/toast';
import { feelTap } from '@/services/haptics';
import { onReplyLost } from '@/services/send-write';
import { armDoubleTapGuard, isDoubleTap } from './double-tap-guard';

type TouchableProps = Pick<PressableProps, 'role' | 'aria-busy'> &
  Pick<PressProps, 'disabled' | 'style'> &
  Record<'onPress' | 'onPressIn' | 'onPressOut', (event: GestureResponderEvent) => void> & {
    children: ReactNode;
  };

/** What draws a press. The counter gives it Paper's ripple, which is a tenth of a phone's download. */
export const TouchableContext = createContext<{ Touchable: ComponentType<TouchableProps> }>({
  Touchable: ({ style, ...rest }) => (
    <Pressable style={({ pressed }) => [style, pressed && { opacity: 0.75 }]} {...rest} />
  ),
});

export interface PressProps extends AccessibilityProps {
  /** While a promise from it is under way, further presses are ignored. If that rejects, the reason is shown. */
  onPress(): unknown;
  disabled?: boolean;
  /** For a press that saves and moves on: the second half of a double tap must not land on whatever comes next. */
  commits?: boolean;
  style?: StyleProp<ViewStyle>;
  tabIndex?: 0 | -1;
}

/** Under every button, chip, key, row and tile. */
export function Press({
  onPress,
  disabled,
  commits,
  style,
  children,
  ...rest
}: PressProps & { children: ReactNode | ((busy: boolean) => ReactNode) }) {
  const report = useContext(ProblemContext);
  const { Touchable } = useContext(TouchableContext);
  const [down, setDown] = useState(false);
  const [busy, setBusy] = useState(false);
  const working = useRef(false);

  async function press(event?: GestureResponderEvent) {
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (working.current || isDoubleTap(pageX, pageY)) return;
    if (commits) armDoubleTapGuard(pageX, pageY);
    else armDoubleTapGuard();
    feelTap();
    noteActivity();
    // Only a wait long enough to notice gets a spinner, and waiting for an answer in a dialog is not one.
    const spinner = setTimeout(() => setBusy(!useQuestion.getState().open), 200);
    function release() {
      stopWaiting();
      clearTimeout(spinner);
      if (working.current) setBusy(false);
      working.current = false;
    }
    // After a lost reply it is safe to press again, and the wait may be long.
    const stopWaiting = onReplyLost(release);
    try {
      const outcome = onPress();
      working.current = outcome instanceof Promise;
      await outcome;
    } catch (error) {
      report(explain(error));
    } finally {
      release();
    }
  }

  return (
    <Touchable
      role="button"
      aria-busy={busy}

      disabled={disabled}
      onPress={(event) => void press(event)}
      onPressIn={() => setDown(true)}
      onPressOut={() => setDown(false)}
      style={[style, disabled && { opacity: 0.4 }, down && { transform: [{ scale: 0.98 }] }]}
      {...rest}
    >
      <>{typeof children === 'function' ? children(busy) : children}</>
    </Touchable>
  );
}
