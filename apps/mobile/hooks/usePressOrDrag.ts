import { useRef } from "react";

/** The release of a drag reaches the control under it this much later, at most. */
const RELEASE_LAG = 150;

/** A press on the plan, unless it is only the end of a drag. Keys and screen readers never drag. */
export function usePressOrDrag(onPress: (id: string) => void) {
  const deafUntil = useRef(0);
  const noteDrag = (isDragging: boolean) => {
    deafUntil.current = isDragging ? Infinity : performance.now() + RELEASE_LAG;
  };
  const press = (id: string) => performance.now() > deafUntil.current && onPress(id);
  return { press, noteDrag };
}
