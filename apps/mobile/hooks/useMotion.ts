import { createContext, use, useEffect, useState } from "react";
import { AccessibilityInfo, Animated, Easing, Platform } from "react-native";
import { durations } from "@/lib/design/tokens";

export const ReducedMotionContext = createContext(false);

export const useNativeDriver = Platform.OS !== "web";

/** The system's setting, read once at the root. */
export function useSystemReducedMotion() {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setReduced);
    return () => subscription.remove();
  }, []);
  return reduced;
}

export const useReducedMotion = () => use(ReducedMotionContext);

interface Transition {
  from?: number;
  delay?: number;
  duration?: number;
  springy?: boolean;
}

/** A value that glides to `target` whenever that changes, or jumps under reduced motion. */
export function useGlide(
  target: number,
  { from = target, delay = 0, duration = durations.calm, springy }: Transition = {},
) {
  const reduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(from));
  useEffect(() => {
    if (reduced) return value.setValue(target);
    const easing = Easing.out(springy ? Easing.back(2) : Easing.cubic);
    const glide = Animated.timing(value, {
      toValue: target,
      delay,
      duration,
      easing,
      useNativeDriver,
    });
    glide.start();
    return () => glide.stop();
  }, [value, target, reduced, delay, duration, springy]);
  return value;
}
