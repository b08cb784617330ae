import { MINUTE } from "@banquette/domain/time";
import { createConnection } from "@/lib/connection";
import { createI18n } from "@/lib/i18n";
import { deviceLanguage } from "@/lib/i18n/deviceLanguage";
import { createLive } from "@/lib/live/live";
import type { Services } from "@/lib/services";
import { Shelf } from "@/lib/storage/shelf";
import { recordingCommands } from "@/lib/usage/recordingCommands";
import { createUsage } from "@/lib/usage/usage";
import { createProfileLanguage } from "./profileLanguage";
import { createSessionStore } from "./sessionStore";
import { createSettingsStore } from "./settingsStore";
import { createToastStore } from "./toastStore";

/** Builds every long-lived object from the services. There are no module-level instances. */
export function createApp(services: Services) {
  const shelf = new Shelf(services.storage);
  const usage = createUsage(services);
  const connection = recordingCommands(createConnection(services), usage);
  const sharedLive = createLive({ ...services, connection, shelf: shelf.section("shared") });
  const settings = createSettingsStore(shelf);
  const session = createSessionStore({ ...services, shelf, connection, sharedLive });

  function followConsent() {
    const { restored, shareUsage } = settings.store.getState();
    const { account } = session.store.getState();
    usage.recordFor(restored && shareUsage && account ? account.identity.userId : null);
  }
  settings.store.subscribe(followConsent);
  session.store.subscribe(followConsent);

  const i18n = createI18n(deviceLanguage());
  const shareLanguage = createProfileLanguage(services.backend);
  function followLanguage() {
    const { restored, language: chosen } = settings.store.getState();
    if (!restored) return;
    const language = chosen ?? deviceLanguage();
    if (language !== i18n.language) void i18n.changeLanguage(language);
    shareLanguage(session.store.getState().account, language);
  }
  // Subscribed before any screen is, so the first one draws in the chosen language.
  settings.store.subscribe(followLanguage);
  session.store.subscribe(followLanguage);
  // The device's own language may have been changed meanwhile.
  services.connectivity.onForegroundChange(followLanguage);

  services.clock.after(MINUTE, () => {
    if (connection.isOnline()) void sharedLive.dropUnusedCopies();
  });

  return {
    services,
    connection,
    sharedLive,
    settings,
    session,
    usage,
    toast: createToastStore(services.clock),
    i18n,
  };
}

export type App = ReturnType<typeof createApp>;
