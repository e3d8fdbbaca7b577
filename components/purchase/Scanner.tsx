import { Camera, CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLook } from '@/contexts/look';
import { usePreferences } from '@/services/preferences';
import { prepareScanner } from '@/services/scanner';
import { brand, radii } from '@/theme/tokens';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flow';
import { HardwareKeys } from '../ui/HardwareKeys';
import { Icon } from '../ui/Icon';
import { Press } from '../ui/Press';
import { Text } from '../ui/Text';

const REFUSED = 'The camera isn’t allowed. Allow it in this device’s settings, or search by name.';
const BROKEN = 'The camera didn’t start. Try again, or search by name.';
/** A keyboard-style scanner types far faster than this. */
const KEY_GAP_MS = 500;

interface Props {
  onScan(text: string): void;
  onProblem(message?: string): void;
}

const setCameraOn = (cameraOn: boolean) => usePreferences.setState({ cameraOn });

function Viewfinder({ onScan, onProblem }: Props) {
  const facing = usePreferences(({ cameraFacing }) => cameraFacing);
  const [ready, setReady] = useState(false);
  // In a browser the camera keeps the first handler that it is given.
  const latest = useRef(onScan);
  useEffect(() => void (latest.current = onScan));

  function fail(message: string) {
    onProblem(message);
    setCameraOn(false);
  }

  const start = useEffectEvent(() =>
    Camera.requestCameraPermissionsAsync()
      .then(({ granted }) => (granted ? prepareScanner().then(() => setReady(true)) : fail(REFUSED)))
      .catch(() => fail(BROKEN)),
  );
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
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={({ data }) => latest.current(data)}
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
        <Button look="quiet" label="Stop" grow={1} onPress={() => setCameraOn(false)} />
      </Row>
    </View>
  );
}

/** Reads a tag by camera or by keyboard-style scanner. A camera that was left on starts by itself next time. */
export function Scanner(props: Props) {
  const { wide } = useLook();
  const focused = useIsFocused();
  const cameraOn = usePreferences((preferences) => preferences.cameraOn);
  const typed = useRef({ text: '', at: 0 });

  function hear(key: string): boolean {
    const text = Date.now() - typed.current.at < KEY_GAP_MS ? typed.current.text : '';
    if (key.length === 1) typed.current = { text: text + key, at: Date.now() };
    if (key !== 'Enter' || !text.trim()) return false;
    typed.current.text = '';
    props.onScan(text);
    return true;
  }

  function open() {
    props.onProblem();
    setCameraOn(true);
  }

  return (
    <Column grow>
      {focused && <HardwareKeys onKey={hear} />}
      {cameraOn && focused ? (
        <Viewfinder {...props} />
      ) : (
        <Press onPress={open} style={{ flexGrow: 1, borderRadius: radii.banner }}>
          <Banner
            paw={null}
            style={{
              flexGrow: 1,
              padding: 16,
              alignItems: 'center',
              justifyContent: 'center',
              flexDirection: wide ? 'column' : 'row',
            }}
          >
            <Icon name="scan-outline" size={wide ? 200 : 64} color={brand.white} />
            <Column gap={wide ? 12 : 0} style={{ flexShrink: 1 }}>
              <Text kind="title" center color={brand.white}>
                Scan a pet tag
              </Text>
              <Text center color={brand.white}>
                Tap to use the camera
              </Text>
            </Column>
          </Banner>
        </Press>
      )}
    </Column>
  );
}
