import type { Write } from "@banquette/domain/commands/decision";
import type { Profile } from "@banquette/domain/model/profile";
import type { Revised } from "@banquette/domain/model/revision";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { decideOnPhone, stateFor } from "./commands";
import type { OutboxEntry } from "./entry";
import type { Night } from "./night";

type Tracked = "bookings" | "orders";
type Snapshot = Partial<Record<string, (Revised & { id: string })[]>>;

/** Whether a document, as the snapshot has it, needs nothing more from the entry. */
function holds(doc: Revised | undefined, path: string, { command, reply }: OutboxEntry) {
  if (reply?.ok) return (doc?.revision ?? 0) >= (reply.revisions?.[path] ?? 0);
  return doc?.recentCommandIds.includes(command.id) ?? false;
}

/** Whether a snapshot has caught up with an answered entry, in the collections that it has. */
export function hasCaughtUp(snapshot: Snapshot, entry: OutboxEntry) {
  const paths = entry.reply?.ok ? Object.keys(entry.reply.revisions ?? {}) : [];
  return paths.every((path) => {
    const [collection = "", id] = path.split("/");
    const docs = snapshot[collection];
    return (
      !docs ||
      holds(
        docs.find((doc) => doc.id === id),
        path,
        entry,
      )
    );
  });
}

const lastReplays = new WeakMap<OutboxEntry["command"], { given: unknown[]; writes: Write[] }>();

/** An entry whose table did not change writes the very same objects, so its rows are not redrawn. */
function replay(night: Night, { command, reply }: OutboxEntry, sender: Profile) {
  // What the server accepted stands, whatever this phone's older list would say of it.
  const happened = command.happened || reply !== null;
  const given = [sender, happened, stateFor(night, command)];
  const last = lastReplays.get(command);
  if (last && isEqual(last.given, given)) return last.writes;

  const { writes } = decideOnPhone(night, { ...command, happened }, sender);
  lastReplays.set(command, { given, writes });
  return writes;
}

function apply(night: Night, entry: OutboxEntry, sender: Profile): Night {
  if (entry.reply?.ok === false) return night;
  let applied = night;
  let isInBooking = false;
  for (const { collection, id, doc } of replay(night, entry, sender)) {
    if ((collection !== "bookings" && collection !== "orders") || !doc) continue;
    const docs: Night[Tracked][number][] = applied[collection];
    const current = docs.find((other) => other.id === id);
    // Queries arrive one by one, so the booking may hold the entry while its orders do not.
    if (holds(current, `${collection}/${id}`, entry)) {
      isInBooking ||= collection === "bookings";
    } else if (!current) {
      applied = { ...applied, [collection]: [...docs, doc] };
    } else if (!isInBooking) {
      // Past that point the rule counted the entry twice, and only what it creates is right.
      applied = {
        ...applied,
        [collection]: docs.map((other) => (other === current ? doc : other)),
      };
    }
  }
  return applied;
}

/** The night as staff should see it: the snapshot, plus this phone's actions that it lacks. */
export const applyPending = (night: Night, entries: OutboxEntry[], sender: Profile) =>
  entries.reduce((applied, entry) => apply(applied, entry, sender), night);
