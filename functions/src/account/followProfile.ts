import { awaitsErasure } from "@banquette/domain/account/deleteAccount";
import { save } from "@banquette/domain/commands/decision";
import type { Profile } from "@banquette/domain/model/profile";
import type { Dependencies } from "../dependencies";
import type { Change } from "../runner/change";
import { commitFollowUp } from "../runner/followUp";
import { eraseGuest } from "./eraseGuest";
import { readBookings } from "./readBookings";

/** Triggers come in any order, so it copies the profile as it is now, and holds it still. */
const copyContactToBookings = ({ db, now }: Dependencies, guestId: string) =>
  commitFollowUp(
    db,
    async (reader) => {
      const profile = await reader.get("profiles", guestId);
      if (!profile?.active) return [];
      const { displayName: guestName, phone: guestPhone } = profile;
      const { upcoming } = await readBookings(reader, guestId, now());
      return upcoming
        .filter((booking) => booking.guestName !== guestName || booking.guestPhone !== guestPhone)
        .map((booking) => save("bookings", { ...booking, guestName, guestPhone }));
    },
    { transactional: true },
  );

/** Brings a guest's bookings in line with a change to their profile. Safe to run twice, or late. */
export async function followProfile(
  dependencies: Dependencies,
  { before, after }: Change<Profile>,
) {
  if (awaitsErasure(after)) return eraseGuest(dependencies, after.id);
  const contactChanged = after.displayName !== before.displayName || after.phone !== before.phone;
  if (after.role === "guest" && contactChanged) await copyContactToBookings(dependencies, after.id);
}
