import { useIsFocused, useNavigation, usePathname } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useEffectEvent } from "react";
import { holdBrowserBack } from "@/lib/device/browserBack";

/** While it `holds`, every way back out of the screen goes to `onAttempt`, which may let it pass. */
export function useHeldBack(holds: boolean, onAttempt: (leave: () => void) => void) {
  const navigation = useNavigation();
  const pathname = usePathname();
  const focused = useIsFocused();
  const onBrowserBack = useEffectEvent(onAttempt);

  usePreventRemove(holds, ({ data }) => onAttempt(() => navigation.dispatch(data.action)));
  useEffect(() => {
    if (holds && focused) return holdBrowserBack(pathname, (leave) => onBrowserBack(leave));
  }, [holds, focused, pathname]);
}
