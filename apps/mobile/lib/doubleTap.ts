import { Platform } from "react-native";

export const DOUBLE_TAP = { within: 400, reach: 24 };

/** A key or a screen reader gives no position. Phones and browsers spell the time differently. */
type Press = Partial<Record<"pageX" | "pageY" | "timestamp" | "timeStamp" | "detail", number>>;

/** The system counts a mouse's clicks, at the speed that its user chose. */
const countsClicks = Platform.OS === "web" && navigator.maxTouchPoints === 0;

let last = { control: "", x: 0, y: 0, at: -Infinity };

/** False for a double tap's second half, when another control has taken the first one's place. */
export function acceptTap(control: string, press: Press = {}) {
  const { pageX: x = 0, pageY: y = 0, timestamp: at = press.timeStamp ?? 0 } = press;
  const isNear = x > 0 && Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP.reach;
  const isCounted = countsClicks && (press.detail === 1 || press.detail === 2);
  const isSecond = isCounted ? press.detail === 2 : isNear && at - last.at < DOUBLE_TAP.within;
  if (isSecond && control !== last.control) return false;
  last = { control, x, y, at };
  return true;
}
