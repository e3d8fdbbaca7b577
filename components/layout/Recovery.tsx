import type { ErrorBoundaryProps } from 'expo-router';
import { View } from 'react-native';
import { useLook } from '@/contexts/look';
import { useSessionActions } from '@/hooks/useSignIn';
import { Button } from '../ui/Button';
import { EmptyNotice } from '../ui/States';

/** Stands in for a screen that failed to draw. The queue is under its own keys and is never touched. */
export function Recovery({ retry }: ErrorBoundaryProps) {
  const { clearCacheIfOnline } = useSessionActions();
  // The cache may be the cause.
  const reopen = () => clearCacheIfOnline().then(retry, retry);
  return (
    <View role="main" style={{ flex: 1, backgroundColor: useLook().colors.page }}>
      <EmptyNotice
        icon="bandage-outline"
        tone="gold"
        title="Something went wrong"
        body="Every sale and stamp that was saved is safe. Open Wagtill again to carry on."
      >
        <Button icon="refresh" label="Open again" size="large" onPress={reopen} />
      </EmptyNotice>
    </View>
  );
}
