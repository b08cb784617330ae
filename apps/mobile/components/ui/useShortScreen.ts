import { useWindowDimensions } from "react-native";

/** In points of unscaled text. */
const SHORT_BELOW = 740;

/** Whether the screen has no height to spare. */
export function useShortScreen() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_BELOW;
}
