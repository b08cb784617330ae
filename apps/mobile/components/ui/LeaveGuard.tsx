import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { askBeforeClosing } from "@/lib/device/closing";
import { DiscardSheet } from "./DiscardSheet";

/** Asks before its screen is left with changes. */
export function LeaveGuard({ dirty }: { dirty: boolean }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(dirty, ({ data }) => setLeaving(data.action));
  useEffect(() => (dirty ? askBeforeClosing() : undefined), [dirty]);

  return (
    leaving && (
      <DiscardSheet
        onDiscard={() => navigation.dispatch(leaving)}
        onKeep={() => setLeaving(null)}
      />
    )
  );
}
