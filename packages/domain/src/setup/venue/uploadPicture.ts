import { z } from "zod";
import { accept, refuse, save } from "../../commands/decision";
import { defineCommand } from "../../commands/define";
import { MEDIA_PATH, PICTURE_BASE64_LENGTH, rasterTypeOf } from "../../model/media";

export const uploadPicture = defineCommand({
  type: "uploadPicture",
  senders: ["manager"],
  fields: z.object({ base64: z.string() }),

  rule(_: null, { id, base64 }, { sender: { venueId } }) {
    if (!venueId) return refuse("not_found");
    if (base64.length > PICTURE_BASE64_LENGTH) return refuse("picture_too_large");
    if (!rasterTypeOf(base64) || /[^A-Za-z0-9+/=]/.test(base64)) return refuse("not_a_picture");
    return accept([save("media", { id, venueId, base64 })], { url: MEDIA_PATH + id });
  },
});
