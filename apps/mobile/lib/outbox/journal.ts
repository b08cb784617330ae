import { Mutex } from "es-toolkit/promise/mutex";
import { createStore } from "zustand/vanilla";
import type { Shelf } from "../storage/shelf";
import { entrySchema, type OutboxEntry } from "./entry";

export interface DamagedEntry {
  key: string;
  text: string;
}

interface JournalState {
  entries: OutboxEntry[];
  /** Stored, but unreadable. They are shown, and kept until someone removes them. */
  damaged: DamagedEntry[];
  /** The last write failed, so storage is behind what this run knows. */
  storageFailing: boolean;
}

/** The outbox's entries, one storage key each. A change is saved before anyone can see it. */
export function openJournal(shelf: Shelf) {
  const store = createStore<JournalState>(() => ({
    entries: [],
    damaged: [],
    storageFailing: false,
  }));
  const mutex = new Mutex();
  const entries = () => store.getState().entries;
  const find = (id: string) => entries().find(({ command }) => command.id === id);

  async function exclusively<Value>(work: () => Promise<Value>) {
    await mutex.acquire();
    try {
      return await work();
    } finally {
      mutex.release();
    }
  }

  const loaded = exclusively(async () => {
    const found: OutboxEntry[] = [];
    const damaged: DamagedEntry[] = [];
    const load = async (key: string) => {
      const { data } = await shelf.read(key, entrySchema);
      if (data) found.push(data);
      else damaged.push({ key, text: (await shelf.readText(key).catch(() => null)) ?? "" });
    };
    await Promise.all((await shelf.keys()).map(load));
    store.setState({ entries: found.sort((a, b) => a.sequence - b.sequence), damaged });
  });

  return {
    store,
    loaded,
    entries,
    find,

    /** Saves what `draft` returns, which sees every earlier entry. False if it could not be saved. */
    append: (draft: () => Omit<OutboxEntry, "sequence"> | null) =>
      exclusively(async () => {
        const drafted = draft();
        if (!drafted) return true;
        const entry = { ...drafted, sequence: (entries().at(-1)?.sequence ?? 0) + 1 };
        const saved = await shelf.write(entry.command.id, entry);
        store.setState({
          entries: saved ? [...entries(), entry] : entries(),
          storageFailing: !saved,
        });
        return saved;
      }),

    /** If saving fails, the earlier copy remains, and sending that again is harmless. */
    update: (id: string, change: (entry: OutboxEntry) => OutboxEntry) =>
      exclusively(async () => {
        const before = find(id);
        const after = before && change(before);
        if (!after || after === before) return after;
        const saved = await shelf.write(id, after);
        store.setState({
          entries: entries().map((entry) => (entry === before ? after : entry)),
          storageFailing: !saved,
        });
        return after;
      }),

    /** Oldest first, and no further than storage allows. */
    removeWhere: (matches: (entry: OutboxEntry) => boolean) =>
      exclusively(async () => {
        const removed = new Set<OutboxEntry>();
        for (const entry of entries().filter(matches)) {
          if (!(await shelf.remove(entry.command.id))) break;
          removed.add(entry);
        }
        if (removed.size > 0)
          store.setState({ entries: entries().filter((entry) => !removed.has(entry)) });
      }),

    /** Reads between changes, never during one. */
    inspect: <Value>(read: (entries: OutboxEntry[]) => Value) =>
      exclusively(() => Promise.resolve(read(entries()))),

    async discardDamaged(key: string) {
      if (!(await shelf.remove(key))) return;
      store.setState(({ damaged }) => ({ damaged: damaged.filter((entry) => entry.key !== key) }));
    },
  };
}

export type Journal = ReturnType<typeof openJournal>;
