import { z } from "zod";
import { instant } from "../fields";

/** What every command's answer has in common. The rest depends on the command. */
export const replySchema = z.discriminatedUnion("ok", [
  z.looseObject({
    ok: z.literal(true),
    /** The rule that it broke, when it was accepted only because it had happened. */
    conflict: z.string().nullish(),
    /** The revision that each booking or order reached, by document path. */
    revisions: z.record(z.string(), z.int()).optional(),
  }),
  z.looseObject({ ok: z.literal(false), reason: z.string() }),
]);
export type Reply = z.infer<typeof replySchema>;

/** Stored with a command's writes under the command's id, so that a repeat gets the same answer. */
export const receiptSchema = z.object({
  id: z.string(),
  senderId: z.string(),
  type: z.string(),
  happened: z.boolean(),
  reply: replySchema,
  expiresAt: instant,
});
export type Receipt = z.infer<typeof receiptSchema>;
