import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useCounter } from '@/contexts/counter';
import { TENTH_IS_FREE } from '@/domain/wording';
import { useIdleTimeout } from '@/hooks/useIdleTimeout';
import { useStayAwake } from '@/hooks/useStayAwake';
import { brand, SCHEMES } from '@/theme/tokens';
import { ForgotPin } from '../access/ForgotPin';
import { Banner } from '../ui/Banner';
import { armDoubleTapGuard } from '../ui/double-tap-guard';
import { Column, Row } from '../ui/Flow';
import { Logo } from '../ui/Logo';
import { QrCode } from '../ui/QrCode';
import { Text } from '../ui/Text';
import { ExitKeypad } from './ExitKeypad';
import { Headline } from './Headline';
import { useSignLayout } from './useSignLayout';

const LONG_PRESS_MS = 800;

/** White in dark too, for the cameras. */
function Invitation() {
  const { wide, narrow, tight, height } = useSignLayout();
  const { ink, quiet } = SCHEMES.light;
  const card = { padding: narrow ? 8 : 24, borderRadius: 36, backgroundColor: brand.white };
  const title = (
    <Text kind={narrow ? 'heading' : 'display'} color={ink}>
      Scan to join
    </Text>
  );
  const code = (
    <QrCode
      url={useCounter().shop.joinUrl}
      label="Join QR"
      size={wide ? Math.min(420, height - 290) : height * (tight ? 0.24 : 0.29)}
    />
  );
  const perks = !narrow && (
    <>
      <Text kind="button" color={ink}>
        A free tag for your pet
      </Text>
      <Text color={quiet}>{TENTH_IS_FREE}</Text>
    </>
  );
  if (!wide && !narrow)
    return (
      <Row style={card}>
        {code}
        <Column gap={8} style={{ flex: 1 }}>
          {title}
          {perks}
        </Column>
      </Row>
    );
  return (
    <Column center gap={0} style={[card, wide && { width: '43%' }]}>
      {title}
      {code}
      {perks}
    </Column>
  );
}

/** Faces the shop. It shows no member's data, and only a long press and a PIN lead out of it. */
export function CounterMode() {
  const { shop } = useCounter();
  const { wide, narrow, tight } = useSignLayout();
  const [leaving, setLeaving] = useState<'by PIN' | 'by password'>();
  const [hinting, setHinting] = useState(true);
  const { refused } = useStayAwake();
  const stay = useCallback(() => setLeaving(undefined), []);
  useIdleTimeout(1, leaving === 'by password', stay);
  const longPress = useMemo(
    () =>
      Gesture.LongPress()
        .minDuration(LONG_PRESS_MS)
        .maxDistance(60)
        .runOnJS(true)
        .onStart(() => setLeaving('by PIN'))
        // Some browsers turn the lifting finger into a tap on the keypad under it.
        .onEnd(({ absoluteX, absoluteY }) => armDoubleTapGuard(absoluteX, absoluteY)),
    [],
  );

  useEffect(() => {
    const timer = setTimeout(() => setHinting(false), 6000);
    const back =
      Platform.OS === 'android' ? BackHandler.addEventListener('hardwareBackPress', () => true) : undefined;
    return () => {
      clearTimeout(timer);
      back?.remove();
    };
  }, []);

  if (leaving === 'by password') return <ForgotPin onBack={stay} />;
  return (
    <GestureHandlerRootView>
      <StatusBar hidden />
      <GestureDetector gesture={longPress}>
        <View
          role="main"
          collapsable={false}
          style={{ flex: 1 }}
          accessibilityActions={[{ name: 'longpress', label: 'Leave Counter Mode' }]}
          onAccessibilityAction={() => setLeaving('by PIN')}
        >
          <Banner
            paw={{ size: 420, bottom: -230, left: '33%' }}
            style={{ flex: 1, borderRadius: 0, padding: narrow ? 16 : tight ? 44 : 52 }}
          >
            <SafeAreaView style={{ flex: 1, gap: narrow ? 12 : 32, flexDirection: wide ? 'row' : 'column' }}>
              <Column gap={8} style={{ flex: 1, justifyContent: 'space-between', overflow: 'hidden' }}>
                <Row style={{ gap: 20 }}>
                  {shop.logoUrl && <Logo url={shop.logoUrl} size={tight ? 56 : 112} />}
                  <Text
                    kind={tight ? 'heading' : 'display'}
                    role="heading"
                    aria-level={1}
                    color={brand.white}
                    lines={2}
                  >
                    {shop.name}
                  </Text>
                </Row>
                <Headline />
              </Column>
              <Invitation />
            </SafeAreaView>
            {(hinting || refused) && !narrow && (
              <Text center color={brand.white} style={{ position: 'absolute', left: 0, right: 0, top: 10 }}>
                {refused
                  ? 'Tap once to keep the screen on, or turn off auto-lock.'
                  : 'To leave, press and hold anywhere.'}
              </Text>
            )}
          </Banner>
        </View>
      </GestureDetector>
      {leaving && <ExitKeypad onClose={stay} onForgot={() => setLeaving('by password')} />}
    </GestureHandlerRootView>
  );
}
