import type { Direction } from "./arrowKeys";

const DIRECTIONS: Record<string, Direction> = {
  ArrowLeft: "left",
  ArrowUp: "up",
  ArrowDown: "down",
  ArrowRight: "right",
};

export function onArrowKey(listener: (direction: Direction) => void) {
  function onKeyDown(event: KeyboardEvent) {
    const direction = DIRECTIONS[event.key];
    // With a modifier, an arrow is one of the browser's own shortcuts.
    if (!direction || event.altKey || event.ctrlKey || event.metaKey) return;
    event.preventDefault();
    listener(direction);
  }
  window.addEventListener("keydown", onKeyDown);
  return () => window.removeEventListener("keydown", onKeyDown);
}
