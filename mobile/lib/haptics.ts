import * as Haptics from 'expo-haptics';

/** Named by what happened, so that the same kind of moment always feels the same. */
export const haptics = {
  pressed: (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  chose: (): void => void Haptics.selectionAsync(),
  saved: (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  metGoal: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};
