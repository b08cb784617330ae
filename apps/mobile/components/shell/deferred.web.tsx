import { SECOND } from "@banquette/domain/time";
import type { i18n as I18n } from "i18next";
import { useEffect, type ReactNode } from "react";
import { createStore, useStore } from "zustand";
import { useApp, useOnline } from "@/hooks/useApp";
import { useColumn } from "@/hooks/useColumn";
import { space } from "@/lib/design/tokens";
import { addTexts } from "@/lib/i18n";
import { Column } from "../ui/Layout";
import { NotLoaded } from "../ui/NotLoaded";
import type { Screens } from "./deferred";

const chunk = createStore<{ screens?: Screens; failed?: boolean }>(() => ({}));

const load = (i18n: I18n) =>
  void import("./deferredScreens").then(
    (screens) => {
      if (chunk.getState().screens) return;
      addTexts(i18n, screens.allTexts);
      chunk.setState({ screens });
    },
    () => chunk.setState({ failed: true }),
  );

export const deferred = <Props extends object>(
  draw: (screens: Screens, props: Props) => ReactNode,
) =>
  function Deferred(props: Props) {
    const screens = useStore(chunk, (state) => state.screens);
    const failed = useStore(chunk, (state) => state.failed);
    const column = useColumn();
    const { i18n } = useApp();
    useEffect(() => (screens ? undefined : load(i18n)), [screens, i18n]);
    if (screens) return draw(screens, props);
    return (
      <Column style={[column, { paddingTop: space.gutter }]}>
        <NotLoaded
          load={{ status: failed ? "offline" : "connecting", retry: () => load(i18n) }}
          shape={[56, 240, 112]}
        />
      </Column>
    );
  };

/** Loads the rest once the first screen is up, so that losing the signal later costs nothing. */
export function PrefetchScreens() {
  const { services, i18n } = useApp();
  const online = useOnline();
  useEffect(() => services.clock.after(SECOND, () => load(i18n)), [services, i18n, online]);
  return null;
}
