import type { PointerEvent } from "react";
import { isSwipe, type SwipeProps } from "./swipeRule";

// Pointer events, since the gesture libraries would add 200 kB before a pass can show.
export function Swipe({ direction, onSwipe, children }: SwipeProps) {
  function follow({ clientY: startY }: PointerEvent) {
    addEventListener(
      "pointerup",
      ({ clientY }) => isSwipe(direction, clientY - startY) && onSwipe(),
      { once: true },
    );
  }
  return (
    <div
      onPointerDown={follow}
      style={{ alignSelf: "center", touchAction: "none", userSelect: "none" }}
    >
      {children}
    </div>
  );
}
