import { Stack } from 'expo-router';
import { useLook } from '@/contexts/look';

/** Screens draw their own headers. A stray swipe, with a dog in the other hand, must not leave a form. */
export const Routes = () => (
  <Stack
    screenOptions={{
      headerShown: false,
      animation: 'none',
      gestureEnabled: false,
      contentStyle: { backgroundColor: useLook().colors.page },
    }}
  />
);
