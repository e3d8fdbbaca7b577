import { View } from 'react-native';
import { useLook } from '@/contexts/look';
import { radii } from '@/theme/tokens';
import { CopyButton } from '../ui/CopyButton';
import { Fill, Row } from '../ui/Flow';
import { QrCode } from '../ui/QrCode';
import { Text } from '../ui/Text';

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
