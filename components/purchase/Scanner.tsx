import { useIsFocused } from 'expo-router';
import { useLook } from '@/contexts/look';
import { usePreferences } from '@/services/preferences';
import { brand, radii } from '@/theme/tokens';
import { Banner } from '../ui/Banner';
import { Column } from '../ui/Flow';
import { Icon } from '../ui/Icon';
import { Press } from '../ui/Press';
import { Text } from '../ui/Text';
import { type ScannerProps, Viewfinder } from './Viewfinder';

const setCameraOn = (cameraOn: boolean) => usePreferences.setState({ cameraOn });

/** Reads a tag by camera. One that was left on starts by itself next time. */
export function Scanner(props: ScannerProps) {
  const { wide } = useLook();
  const focused = useIsFocused();
  const cameraOn = usePreferences((preferences) => preferences.cameraOn);

  function open() {
    props.onProblem();
    setCameraOn(true);
  }

  return (
    <Column grow>
      {cameraOn && focused ? (
        <Viewfinder {...props} onStop={() => setCameraOn(false)} />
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
