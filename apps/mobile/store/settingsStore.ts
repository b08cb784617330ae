import { languageSchema } from "@banquette/domain/language";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { Shelf } from "@/lib/storage/shelf";

/** Every field has a default, so that settings saved by an earlier release open whole. */
const settingsSchema = z.object({
  selectedVenueId: z.string().nullable().default(null),
  /** Null follows the device. */
  language: languageSchema.nullable().default(null),
  shareUsage: z.boolean().default(true),
  pushToken: z.string().nullable().default(null),
  /** Names this device among its owner's, once it has had a push token. */
  deviceId: z.string().nullable().default(null),
  /** When each reminder is set for, by booking. */
  reminderScheduled: z.record(z.string(), z.number()).default({}),
  remindersAsked: z.boolean().default(false),
  reminderHintDue: z.boolean().default(false),
});
export type Settings = z.infer<typeof settingsSchema>;

/** What belongs to the device, whoever is signed in. */
export function createSettingsStore(shelf: Shelf) {
  const store = createStore(() => ({ ...settingsSchema.parse({}), restored: false }));
  const restoring = shelf
    .read("settings", settingsSchema)
    .then(({ data }) => store.setState({ ...data, restored: true }));

  return {
    store,
    /** Applies at once, and resolves to whether it will outlast a restart. */
    async update(change: Partial<Settings>) {
      if (!store.getState().restored) await restoring;
      store.setState(change);
      return shelf.write("settings", settingsSchema.parse(store.getState()));
    },
  };
}
