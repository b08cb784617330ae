import { useSegments } from "expo-router";
import { useEffect } from "react";
import { useApp } from "@/hooks/useApp";

/** Records each screen by its route's pattern, such as `/booking/:id`, never by its address. */
export function ScreenUsage() {
  const { usage } = useApp();
  const segments: string[] = useSegments();
  const route = segments
    .filter((segment) => !segment.startsWith("("))
    .map((segment) => segment.replace(/^\[(.+)\]$/, ":$1"))
    .join("/");
  useEffect(() => usage.record("screen", `/${route}`), [usage, route]);
  return null;
}
