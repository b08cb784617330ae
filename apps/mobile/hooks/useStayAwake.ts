import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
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

export function useStayAwake() {
  const { newId } = useApp().services;
  const inView = useIsInView();
  useEffect(() => {
    if (!inView) return;
    const tag = newId();
    // A browser may refuse, as on a low battery. The screen then dims as usual.
    const granted = activateKeepAwakeAsync(tag).then(
      () => true,
      () => false,
    );
    return () => void granted.then((isHeld) => (isHeld ? deactivateKeepAwake(tag) : undefined));
  }, [inView, newId]);
}
