import { useWindowDimensions } from "react-native";

/** Headings and verdicts grow only this much, so that the camera and the lists keep their room. */
export const COMPACT_TEXT_SCALE = 1.3;

const SHORT_BELOW = 740;

/** Whether what sits side by side must stack, and whether there is any height to spare. */
export function useScreenRoom() {
  const { height, fontScale } = useWindowDimensions();
  return {
    hasLargeText: fontScale > COMPACT_TEXT_SCALE,
    isShort: height / fontScale < SHORT_BELOW,
  };
}
