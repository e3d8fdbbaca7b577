import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

export interface HardwareKeysProps {
  /** Gets a character, "Backspace" or "Enter", and says whether it used it. */
  onKey(key: string): boolean;
}

/** Hears a plugged-in keyboard or scanner. A tablet sends keys only to a focused field, so this is an unseen one. */
export function HardwareKeys({ onKey }: HardwareKeysProps) {
  const field = useRef<TextInput>(null);
  const before = useRef('');

  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidHide',
      () => TextInput.State.currentlyFocusedInput() ?? field.current?.focus(),
    );
    return () => subscription.remove();
  }, []);

  // Android reports key presses from the on-screen keyboard only, so the keys are read from the text.
  function hear(text: string) {
    if (text.length < before.current.length) onKey('Backspace');
    for (const key of text.slice(before.current.length)) onKey(key);
    before.current = text;
  }

  return (
    <TextInput
      ref={field}
      aria-hidden
      autoFocus
      caretHidden
      autoCorrect={false}
      autoCapitalize="none"
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onChangeText={hear}
      onSubmitEditing={() => onKey('Enter')}
      style={{ position: 'absolute', width: 1, height: 1, opacity: 0 }}
    />
  );
}
