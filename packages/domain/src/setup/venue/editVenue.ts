import { z } from "zod";
import { accept, refuse, save } from "../../commands/decision";
import { defineCommand } from "../../commands/define";
import type { Venue } from "../../model/venue";
import { editOf, mergeEdit } from "../mergeEdit";
import { venueDetails } from "./details";
import { keepUpload, type UploadState } from "./uploadPicture";

export const editVenue = defineCommand({
  type: "editVenue",
  senders: ["manager"],
  fields: z.object(editOf(venueDetails())),

  rule({ venue, upload }: { venue: Venue | null } & UploadState, edit) {
    if (!venue) return refuse("not_found");
    const edited = mergeEdit(venue, edit);
    if (!edited) return refuse("edited_elsewhere");
    if (upload === "expired") return refuse("picture_expired");
    return accept([save("venues", edited), ...keepUpload(upload)]);
  },
});
