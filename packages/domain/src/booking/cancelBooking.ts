import { z } from "zod";
import { accept, refuse } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { documentId } from "../fields";
import type { Booking } from "../model/booking";
import type { VenueEvent } from "../model/event";
import { HOUR } from "../time";
import { release } from "./release";

export const cancelCutoff = (event: Pick<VenueEvent, "startsAt">) => event.startsAt - 2 * HOUR;

export const guestMayCancel = (booking: Booking, event: VenueEvent, now: number) =>
  booking.status === "confirmed" && now <= cancelCutoff(event);

export const cancelBooking = defineCommand({
  type: "cancelBooking",
  senders: ["guest"],
  fields: z.object({ bookingId: documentId }),

  rule({ booking, event }: { booking: Booking | null; event: VenueEvent | null }, _, { now }) {
    if (!booking || !event) return refuse("not_found");
    if (booking.status === "cancelled") return accept([]);
    if (!guestMayCancel(booking, event, now)) return refuse("too_late");
    return accept(release(booking, "cancelled"));
  },
});
