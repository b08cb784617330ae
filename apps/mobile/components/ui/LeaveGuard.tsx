import { useIsFocused, useNavigation, usePathname } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { holdBrowserBack } from "@/lib/device/browserBack";
import { askBeforeClosing } from "@/lib/device/closing";
import { DiscardSheet } from "./DiscardSheet";

/** Asks before its screen is left with changes. */
export function LeaveGuard({ dirty }: { dirty: boolean }) {
  const navigation = useNavigation();
  const pathname = usePathname();
  const focused = useIsFocused();
  const [attempt, setAttempt] = useState<{ leave: () => void } | null>(null);

  usePreventRemove(dirty, ({ data }) =>
    setAttempt({ leave: () => navigation.dispatch(data.action) }),
  );
  useEffect(() => (dirty ? askBeforeClosing() : undefined), [dirty]);
  useEffect(() => {
    if (dirty && focused) return holdBrowserBack(pathname, (leave) => setAttempt({ leave }));
  }, [dirty, focused, pathname]);

  return attempt && <DiscardSheet onDiscard={attempt.leave} onKeep={() => setAttempt(null)} />;
}
