import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";
import { Vibration } from "react-native";

export const haptics = {
  tap: () => void impactAsync(ImpactFeedbackStyle.Light),
  good: () => void notificationAsync(NotificationFeedbackType.Success),
  caution: () => void notificationAsync(NotificationFeedbackType.Warning),
  bad: () => void notificationAsync(NotificationFeedbackType.Error),
  /** An iPhone plays no haptics while its camera is on, and the door must feel a refusal. */
  buzz: () => Vibration.vibrate(),
  /** Strong enough to feel through a pocket, beside a speaker. */
  summon: () => Vibration.vibrate([0, 400, 150, 400]),
};
