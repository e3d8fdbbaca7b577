import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';
import { hearKey, SCAN_GAP_MS } from '@/services/key-reader';

/** Hears a plugged-in keyboard or scanner. A tablet sends keys only to a focused field, so this is an unseen one. */
export function HardwareKeys() {
  const field = useRef<TextInput>(null);
  const before = useRef('');

  useEffect(() => {
    const listen = () => TextInput.State.currentlyFocusedInput() ?? field.current?.focus();
    listen();
    const subscription = Keyboard.addListener('keyboardDidHide', listen);
    // Nothing announces that a dialog has closed and left the focus nowhere.
    const timer = setInterval(listen, SCAN_GAP_MS);
    return () => {
      subscription.remove();
      clearInterval(timer);
    };
  }, []);

  // Android reports key presses from the on-screen keyboard only, so the keys are read from the text.
  function hear(text: string) {
    if (text.length < before.current.length) hearKey('Backspace');
    for (const key of text.slice(before.current.length)) hearKey(key);
    before.current = text;
  }

  return (
    <TextInput
      ref={field}
      aria-hidden
      caretHidden
      autoCorrect={false}
      autoCapitalize="none"
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onChangeText={hear}
      onSubmitEditing={() => hearKey('Enter')}
      style={{ position: 'absolute', width: 1, height: 1, opacity: 0 }}
    />
  );
}
