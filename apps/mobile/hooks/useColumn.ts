import { createContext, use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes, space } from "@/lib/design/tokens";
import { useDensity } from "./useDensity";

export const ColumnWidthContext = createContext<number>(sizes.column);

/** The style that centres content in the screen's column, inside its gutters. */
export function useColumn() {
  const { left, right } = useSafeAreaInsets();
  const paddingHorizontal = Math.max(useDensity().gutter, left, right);
  return {
    width: "100%",
    maxWidth: use(ColumnWidthContext),
    alignSelf: "center",
    paddingHorizontal,
  } as const;
}

/** The room that scrolling content leaves at its end, to clear the home bar and the tab bar. */
export const useEndClearance = () => useSafeAreaInsets().bottom + space.xl;
