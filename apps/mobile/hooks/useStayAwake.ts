import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";
import { useApp } from "./useApp";
import { useIsInView } from "./useIsInView";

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
