import { createContext, use } from "react";
import { sizes, space } from "@/lib/design/tokens";

/** Staff work one-handed in the dark, so their targets are larger and their margins tighter. */
export const STAFF_DENSITY = { gutter: space.lg, touch: sizes.control };

export const DensityContext = createContext<{ gutter: number; touch: number }>({
  gutter: space.gutter,
  touch: sizes.touch,
});

export const useDensity = () => use(DensityContext);
