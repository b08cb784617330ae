import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { I18nextProvider } from "react-i18next";
import { AppProviders } from "@/components/shell/AppProviders";
import { UnconfiguredScreen } from "@/components/shell/UnconfiguredScreen";
import { createI18n } from "@/lib/i18n";
import { deviceLanguage } from "@/lib/i18n/deviceLanguage";
import type { Services } from "@/lib/services";
import { createApp } from "@/store/app";

/** Runs the app on the services that an entry point hands in. */
export function start(services: Services) {
  const app = createApp(services);
  const routes = require.context("./app");
  registerRootComponent(() => (
    <AppProviders app={app}>
      <ExpoRoot context={routes} />
    </AppProviders>
  ));
}

export function startUnconfigured(missing: string[]) {
  const i18n = createI18n(deviceLanguage());
  registerRootComponent(() => (
    <I18nextProvider i18n={i18n}>
      <UnconfiguredScreen missing={missing} />
    </I18nextProvider>
  ));
}
