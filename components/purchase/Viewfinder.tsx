import { Camera, CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePreferences } from '@/services/preferences';
import { prepareScanner, watchCamera } from '@/services/scanner';
import { brand, radii } from '@/theme/tokens';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flow';
import { Icon } from '../ui/Icon';

const REFUSED = 'The camera isn’t allowed. Allow it in this device’s settings, or search by name.';
const BROKEN = 'The camera didn’t start. Try again, or search by name.';
/** A camera reports a code for as long as it sees it. It counts again only after this long out of sight. */
const OUT_OF_SIGHT_MS = 1500;

export interface ScannerProps {
  onScan(text: string): void;
  onProblem(message?: string): void;
}

export function Viewfinder({ onScan, onProblem, onStop }: ScannerProps & { onStop(): void }) {
  const facing = usePreferences(({ cameraFacing }) => cameraFacing);
  const [ready, setReady] = useState(false);
  const seen = useRef({ text: '', at: 0 });
  // In a browser the camera keeps the first handler that it is given.
  const latest = useRef(onScan);
  useEffect(() => void (latest.current = onScan));

  function see(text: string) {
    const stillInSight = text === seen.current.text && Date.now() - seen.current.at < OUT_OF_SIGHT_MS;
    seen.current = { text, at: Date.now() };
    if (!stillInSight) latest.current(text);
  }
  function fail(message: string) {
    onProblem(message);
    onStop();
  }
  const start = useEffectEvent(() =>
    Camera.requestCameraPermissionsAsync()
      .then(({ granted }) => (granted ? prepareScanner().then(() => setReady(true)) : fail(REFUSED)))
      .catch(() => fail(BROKEN)),
  );
  useEffect(() => watchCamera(), []);
  useEffect(() => void start(), []);

  return (
    <View
      style={{
        flexGrow: 1,
        minHeight: 300,
        borderRadius: radii.banner,
        overflow: 'hidden',
        backgroundColor: brand.navy,
      }}
    >
      {ready && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing={facing}
          barcodeScannerSettings={{
            barcodeTypes: ['qr', 'ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14'],
          }}
          onBarcodeScanned={({ data }) => see(data)}
          onMountError={() => fail(BROKEN)}
        />
      )}
      <Column grow center>
        <Icon name="scan-outline" size={190} color={brand.white} />
      </Column>
      <Row gap={8} style={{ padding: 12 }}>
        <Button
          look="quiet"
          icon="camera-reverse-outline"
          label="Flip"
          grow={1}
          onPress={() => usePreferences.setState({ cameraFacing: facing === 'back' ? 'front' : 'back' })}
        />
        <Button look="quiet" label="Stop" grow={1} onPress={onStop} />
      </Row>
    </View>
  );
}
