import { useState } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { QR_LEVEL } from '@/domain/print/drawing';
import { brand, radii } from '@/theme/tokens';

/** A link takes at least 29 modules, so this share of the square leaves four white ones all round, in dark too. */
const CODE_SHARE = 29 / 37;

/** A link as a QR, as large as fits up to `size`. */
export function QrCode({ url, label, size }: { url: string; label: string; size: number }) {
  const [side, setSide] = useState(size);
  return (
    <View
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setSide(nativeEvent.layout.width || size)}
      style={{
        width: size,
        maxWidth: '100%',
        aspectRatio: 1,
        borderRadius: radii.card,
        backgroundColor: brand.white,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <QRCode value={url} size={Math.floor(side * CODE_SHARE)} ecl={QR_LEVEL} />
    </View>
  );
}
