import type { z } from "zod";
import { bookingSchema } from "./booking";
import { cashUpSchema } from "./cashUp";
import { conflictSchema } from "./conflict";
import { correctionSchema } from "./correction";
import { entrySchema } from "./entry";
import { eventSchema } from "./event";
import { areaSchema, tableSchema } from "./floor";
import { bookingCountSchema, guestLockSchema, tableLockSchema } from "./locks";
import { mediaSchema } from "./media";
import { menuItemSchema } from "./menuItem";
import { noticeSchema } from "./notice";
import { orderSchema } from "./order";
import { paymentSchema } from "./payment";
import { profileSchema } from "./profile";
import { receiptSchema } from "./receipt";
import { shiftSchema } from "./shift";
import { signInCodeSchema, throttleSchema } from "./signInGuards";
import { staffLoginSchema } from "./staffLogin";
import { staffNoteSchema } from "./staffNote";
import { venueSchema } from "./venue";
import { waiterCallSchema } from "./waiterCall";

const schemas = {
  areas: areaSchema,
  bookingCounts: bookingCountSchema,
  bookings: bookingSchema,
  cashUps: cashUpSchema,
  conflicts: conflictSchema,
  corrections: correctionSchema,
  entries: entrySchema,
  events: eventSchema,
  guestLocks: guestLockSchema,
  media: mediaSchema,
  menuItems: menuItemSchema,
  notices: noticeSchema,
  orders: orderSchema,
  payments: paymentSchema,
  profiles: profileSchema,
  receipts: receiptSchema,
  shifts: shiftSchema,
  signInCodes: signInCodeSchema,
  staffLogins: staffLoginSchema,
  staffNotes: staffNoteSchema,
  tableLocks: tableLockSchema,
  tables: tableSchema,
  throttles: throttleSchema,
  venues: venueSchema,
  waiterCalls: waiterCallSchema,
};

export type CollectionName = keyof typeof schemas;
export type Documents = { [Name in CollectionName]: z.output<(typeof schemas)[Name]> };

export const collections: { [Name in CollectionName]: z.ZodType<Documents[Name]> } = schemas;

/** A query condition. Times are given as dates, which both Firestore SDKs take. */
export type Filter<Name extends CollectionName> = [
  field: keyof Documents[Name] & string,
  operator: "==" | ">" | ">=" | "<" | "<=" | "in",
  value: string | number | boolean | null | Date | string[],
];
