import { router, useNavigation } from 'expo-router';

/** After a reload there is nothing to go back to, so Back goes home. */
export const goBack = (home = '/') => (router.canGoBack() ? router.back() : router.replace(home));

/** Moves on after a save, unless staff have already left. A slow reply must not pull them off another screen. */
export function useLeave() {
  const navigation = useNavigation();
  return (go: () => void = goBack) => void (navigation.isFocused() && go());
}
