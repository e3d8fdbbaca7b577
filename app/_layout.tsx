import { Slot } from 'expo-router';
import { AppFrame } from '@/components/layout/AppFrame';

export { Recovery as ErrorBoundary } from '@/components/layout/Recovery';

export default function RootLayout() {
  return (
    <AppFrame>
      <Slot />
    </AppFrame>
  );
}
