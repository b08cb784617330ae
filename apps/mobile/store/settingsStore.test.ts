import { Shelf } from "@/lib/storage/shelf";
import { createSettingsStore } from "./settingsStore";

test("a setting that full storage refuses still applies, and says that it was not saved", async () => {
  const setItem = jest.fn(async () => {});
  const settings = createSettingsStore(new Shelf({ getItem: async () => null, setItem }));
  expect(await settings.update({ language: "en" })).toBe(true);

  setItem.mockRejectedValue(new Error("Storage is full."));
  expect(await settings.update({ language: "fr" })).toBe(false);
  expect(settings.store.getState().language).toBe("fr");
});
