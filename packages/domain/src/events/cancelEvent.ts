import { z } from "zod";
import { accept, refuse, save } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { documentId } from "../fields";
import type { VenueEvent } from "../model/event";
import { isBookable } from "./schedule";

/** Closes the event to new bookings in one commit. Those that it has are cancelled afterwards. */
export const cancelEvent = defineCommand({
  type: "cancelEvent",
  senders: ["manager"],
  fields: z.object({ eventId: documentId }),

  rule({ event }: { event: VenueEvent | null }, _, { now }) {
    if (!event) return refuse("not_found");
    if (event.status === "cancelled") return accept([]);
    // A night that is over is history, and cancelling a draft would make it public.
    if (!isBookable(event, now)) return refuse("event_closed");
    return accept([save("events", { ...event, status: "cancelled" })]);
  },
});
