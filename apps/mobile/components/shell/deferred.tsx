import type { ReactNode } from "react";
import * as screens from "./deferredScreens";

export type Screens = typeof screens;

/** A component made of screens that a browser loads later. A phone has them all from the start. */
export const deferred = <Props extends object>(
  draw: (screens: Screens, props: Props) => ReactNode,
) =>
  function Deferred(props: Props) {
    return draw(screens, props);
  };

export const PrefetchScreens = () => null;
