import { z } from "zod";
import { accept, refuse, save } from "../../commands/decision";
import { defineCommand } from "../../commands/define";
import type { Venue } from "../../model/venue";
import { editOf, mergeEdit } from "../mergeEdit";
import { venueDetails } from "./details";

export const editVenue = defineCommand({
  type: "editVenue",
  senders: ["manager"],
  fields: z.object(editOf(venueDetails())),

  rule({ venue }: { venue: Venue | null }, edit) {
    if (!venue) return refuse("not_found");
    const edited = mergeEdit(venue, edit);
    return edited ? accept([save("venues", edited)]) : refuse("edited_elsewhere");
  },
});
