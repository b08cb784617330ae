import { SECOND } from "@banquette/domain/time";
import { useEffect, type ReactNode } from "react";
import { createStore, useStore } from "zustand";
import { useApp, useOnline } from "@/hooks/useApp";
import { NotLoaded } from "../ui/NotLoaded";
import type { Screens } from "./deferred";

const chunk = createStore<{ screens?: Screens; failed?: boolean }>(() => ({}));

const load = () =>
  void import("./deferredScreens").then(
    (screens) => chunk.setState({ screens }),
    () => chunk.setState({ failed: true }),
  );

export const deferred = <Props extends object>(
  draw: (screens: Screens, props: Props) => ReactNode,
) =>
  function Deferred(props: Props) {
    const screens = useStore(chunk, (state) => state.screens);
    const failed = useStore(chunk, (state) => state.failed);
    useEffect(() => (screens ? undefined : load()), [screens]);
    if (screens) return draw(screens, props);
    return (
      <NotLoaded load={{ status: failed ? "offline" : "connecting", retry: load }} shape={[]} />
    );
  };

/** Loads the rest once the first screen is up, so that losing the signal later costs nothing. */
export function PrefetchScreens() {
  const { clock } = useApp().services;
  const online = useOnline();
  useEffect(() => clock.after(SECOND, load), [clock, online]);
  return null;
}
