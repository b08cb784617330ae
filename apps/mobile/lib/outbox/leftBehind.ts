import { createStore } from "zustand/vanilla";
import type { Shelf } from "../storage/shelf";
import { entrySchema, type OutboxEntry } from "./entry";

export interface LeftBehind {
  key: string;
  userId: string;
  entry: OutboxEntry;
}

/** Other accounts' unsent entries. One that was deactivated can never sign in to send its own. */
export async function findLeftBehind(outboxes: Shelf, ownUserId: string) {
  const entries: LeftBehind[] = [];
  for (const key of await outboxes.keys()) {
    const [userId = ownUserId] = key.split("/");
    const entry = userId !== ownUserId && (await outboxes.read(key, entrySchema)).data;
    if (entry && !entry.reply) entries.push({ key, userId, entry });
  }
  const store = createStore(() => ({ entries }));

  async function discard(key: string) {
    if (!(await outboxes.remove(key))) return;
    store.setState((state) => ({ entries: state.entries.filter((left) => left.key !== key) }));
  }
  return { store, discard };
}
