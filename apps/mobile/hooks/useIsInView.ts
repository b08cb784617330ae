import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useApp } from "./useApp";

/** Whether this screen is the one in front of the user. Screens stay mounted when covered. */
export function useIsInView() {
  const { connectivity } = useApp().services;
  const [foreground, setForeground] = useState(true);
  useEffect(() => connectivity.onForegroundChange(setForeground), [connectivity]);
  return useIsFocused() && foreground;
}
