import { z } from "zod";
import { accept, refuse, remove, save } from "../../commands/decision";
import { defineCommand } from "../../commands/define";
import { documentId } from "../../fields";
import type { Area } from "../../model/floor";
import { editOf, mergeEdit } from "../mergeEdit";
import { areaFields, PLAN_LIMITS, spotFields } from "./fields";

export const addArea = defineCommand({
  type: "addArea",
  senders: ["manager"],
  fields: areaFields.extend(spotFields.shape),

  rule({ areas }: { areas: Area[] }, command, { sender: { venueId } }) {
    const { id, label, kind, width, height, x, y } = command;
    if (!venueId) return refuse("not_allowed");
    if (areas.length >= PLAN_LIMITS.areasPerVenue) return refuse("too_many_areas");
    const area = { id, venueId, label, kind, width, height, x, y };
    return accept([save("areas", area)], { pieceId: id });
  },
});

export const editArea = defineCommand({
  type: "editArea",
  senders: ["manager"],
  fields: z.object({ areaId: documentId, ...editOf(areaFields) }),

  rule({ area }: { area: Area | null }, command) {
    if (!area) return refuse("not_found");
    const edited = mergeEdit(area, command);
    return edited ? accept([save("areas", edited)]) : refuse("edited_elsewhere");
  },
});

/** Nothing refers to an area, so it is deleted where a table would be archived. */
export const removeArea = defineCommand({
  type: "removeArea",
  senders: ["manager"],
  fields: z.object({ areaId: documentId }),

  rule: ({ area }: { area: Area | null }) =>
    area ? accept([remove("areas", area.id)]) : refuse("not_found"),
});
