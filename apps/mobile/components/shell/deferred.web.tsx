import { SECOND } from "@banquette/domain/time";
import { useEffect, type ReactNode } from "react";
import { createStore, useStore } from "zustand";
import { useApp, useOnline } from "@/hooks/useApp";
import { useColumn } from "@/hooks/useColumn";
import { space } from "@/lib/design/tokens";
import { Column } from "../ui/Layout";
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
    const column = useColumn();
    useEffect(() => (screens ? undefined : load()), [screens]);
    if (screens) return draw(screens, props);
    return (
      <Column style={[column, { paddingTop: space.gutter }]}>
        <NotLoaded
          load={{ status: failed ? "offline" : "connecting", retry: load }}
          shape={[56, 240, 112]}
        />
      </Column>
    );
  };

/** Loads the rest once the first screen is up, so that losing the signal later costs nothing. */
export function PrefetchScreens() {
  const { clock } = useApp().services;
  const online = useOnline();
  useEffect(() => clock.after(SECOND, load), [clock, online]);
  return null;
}
