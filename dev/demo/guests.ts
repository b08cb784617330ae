import { save } from "@banquette/domain/commands/decision";
import { guestProfile, type Profile } from "@banquette/domain/model/profile";
import type { Dependencies } from "@banquette/functions/dependencies";
import { openGuestAccount } from "@banquette/functions/signIn/openGuestAccount";
import logins from "../logins.json" with { type: "json" };
import { addMissing } from "./addMissing";
import { cycle, stableId } from "./stableId";

const TEST_GUEST_NAMES = ["Zoé Exemplé", "Sam Sample"];

const CROWD_NAMES = `Camille Vasseur, Idris Benhamou, Léonie Marchal, Théo N’Diaye, Maya Lindqvist,
  Jonas Krüger, Inês Carvalhal, Hugo Delcourt, Aylin Demirel, Mateo Ferrante, Chloé Saint-Aubin,
  Tomás Figueira, Nora O’Halloran, Yanis Belkacem, Freya Sommerfeld, João Brandão, Priya Raman,
  Anaïs Le Goff, Lukas Weißmann, Salomé Attali, Kenji Morel, Beatriz Noronha, Elias Nowak`;

/** France keeps the numbers that start 06 39 98 for fiction. */
const fictionalPhone = (index: number) => `+33 6 39 98 ${10 + index} ${10 + ((index * 37) % 90)}`;

const guest = (userId: string, displayName: string, index: number): Profile => ({
  ...guestProfile(userId),
  displayName,
  phone: fictionalPhone(index),
});

/** They fill the other tables, and have no account to sign in with. */
export const crowd = CROWD_NAMES.split(/,\s+/).map((name, index) =>
  guest(stableId("guest", name), name, logins.guests.length + index),
);

/** Resolves to the guests of `logins.json`, in its order. */
export async function addGuests(dependencies: Dependencies) {
  await addMissing(
    dependencies,
    crowd.map((profile) => save("profiles", profile)),
  );
  const { users } = await dependencies.auth.getUsers(logins.guests.map(({ email }) => ({ email })));

  return Promise.all(
    logins.guests.map(async ({ email, password }, index) => {
      const displayName = cycle(TEST_GUEST_NAMES, index);
      const isNew = !users.some((user) => user.email === email && user.emailVerified);
      const userId = await openGuestAccount(dependencies, {
        email,
        displayName,
        phone: fictionalPhone(index),
        language: "en",
        // Setting it again would undo a change of password, and sign the guest out.
        password: isNew ? password : null,
      });
      return guest(userId, displayName, index);
    }),
  );
}
