import type { Refusal, Result } from "@banquette/domain/commands/decision";
import { SECOND } from "@banquette/domain/time";
import { createStore } from "zustand/vanilla";
import type { Connection } from "../connection";
import type { Services } from "../services";
import type { Shelf } from "../storage/shelf";
import { until } from "../waiting";
import {
  disagreement,
  isUndone,
  queued,
  withNothingToApply,
  withPhonesYes,
  withServersAnswer,
  type OutboxEntry,
} from "./entry";
import { openJournal } from "./journal";
import { startSender } from "./sender";

/** How long a screen waits for the server before the phone answers by itself. */
const DEADLINE = { scan: SECOND / 2, other: 2 * SECOND };
const FLUSH_TIMEOUT = 10 * SECOND;

export interface Outcome<Answer extends Result = Result> {
  id: string;
  result: Answer | Refusal<"not_saved">;
  /** `undecided`: the phone does not know the code, so the door must `confirm` or `withdraw`. */
  sync: "done" | "pending" | "undecided";
}

type Action = Pick<OutboxEntry, "eventId" | "command">;
/** What the phone would answer, given every earlier entry. */
type Predict = () => Pick<OutboxEntry, "tableLabel"> & { result: Result };

interface Dependencies extends Pick<Services, "clock" | "newId"> {
  shelf: Shelf;
  connection: Connection;
}

const UNSENT = { reply: null, failures: 0 };

/** The one path of a staff action, online or not: saved, sent once, and answered in time. */
export function openOutbox({ shelf, connection, clock, newId }: Dependencies) {
  const journal = openJournal(shelf);
  const sender = startSender(journal, connection, clock);
  /** Entries that were saved, but that the app closed on before it could show an answer. */
  const interrupted = createStore<{ ids: string[] }>(() => ({ ids: [] }));
  const stores = [journal.store, connection.store];

  const loaded = journal.loaded.then(async () => {
    const entries = journal.entries();
    const undone = entries.filter((entry) => isUndone(entry, entries));
    const unanswered = entries.filter((entry) => !entry.answeredBy && !undone.includes(entry));
    interrupted.setState({ ids: unanswered.map(({ command }) => command.id) });
    await Promise.all(undone.map(({ command }) => journal.update(command.id, withServersAnswer)));
  });

  /** Entries whose screens are still within their deadline. Any other in the queue is overdue. */
  const awaited = new Set<string>();

  async function awaitReply({ id, type }: Action["command"]) {
    awaited.add(id);
    await until(clock, type === "scanEntry" ? DEADLINE.scan : DEADLINE.other, stores, () => {
      const [first] = queued(journal.entries());
      const isHeldUp = !connection.isOnline() || !awaited.has(first?.command.id ?? "");
      return isHeldUp || journal.find(id)?.reply !== null;
    });
    awaited.delete(id);
  }

  async function submit({ eventId, command }: Action, predict: Predict): Promise<Outcome> {
    const { id } = command;
    let predicted = { ok: false, reason: "not_saved" } as Result;
    const saved = await journal.append(() => {
      const { result, tableLabel } = predict();
      predicted = result;
      // A scan is asked of the server even so: it may know of a booking that this phone does not.
      if (!result.ok && command.type !== "scanEntry") return null;
      sender.neverSent.add(id);
      return { ...UNSENT, eventId, command, tableLabel, answeredBy: null };
    });
    if (!saved) return { id, result: { ok: false, reason: "not_saved" }, sync: "done" };
    if (!journal.find(id)) return { id, result: predicted, sync: "done" };

    await awaitReply(command);
    const answered = await journal.update(id, (entry) => {
      if (entry.reply) return withServersAnswer(entry);
      return predicted.ok ? withPhonesYes(entry) : entry;
    });
    if (answered?.reply) return { id, result: answered.reply, sync: "done" };
    if (predicted.ok) return { id, result: predicted, sync: "pending" };
    if (["unknown_code", "not_found"].includes(predicted.reason)) {
      return { id, result: { ok: false, reason: "unknown_code" }, sync: "undecided" };
    }
    await withdraw({ id, eventId, tableLabel: answered?.tableLabel ?? null });
    return { id, result: predicted, sync: "pending" };
  }

  /** Takes back a scan: deleted if it never left, otherwise followed by its undoing. */
  async function withdraw({
    id,
    ...place
  }: { id: string } & Pick<OutboxEntry, "eventId" | "tableLabel">) {
    await journal.removeWhere(({ command }) => command.id === id && sender.neverSent.has(id));
    if (sender.neverSent.has(id) && !journal.find(id)) return sender.neverSent.delete(id);

    const saved = await journal.append(() => ({
      ...UNSENT,
      ...place,
      command: {
        type: "undoEntry",
        id: newId(),
        madeAt: clock.now(),
        happened: false,
        entryId: id,
      },
      answeredBy: "phone",
    }));
    if (saved) await journal.update(id, withServersAnswer);
    return saved;
  }

  return {
    store: journal.store,
    interrupted,
    loaded,
    submit,
    withdraw,
    /** The user stands by an entry that had no answer: an unknown code, or an interrupted action. */
    confirm: (id: string) => journal.update(id, withPhonesYes),
    /** The user has read what the server made of it. */
    acknowledge: (id: string) => journal.update(id, withServersAnswer),
    retry: (id: string) => journal.update(id, (entry) => ({ ...entry, failures: 0 })),
    discardDamaged: journal.discardDamaged,

    /** Forgets answered entries once `isStored` agrees. One still to be read stops being applied. */
    async retire(isStored: (entry: OutboxEntry) => boolean) {
      const isDone = (entry: OutboxEntry) => !!entry.answeredBy && !!entry.reply && isStored(entry);
      await journal.removeWhere((entry) => isDone(entry) && !disagreement(entry));
      for (const entry of journal.entries().filter(disagreement).filter(isDone)) {
        await journal.update(entry.command.id, withNothingToApply);
      }
    },

    /** Gives what is queued a short while to go out. */
    flush: () =>
      until(
        clock,
        FLUSH_TIMEOUT,
        stores,
        () => !connection.isOnline() || queued(journal.entries()).length === 0,
      ),

    close: sender.stop,
  };
}

export type Outbox = ReturnType<typeof openOutbox>;
