import { z } from "zod";
import { release } from "../booking/release";
import { accept, refuse, save } from "../commands/decision";
import { defineCommand } from "../commands/define";
import type { Booking } from "../model/booking";
import type { Profile } from "../model/profile";
import { amountDue } from "../service/ledger";

interface State {
  bookings: Booking[];
  upcoming: Booking[];
}

/** Only `deleteAccount` leaves a profile so. A guest who was merely suspended keeps their name. */
export const awaitsErasure = ({ role, active, displayName, phone }: Profile) =>
  role === "guest" && !active && displayName === "" && phone === "";

/** Shuts the account in one commit. Its history, of any length, is erased afterwards. */
export const deleteAccount = defineCommand({
  type: "deleteAccount",
  senders: ["guest"],
  fields: z.object({}),

  rule({ bookings, upcoming }: State, _, { sender }) {
    // Money owed back counts too: the venue must still know whom to give it to.
    const owing = bookings.some((booking) => amountDue(booking) !== 0);
    // An unmet minimum spend is on no bill until staff close the table.
    const seated = upcoming.some(({ status }) => status === "checked_in");
    if (owing || seated) return refuse("bill_unsettled");
    return accept([
      save("profiles", { ...sender, active: false, displayName: "", phone: "" }),
      ...upcoming.flatMap((booking) => release(booking, "cancelled")),
    ]);
  },
});
