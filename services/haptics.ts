import * as Haptics from 'expo-haptics';

// Many tablets have no motor, and that is no failure.
const ignore = () => undefined;

export const feelTap = () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore);

export const feelSaved = () =>
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore);
