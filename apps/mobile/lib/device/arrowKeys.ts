export type Direction = "left" | "up" | "down" | "right";

/** A phone's own keyboard has no arrows, and on an attached one they move the system's focus. */
export const onArrowKey: (
  listener: (direction: Direction) => void,
) => (() => void) | undefined = () => undefined;
