import { z } from "zod";
import { instant } from "../fields";
import { bookingRecordSchema } from "./bookingRecord";

export const callStateSchema = z.object({
  id: z.string(),
  createdAt: instant,
  ackAt: instant.nullable(),
  ackNickname: z.string().nullable(),
});

export const waiterCallSchema = bookingRecordSchema.extend({
  ...callStateSchema.shape,
  ackBy: z.string().nullable(),
});
