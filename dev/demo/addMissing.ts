import { accept, type Write } from "@banquette/domain/commands/decision";
import type { Dependencies } from "@banquette/functions/dependencies";
import { commit } from "@banquette/functions/store/commit";

/** A document that exists is left alone, since someone may have edited it. */
export const addMissing = ({ db }: Dependencies, writes: Write[]) =>
  commit(db, async (reader) => {
    const stored = await Promise.all(
      writes.map(({ collection, id }) => reader.get(collection, id)),
    );
    return accept(writes.filter((_, index) => !stored[index]));
  });
