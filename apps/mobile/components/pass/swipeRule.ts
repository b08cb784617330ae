import type { ReactNode } from "react";

export interface SwipeProps {
  direction: "up" | "down";
  onSwipe: () => void;
  children: ReactNode;
}

const SWIPE_DISTANCE = 24;

export const SIGNS = { up: -1, down: 1 };

export const isSwipe = (direction: SwipeProps["direction"], travelled: number) =>
  SIGNS[direction] * travelled > SWIPE_DISTANCE;
