import { z } from "zod";
import { instant } from "../fields";

/** The fields shared by everything that is recorded against a booking. */
export const bookingRecordSchema = z.object({
  id: z.string(),
  bookingId: z.string(),
  venueId: z.string(),
  eventId: z.string(),
  guestId: z.string().nullable(),
  createdAt: instant,
});
