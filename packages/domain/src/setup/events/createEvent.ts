import { z } from "zod";
import { accept, refuse, save } from "../../commands/decision";
import { defineCommand } from "../../commands/define";
import { eventSchema } from "../../model/event";
import type { Venue } from "../../model/venue";
import { eventDetails } from "./details";
import { scheduleOf, troubleWith } from "./wallClock";

export const createEvent = defineCommand({
  type: "createEvent",
  senders: ["manager"],
  fields: eventDetails.extend({ publish: z.boolean() }),

  rule({ venue }: { venue: Venue | null }, command, { now }) {
    if (!venue) return refuse("not_found");
    const trouble = troubleWith(command, venue.timezone, now);
    if (trouble) return refuse(trouble);

    const event = eventSchema.parse({
      ...command,
      ...scheduleOf(command, venue.timezone),
      venueId: venue.id,
      status: command.publish ? "published" : "draft",
    });
    return accept([save("events", event)], { eventId: event.id });
  },
});
