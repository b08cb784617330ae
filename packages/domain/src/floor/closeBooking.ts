import { z } from "zod";
import { release } from "../booking/release";
import { accept, refuse } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { documentId } from "../fields";
import { isLive, type Booking } from "../model/booking";
import { amountDue, leftToMinimum } from "../service/ledger";

export function obstacleToClosing(booking: Booking) {
  if (!isLive(booking)) return "booking_closed";
  if (amountDue(booking) !== 0) return "not_settled";
  return leftToMinimum(booking) > 0 ? "under_minimum" : null;
}

export const closeBooking = defineCommand({
  type: "closeBooking",
  senders: ["waiter"],
  fields: z.object({ bookingId: documentId }),

  rule({ booking }: { booking: Booking | null }) {
    if (!booking) return refuse("not_found");
    const obstacle = obstacleToClosing(booking);
    return obstacle ? refuse(obstacle) : accept(release(booking, "closed"));
  },
});
