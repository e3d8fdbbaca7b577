import { TextInput } from 'react-native';

export interface HardwareKeysProps {
  /** Gets a character, "Backspace" or "Enter", and says whether it used it. */
  onKey(key: string): boolean;
}

/** Hears a plugged-in keyboard or scanner. A tablet sends keys only to a focused field, so this is an unseen one. */
export const HardwareKeys = ({ onKey }: HardwareKeysProps) => (
  <TextInput
    aria-hidden
    autoFocus
    caretHidden
    autoCorrect={false}
    autoCapitalize="none"
    showSoftInputOnFocus={false}
    submitBehavior="submit"
    onKeyPress={({ nativeEvent: { key } }) => key !== 'Enter' && onKey(key)}
    onSubmitEditing={() => onKey('Enter')}
    style={{ position: 'absolute', width: 1, height: 1, opacity: 0 }}
  />
);
