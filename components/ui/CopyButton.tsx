import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Button } from './Button';

export function CopyButton({ text, label = 'Copy' }: { text: string; label?: string }) {
  const [copied, setCopied] = useState<boolean>();
  return (
    <Button
      look="plain"
      icon={copied ? 'checkmark' : 'copy-outline'}
      label={copied === undefined ? label : copied ? 'Copied' : 'Couldn’t copy'}
      onPress={() => setStringAsync(text).then(setCopied)}
    />
  );
}
