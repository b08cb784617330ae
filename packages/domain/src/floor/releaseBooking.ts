import { z } from "zod";
import { release } from "../booking/release";
import { accept, refuse } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { documentId } from "../fields";
import { isLive, type Booking } from "../model/booking";
import type { VenueEvent } from "../model/event";
import { noticeFor } from "../notices/noticeFor";

/** Frees the table of a party that never came, or that cancelled past the cutoff. */
export const releaseBooking = defineCommand({
  type: "releaseBooking",
  senders: ["waiter"],
  fields: z.object({ bookingId: documentId, cause: z.enum(["no_show", "cancelled_by_venue"]) }),

  rule(
    { booking, event }: { booking: Booking | null; event: VenueEvent | null },
    { cause },
    { now },
  ) {
    if (!booking || !event) return refuse("not_found");
    if (!isLive(booking)) return refuse("booking_closed");
    if (booking.status === "checked_in") return refuse("party_inside");
    const noShow = cause === "no_show";
    if (noShow && now < event.startsAt) return refuse("not_started");
    return accept([
      ...release({ ...booking, noShow }, "cancelled"),
      ...noticeFor(cause, booking, event, now),
    ]);
  },
});
