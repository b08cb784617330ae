import { accept, refuse, save } from "../commands/decision";
import { defineCommand } from "../commands/define";
import type { Booking } from "../model/booking";
import { leftToMinimum } from "../service/ledger";
import { correctionFields, explain } from "./correction";

export const waiveShortfall = defineCommand({
  type: "waiveShortfall",
  senders: ["manager"],
  fields: correctionFields,

  rule({ booking }: { booking: Booking | null }, command, context) {
    if (!booking) return refuse("not_found");
    const amountCents = leftToMinimum(booking);
    if (amountCents === 0) return refuse("shortfall_changed");
    return accept([
      save("bookings", { ...booking, waivedCents: booking.waivedCents + amountCents }),
      explain(booking, { kind: "waiver", amountCents }, { ...context, command }),
    ]);
  },
});
