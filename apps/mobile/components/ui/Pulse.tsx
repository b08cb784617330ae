import { useEffect, useState, type ReactNode } from "react";
import { Animated } from "react-native";
import { useNativeDriver, useReducedMotion } from "@/hooks/useMotion";

const BEAT = 700;

/** The one motion that loops: a waiter call that nobody has taken. */
export function Pulse({ active = true, children }: { active?: boolean; children: ReactNode }) {
  const moves = !useReducedMotion() && active;
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (!moves) return opacity.setValue(1);
    const beats = [0.35, 1].map((toValue) =>
      Animated.timing(opacity, { toValue, duration: BEAT, useNativeDriver }),
    );
    const loop = Animated.loop(Animated.sequence(beats));
    loop.start();
    return () => loop.stop();
  }, [moves, opacity]);
  return <Animated.View style={{ opacity }}>{children}</Animated.View>;
}
