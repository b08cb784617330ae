import { z } from "zod";

/** Enough to outlast a lost reply on a busy table. Once the reply is in, `revision` decides. */
const RECENT_COMMANDS_KEPT = 20;

/** Lets a phone tell whether a snapshot already holds one of its own commands. */
export const revisionSchema = z.object({
  revision: z.int().default(0),
  recentCommandIds: z.array(z.string()).default([]),
});
export type Revised = z.infer<typeof revisionSchema>;

export const UNREVISED: Revised = { revision: 0, recentCommandIds: [] };

export function revise<Doc extends Revised>(doc: Doc, commandId: string): Doc {
  return {
    ...doc,
    revision: doc.revision + 1,
    recentCommandIds: [...doc.recentCommandIds, commandId].slice(-RECENT_COMMANDS_KEPT),
  };
}
