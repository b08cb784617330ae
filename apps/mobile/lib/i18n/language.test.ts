import { aGuest } from "@banquette/domain/test/builders";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { flattenObject, mapValues } from "es-toolkit/object";
import { getLocales } from "expo-localization";
import { Shelf } from "@/lib/storage/shelf";
import { launch, settle, tap } from "@/test/launch";
import { memoryBackend } from "@/test/memoryBackend";
import { notifications } from "@/test/notifications";
import { createI18n } from ".";
import { deviceLanguage } from "./deviceLanguage";
import { en } from "./en";
import { fr } from "./fr";

jest.mock("expo-localization", () => {
  const getLocales = jest.fn();
  return { ...jest.requireActual("expo-localization"), getLocales, useLocales: getLocales };
});

const prefer = (...tags) =>
  getLocales.mockReturnValue(
    tags.map((languageTag) => ({ languageTag, languageCode: languageTag.slice(0, 2) })),
  );
beforeEach(() => void prefer("en-GB"));

async function switchTo(name) {
  await tap(/Langu/);
  await settle(() => fireEvent.press(screen.getByRole("radio", { name })));
}

function backendWith(language) {
  const backend = memoryBackend({ profiles: [aGuest({ language })] });
  jest.spyOn(backend, "editProfile");
  return backend;
}

test("every text has the same placeholders in both languages", () => {
  const placeholders = (texts) =>
    mapValues(flattenObject(texts), (text) => (text.match(/{{.*?}}/g) ?? []).sort());

  expect(placeholders(fr)).toEqual(placeholders(en));
});

test("French punctuation never wraps away from its word", () => {
  const texts = Object.values(flattenObject(fr));

  expect(texts.filter((text) => /[^\u00a0]([?!;»]|:\s)|«[^\u00a0]/.test(text))).toEqual([]);
});

test.each([
  [0, "0 place"],
  [1, "1 place"],
  [2, "2 places"],
  [1_000_000, "1000000 places"],
])("French counts %i as “%s”", (count, text) => {
  expect(createI18n("fr").t("plan.seats", { count })).toBe(text);
});

test.each(["{{venue}}", "{{{venue}}} {{event}}", "$t(common.back)", "$& <b>l’été</b> & co"])(
  "typed text stays as typed: %s",
  (event) => {
    expect(createI18n("en").t("reminders.title", { event, venue: "Le Test" })).toBe(
      `${event} at Le Test`,
    );
  },
);

test.each([
  [["de-DE", "fr-CH", "en-GB"], "fr"],
  [["en-US", "fr-FR"], "en"],
  [["ja-JP"], "en"],
])("a device that prefers %j gets %s", (tags, language) => {
  prefer(...tags);

  expect(deviceLanguage()).toBe(language);
});

test("a French device opens in French, and tells the profile once, whatever another phone writes", async () => {
  prefer("fr-FR");
  const backend = backendWith("en");
  const { setAppState } = await launch("/privacy", { backend });
  expect(screen.getByRole("heading", { name: "Confidentialité" })).toBeOnTheScreen();

  for (const language of ["fr", "en"])
    await settle(() => backend.change({ profiles: [aGuest({ language })] }));
  await setAppState("active");

  expect(backend.editProfile.mock.calls).toEqual([[aGuest().id, { language: "fr" }]]);
});

test("a stored choice wins over the device, and a profile that agrees is not written", async () => {
  await new Shelf(AsyncStorage).write("settings", { language: "fr" });
  const backend = backendWith("fr");
  await launch("/privacy", { backend });

  expect(screen.getByRole("heading", { name: "Confidentialité" })).toBeOnTheScreen();
  expect(backend.editProfile).not.toHaveBeenCalled();
});

test("the switch changes the screens, the profile and the reminders, and changes them back", async () => {
  const { backend } = await launch("/profile");
  const editProfile = jest
    .spyOn(backend, "editProfile")
    .mockImplementation(async (_, edit) => backend.change({ profiles: [aGuest(edit)] }));
  const reminders = () => notifications.pending().map(({ notification }) => notification.body);

  await switchTo("Français");
  expect(screen.getByRole("button", { name: /Se déconnecter/ })).toBeOnTheScreen();
  expect(editProfile).toHaveBeenLastCalledWith(aGuest().id, { language: "fr" });
  expect(reminders()).toEqual([expect.stringContaining("Ouverture des portes à 23:30")]);

  await switchTo("Langue de l’appareil");
  expect(screen.getByRole("button", { name: /Sign out/ })).toBeOnTheScreen();
  expect(editProfile).toHaveBeenLastCalledWith(aGuest().id, { language: "en" });
  expect(reminders()).toEqual([expect.stringContaining("Doors open at 23:30")]);
});

test("the app follows a device whose language changed while it was away", async () => {
  const { setAppState } = await launch("/profile");

  prefer("fr-FR");
  await setAppState("active");

  expect(screen.getByRole("button", { name: /Se déconnecter/ })).toBeOnTheScreen();
});
