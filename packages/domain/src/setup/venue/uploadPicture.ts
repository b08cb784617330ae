import { z } from "zod";
import { accept, refuse, save } from "../../commands/decision";
import { defineCommand } from "../../commands/define";
import {
  MEDIA_PATH,
  PICTURE_BASE64_LENGTH,
  rasterTypeOf,
  UNSHOWN_PICTURE_KEPT,
  type Media,
} from "../../model/media";

export interface UploadState {
  /** The uploaded picture that a form is putting to use, if any. */
  upload: Media | "expired" | null;
}

/** The picture that it replaces is left to the daily sweep: copies of an event share its cover. */
export const keepUpload = (upload: Media | null) =>
  upload?.expiresAt ? [save("media", { ...upload, expiresAt: null })] : [];

export const uploadPicture = defineCommand({
  type: "uploadPicture",
  senders: ["manager"],
  fields: z.object({ base64: z.string() }),

  rule(_: null, { id, base64 }, { sender: { venueId }, now }) {
    if (!venueId) return refuse("not_found");
    if (base64.length > PICTURE_BASE64_LENGTH) return refuse("picture_too_large");
    if (!rasterTypeOf(base64) || /[^A-Za-z0-9+/=]/.test(base64)) return refuse("not_a_picture");
    const picture = { id, venueId, base64, expiresAt: now + UNSHOWN_PICTURE_KEPT };
    return accept([save("media", picture)], { url: MEDIA_PATH + id });
  },
});
