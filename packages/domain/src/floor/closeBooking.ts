import { z } from "zod";
import { release } from "../booking/release";
import { accept, refuse } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { documentId } from "../fields";
import { isLive, type Booking } from "../model/booking";
import { amountDue, leftToMinimum } from "../service/ledger";

export const closeBooking = defineCommand({
  type: "closeBooking",
  senders: ["waiter"],
  fields: z.object({ bookingId: documentId }),

  rule({ booking }: { booking: Booking | null }) {
    if (!booking) return refuse("not_found");
    if (!isLive(booking)) return refuse("booking_closed");
    if (amountDue(booking) !== 0) return refuse("not_settled");
    if (leftToMinimum(booking) > 0) return refuse("under_minimum");
    return accept(release(booking, "closed"));
  },
});
