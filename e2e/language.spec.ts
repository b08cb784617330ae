import { randomUUID } from "node:crypto";
import { DAY } from "@banquette/domain/time";
import { subjectsTo } from "../tests/support/mail";
import { GuestPhone } from "./devices/GuestPhone";
import { expect, newClub, test } from "./fixtures";

test("a French guest books and is emailed in French, then switches to English", async ({
  device,
}) => {
  const club = await newClub({ event: { startsAt: Date.now() + DAY } });
  const phone = await device(GuestPhone, { locale: "fr-FR" });
  const email = `${randomUUID()}@guests.example`;
  const html = phone.page.locator("html");

  await phone.page.goto("/");
  await phone.field("Rechercher un club ou une ville").fill(club.venue.name);
  await expect(html).toHaveAttribute("lang", "fr");
  await phone.page.getByRole("button", { name: club.venue.name }).click();
  await phone.tap(/Nuit Blanche/);
  await phone.tap("Réserver une table");
  await phone.table("T1").click();
  await phone.inspect("fr-table-sheet");
  await phone.tap("Confirmer la réservation");

  await phone.tap("Créer un compte");
  await phone.fill({
    "Prénom et nom": "Inès Modèle",
    Téléphone: "+33 6 39 98 00 02",
    "E-mail": email,
  });
  await phone.tap("Envoyer le code");
  await expect(phone.heading("Consultez vos e-mails")).toBeVisible();
  const [subject] = await subjectsTo(email);
  expect(subject).toMatch(/^\d{6} est votre code Banquette$/);
  await phone.field("Code à 6 chiffres").fill(subject.slice(0, 6));
  await phone.tap("Continuer");

  await expect(phone.heading("Réservation confirmée")).toBeVisible();
  await phone.inspect("fr-booking-confirmed");
  await expect
    .poll(() => subjectsTo(email))
    .toContainEqual(expect.stringMatching(/^Votre table est réservée\s: Nuit Blanche$/));

  await phone.tap("Retour aux soirées");
  await phone.openTab("Profil");
  await phone.tap(/^Langue/);
  await phone.inspect("fr-language");
  await phone.choose("English");
  await expect(phone.button("Sign out")).toBeVisible();
  await expect(html).toHaveAttribute("lang", "en");

  await phone.page.reload();
  await expect(phone.button(/^Language/)).toContainText("English");
  await expect(html).toHaveAttribute("lang", "en");
});
