import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks a message when it appears. Browsers do this by role; phones must be told. */
export function useAnnouncement(text: string | null | undefined | false) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
