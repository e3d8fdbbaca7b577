import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { View } from 'react-native';
import { useLook } from '@/contexts/look';
import { radii } from '@/theme/tokens';
import { Button } from '../ui/Button';
import { Fill, Row } from '../ui/Flow';
import { QrCode } from '../ui/QrCode';
import { Text } from '../ui/Text';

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

/** Words to send, and a QR that takes them to the shop's phone. */
export function HandOff({
  text,
  link,
  caption,
  phone,
}: {
  text: string;
  link?: string;
  caption: string;
  phone?: string;
}) {
  const { colors } = useLook();
  return (
    <>
      <View style={{ padding: 16, borderRadius: radii.control, backgroundColor: colors.well }}>
        <Text selectable>{text}</Text>
      </View>
      <Row wrap center>
        {link && <QrCode url={link} label="QR for the shop’s phone" size={264} />}
        <Fill style={{ minWidth: 240, gap: 12 }}>
          <Text quiet>{caption}</Text>
          {phone ? (
            <Text kind="heading" selectable>
              {phone}
            </Text>
          ) : null}
          <CopyButton text={text} />
        </Fill>
      </Row>
    </>
  );
}
