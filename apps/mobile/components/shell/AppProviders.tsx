import { useLocales } from "expo-localization";
import type { ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { useStore } from "zustand";
import { AppContext } from "@/hooks/useApp";
import { useAppFonts } from "@/hooks/useAppFonts";
import { DeviceLocaleContext } from "@/hooks/useFormat";
import { ReducedMotionContext, useSystemReducedMotion } from "@/hooks/useMotion";
import type { App } from "@/store/app";

/** Waits for the device's own storage and fonts, and for nothing on the network. */
export function AppProviders({ app, children }: { app: App; children: ReactNode }) {
  const fontsReady = useAppFonts();
  const settingsRestored = useStore(app.settings.store, (state) => state.restored);
  const sessionRestored = useStore(app.session.store, (state) => state.restored);
  const [locale] = useLocales();
  const reducedMotion = useSystemReducedMotion();
  if (!settingsRestored || !sessionRestored || !fontsReady) return null;

  return (
    <AppContext value={app}>
      <I18nextProvider i18n={app.i18n}>
        <ReducedMotionContext value={reducedMotion}>
          <DeviceLocaleContext value={locale}>{children}</DeviceLocaleContext>
        </ReducedMotionContext>
      </I18nextProvider>
    </AppContext>
  );
}
