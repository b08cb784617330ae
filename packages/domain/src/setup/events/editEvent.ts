import { isEqual } from "es-toolkit/predicate";
import { z } from "zod";
import { accept, refuse, save } from "../../commands/decision";
import { defineCommand } from "../../commands/define";
import { documentId } from "../../fields";
import { editOf, mergeEdit } from "../mergeEdit";
import { eventDetails, isEditable, type EventState } from "./details";
import { scheduleOf, troubleWith, wallHoursOf } from "./wallClock";

export const editEvent = defineCommand({
  type: "editEvent",
  senders: ["manager"],
  fields: z.object({ eventId: documentId, ...editOf(eventDetails) }),

  rule({ venue, event }: EventState, edit, { now }) {
    if (!venue || !event) return refuse("not_found");
    if (!isEditable(event, now)) return refuse("event_locked");
    const storedHours = wallHoursOf(event, venue.timezone);
    const merged = mergeEdit({ ...event, ...storedHours }, edit);
    if (!merged) return refuse("edited_elsewhere");

    const { date, opens, closes, ...edited } = merged;
    const hours = { date, opens, closes };
    // Untouched hours keep their instants: when the clocks go back, one reading has two.
    if (isEqual(hours, storedHours)) return accept([save("events", edited)]);
    const trouble = troubleWith(hours, venue.timezone, now);
    if (trouble) return refuse(trouble);
    return accept([save("events", { ...edited, ...scheduleOf(hours, venue.timezone) })]);
  },
});
