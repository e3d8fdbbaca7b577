import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useLook } from '@/contexts/look';
import { brand } from '@/theme/tokens';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Split } from '../ui/Flow';
import { HardwareKeys } from '../ui/HardwareKeys';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

/** The layout of Sign-in and Staff PIN: a welcome beside the one thing to do. */
export function SignInLayout({
  name,
  motto,
  logoUrl,
  children,
}: PropsWithChildren<{ name: string; motto: string; logoUrl?: string | null }>) {
  const { colors, gutter, wide, narrow } = useLook();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.page }}>
      <SafeAreaView role="main" style={{ flex: 1 }}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1, padding: gutter }}
        >
          <Split>
            <Banner
              paw={{ size: wide ? 380 : 260, bottom: -70, right: -60 }}
              style={{ flexGrow: 1, justifyContent: 'center', padding: narrow ? gutter : 40 }}
            >
              {!narrow && <Logo url={logoUrl} size={wide ? 120 : 88} />}
              <Text kind={narrow || name.length > 16 ? 'title' : 'figure'} color={brand.white} lines={4}>
                {name}
              </Text>
              {!narrow && (
                <Text kind="button" color={brand.white}>
                  {motto}
                </Text>
              )}
            </Banner>
            <Card grow style={{ justifyContent: 'center' }}>
              {children}
            </Card>
          </Split>
        </ScrollView>
        <HardwareKeys />
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
