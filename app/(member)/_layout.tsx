import { Redirect } from 'expo-router';
import { View } from 'react-native';
import { QuestionHost } from '@/components/layout/QuestionHost';
import { Routes } from '@/components/layout/Routes';
import { LookProvider } from '@/contexts/look';
import { usePreferences } from '@/services/preferences';

/** The member's pages, at phone size. They never ask for the counter's sign-in. */
export default function MemberLayout() {
  if (usePreferences(({ counterMode }) => counterMode)) return <Redirect href="/" />;
  return (
    <LookProvider scale="phone">
      <View style={{ flex: 1, width: '100%', maxWidth: 520, alignSelf: 'center' }}>
        <Routes />
        <QuestionHost />
      </View>
    </LookProvider>
  );
}
