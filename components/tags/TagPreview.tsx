import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { CUT_WIDTH, type Drawing, QR_LEVEL } from '@/domain/print/drawing';
import { brand, FONTS } from '@/theme/tokens';
import { Column } from '../ui/Flow';

/** The drawing that will be printed, as large as its place allows. */
export function TagPreview({ drawing: { title, width, height, cuts, lines, qr } }: { drawing: Drawing }) {
  const [room, setRoom] = useState({ width: 300, height: 360 });
  const scale = Math.min(room.width / width, room.height / height);
  const paper = { width: width * scale, height: height * scale };
  return (
    <View
      style={{ flexGrow: 1, minHeight: 360 }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
    >
      <Column center style={StyleSheet.absoluteFill}>
        <View
          role="img"
          aria-label={`Preview of ${title}`}
          style={[paper, cuts.length === 0 && { backgroundColor: brand.white, borderRadius: 1.5 * scale }]}
        >
          <Svg {...paper} viewBox={`0 0 ${width} ${height}`}>
            {cuts.map((path) => (
              <Path key={path} d={path} fill={brand.white} stroke={brand.black} strokeWidth={CUT_WIDTH} />
            ))}
            {lines.map(({ text, x, y, size, latin }) => (
              <SvgText
                key={y}
                x={x}
                y={y}
                fontSize={size}
                textAnchor="middle"
                fill={brand.black}
                {...(latin ? { fontFamily: FONTS.heavy } : { fontFamily: 'sans-serif', fontWeight: 'bold' })}
              >
                {text}
              </SvgText>
            ))}
          </Svg>
          <View style={{ position: 'absolute', left: qr.x * scale, top: qr.y * scale }}>
            <QRCode value={qr.value} size={qr.size * scale} ecl={QR_LEVEL} />
          </View>
        </View>
      </Column>
    </View>
  );
}
