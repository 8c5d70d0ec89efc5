import * as Haptics from "expo-haptics";

export const haptics = {
  /** Tabs, chips and ratings. */
  light: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  /** A change of status. */
  medium: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};
