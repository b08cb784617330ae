import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
} from "expo-haptics";
import { Vibration } from "react-native";

export const haptics = {
  tap: () => void impactAsync(ImpactFeedbackStyle.Light),
  good: () => void notificationAsync(NotificationFeedbackType.Success),
  caution: () => void notificationAsync(NotificationFeedbackType.Warning),
  bad: () => void notificationAsync(NotificationFeedbackType.Error),
  /** Strong enough to feel through a pocket, beside a speaker. */
  summon: () => Vibration.vibrate([0, 400, 150, 400]),
};
