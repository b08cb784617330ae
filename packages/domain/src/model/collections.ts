import type { z } from "zod";
import { bookingSchema } from "./booking";
import { conflictSchema } from "./conflict";
import { entrySchema } from "./entry";
import { eventSchema } from "./event";
import { areaSchema, tableSchema } from "./floor";
import { guestLockSchema, tableLockSchema } from "./locks";
import { menuItemSchema } from "./menuItem";
import { orderSchema } from "./order";
import { paymentSchema } from "./payment";
import { profileSchema } from "./profile";
import { receiptSchema } from "./receipt";
import { shiftSchema } from "./shift";
import { signInCodeSchema, throttleSchema } from "./signInGuards";
import { staffLoginSchema } from "./staffLogin";
import { venueSchema } from "./venue";
import { waiterCallSchema } from "./waiterCall";

const schemas = {
  areas: areaSchema,
  bookings: bookingSchema,
  conflicts: conflictSchema,
  entries: entrySchema,
  events: eventSchema,
  guestLocks: guestLockSchema,
  menuItems: menuItemSchema,
  orders: orderSchema,
  payments: paymentSchema,
  profiles: profileSchema,
  receipts: receiptSchema,
  shifts: shiftSchema,
  signInCodes: signInCodeSchema,
  staffLogins: staffLoginSchema,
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
