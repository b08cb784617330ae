import { isEqual } from "es-toolkit/predicate/isEqual";
import { z } from "zod";
import { accept, refuse, save } from "../../commands/decision";
import { defineCommand } from "../../commands/define";
import { documentId } from "../../fields";
import { editOf, mergeEdit } from "../mergeEdit";
import { keepUpload, type UploadState } from "../venue/uploadPicture";
import { eventDetails, isEditable, type EventState } from "./details";
import { scheduleOf, troubleWith, wallHoursOf } from "./wallClock";

export const editEvent = defineCommand({
  type: "editEvent",
  senders: ["manager"],
  fields: z.object({ eventId: documentId, ...editOf(eventDetails) }),

  rule({ venue, event, upload }: EventState & UploadState, edit, { now }) {
    if (!venue || !event) return refuse("not_found");
    if (!isEditable(event, now)) return refuse("event_locked");
    const storedHours = wallHoursOf(event, venue.timezone);
    const merged = mergeEdit({ ...event, ...storedHours }, edit);
    if (!merged) return refuse("edited_elsewhere");
    if (upload === "expired") return refuse("picture_expired");

    const { date, opens, closes, ...edited } = merged;
    const hours = { date, opens, closes };
    // Untouched hours keep their instants: when the clocks go back, one reading has two.
    if (isEqual(hours, storedHours)) return accept([save("events", edited), ...keepUpload(upload)]);
    const trouble = troubleWith(hours, venue.timezone, now);
    if (trouble) return refuse(trouble);

    const schedule = scheduleOf(hours, venue.timezone);
    const hasStarted = event.status === "published" && event.startsAt <= now;
    // A start put off until later would free the date for a second edit.
    const isMoved = date !== storedHours.date || schedule.startsAt > now;
    if (hasStarted && isMoved) return refuse("event_under_way");
    return accept([save("events", { ...edited, ...schedule }), ...keepUpload(upload)]);
  },
});
