import { randomUUID } from "node:crypto";
import { accept, type Write } from "@banquette/domain/commands/decision";
import type { Firestore } from "firebase-admin/firestore";
import { commit } from "../store/commit";
import type { Reader } from "../store/reader";
import { stampRevisions } from "./records";

/**
 * Commits a change that the server makes of its own accord, with revisions raised as a command's
 * would be. Resolves to whether there was anything to write.
 */
export const commitFollowUp = (
  db: Firestore,
  work: (reader: Reader) => Promise<Write[]>,
  options?: Parameters<typeof commit>[2],
) =>
  commit(
    db,
    async (reader) => {
      const { writes } = stampRevisions(accept(await work(reader)), randomUUID());
      return { result: writes.length > 0, writes };
    },
    options,
  );

/** For work too large for one commit. Each round finds what is left, so any run can finish it. */
export async function commitUntilDone(db: Firestore, round: (reader: Reader) => Promise<Write[]>) {
  while (await commitFollowUp(db, round));
}
