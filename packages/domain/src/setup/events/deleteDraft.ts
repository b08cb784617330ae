import { z } from "zod";
import { accept, refuse, remove } from "../../commands/decision";
import { defineCommand } from "../../commands/define";
import { documentId } from "../../fields";
import type { EventState } from "./details";

export const deleteDraft = defineCommand({
  type: "deleteDraft",
  senders: ["manager"],
  fields: z.object({ eventId: documentId }),

  rule({ event }: Pick<EventState, "event">) {
    if (!event) return refuse("not_found");
    if (event.status !== "draft") return refuse("already_published");
    return accept([remove("events", event.id)]);
  },
});
