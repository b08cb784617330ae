import { useWindowDimensions } from "react-native";

/** In points of unscaled text. Any narrower, and words break beside a picture or a second column. */
const ROOM_SIDE_BY_SIDE = 270;

/** Whether the system's text size is large for this screen, so that text needs the whole width. */
export function useLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOM_SIDE_BY_SIDE;
}
