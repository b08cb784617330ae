import { z } from "zod";
import { bookingRecordSchema } from "./bookingRecord";

/** Apart from the booking, since a rule cannot hide one field from its guest. */
export const staffNoteSchema = bookingRecordSchema.omit({ guestId: true }).extend({
  text: z.string(),
  staffId: z.string(),
  nickname: z.string(),
});
