import type { ReactNode } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

/** Tells what is inside that an edge is already cleared, or is covered by a bar. */
export function Insets({
  top,
  bottom,
  children,
}: {
  top?: number;
  bottom?: number;
  children: ReactNode;
}) {
  const insets = useSafeAreaInsets();
  return (
    <SafeAreaInsetsContext
      value={{ ...insets, top: top ?? insets.top, bottom: bottom ?? insets.bottom }}
    >
      {children}
    </SafeAreaInsetsContext>
  );
}
