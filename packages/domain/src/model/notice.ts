import { z } from "zod";
import { instant } from "../fields";
import { bookingRecordSchema } from "./bookingRecord";

/** What a guest is told of a booking. It holds facts; the app and the email each word them. */
export const noticeSchema = bookingRecordSchema.extend({
  guestId: z.string(),
  kind: z.enum([
    "booking_confirmed",
    "event_moved",
    "event_cancelled",
    "cancelled_by_venue",
    "no_show",
  ]),
  eventTitle: z.string(),
  startsAt: instant,
  tableLabel: z.string(),
  readAt: instant.nullable(),
  /** When its email is next tried. Null once there is none left to send. */
  mailDueAt: instant.nullable(),
  expiresAt: instant,
});
export type Notice = z.infer<typeof noticeSchema>;
export type NoticeKind = Notice["kind"];
