import { AccessibilityInfo, type View } from "react-native";

export const moveFocusInto = (view: View) =>
  AccessibilityInfo.sendAccessibilityEvent(view, "focus");
