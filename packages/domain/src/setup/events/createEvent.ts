import { z } from "zod";
import { accept, refuse, save } from "../../commands/decision";
import { defineCommand } from "../../commands/define";
import { documentId } from "../../fields";
import { eventSchema } from "../../model/event";
import { keepUpload, type UploadState } from "../venue/uploadPicture";
import { eventDetails, type EventState } from "./details";
import { scheduleOf, troubleWith } from "./wallClock";

export const createEvent = defineCommand({
  type: "createEvent",
  senders: ["manager"],
  fields: eventDetails.extend({
    /** The same for every try from one form, so that a lost answer cannot double the event. */
    eventId: documentId.optional(),
    publish: z.boolean(),
  }),

  rule({ venue, event: earlier, upload }: EventState & UploadState, command, { now }) {
    if (!venue) return refuse("not_found");
    if (earlier && earlier.status !== "draft") return refuse("already_created");
    if (upload === "expired") return refuse("picture_expired");
    const trouble = troubleWith(command, venue.timezone, now);
    if (trouble) return refuse(trouble);

    const event = eventSchema.parse({
      ...earlier,
      ...command,
      ...scheduleOf(command, venue.timezone),
      id: command.eventId ?? command.id,
      venueId: venue.id,
      status: command.publish ? "published" : "draft",
    });
    return accept([save("events", event), ...keepUpload(upload)], { eventId: event.id });
  },
});
