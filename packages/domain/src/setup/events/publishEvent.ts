import { z } from "zod";
import { accept, refuse, save } from "../../commands/decision";
import { defineCommand } from "../../commands/define";
import { hasEnded } from "../../events/schedule";
import { documentId } from "../../fields";
import { isEditable, type EventState } from "./details";

export const publishEvent = defineCommand({
  type: "publishEvent",
  senders: ["manager"],
  fields: z.object({ eventId: documentId }),

  rule({ event }: Pick<EventState, "event">, _, { now }) {
    if (!event) return refuse("not_found");
    if (!isEditable(event, now)) return refuse("event_locked");
    if (hasEnded(event, now)) return refuse("time_passed");
    return accept([save("events", { ...event, status: "published" })]);
  },
});
