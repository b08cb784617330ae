import { replySchema, type Reply } from "@banquette/domain/model/receipt";
import { z } from "zod";
import { outboxCommandSchema } from "./commands";

/** After this many failures on a server that answers, an entry stops holding up the others. */
const FAILURES_BEFORE_SET_ASIDE = 3;

export const entrySchema = z.object({
  /** Sending order. A phone's clock can jump, so it is never taken from the time. */
  sequence: z.int(),
  eventId: z.string(),
  command: outboxCommandSchema,
  /** For the sync screen, which may outlive the night's list. */
  tableLabel: z.string().nullable(),
  /** Whose answer the screen showed. Null until it has shown one. */
  answeredBy: z.enum(["server", "phone"]).nullable(),
  reply: replySchema.nullable(),
  failures: z.int(),
});
export type OutboxEntry = z.infer<typeof entrySchema>;

export const isSetAside = (entry: OutboxEntry) =>
  !entry.reply && entry.failures >= FAILURES_BEFORE_SET_ASIDE;

const undoes = ({ command }: OutboxEntry, scan: OutboxEntry) =>
  command.type === "undoEntry" && command.entryId === scan.command.id;

export const isUndone = (scan: OutboxEntry, entries: OutboxEntry[]) =>
  entries.some((entry) => undoes(entry, scan));

/** The entries that the sender will get to, in order. An undo never overtakes its scan. */
export function queued(entries: OutboxEntry[]) {
  const setAside = entries.filter(isSetAside);
  return entries.filter(
    (entry) => !entry.reply && !isSetAside(entry) && !setAside.some((scan) => undoes(entry, scan)),
  );
}

/** Why the server's answer differs from what the screen said, if it does. */
export function disagreement({ answeredBy, command, reply }: OutboxEntry): string | null {
  if (answeredBy !== "phone" || !reply) return null;
  if (reply.ok) return reply.conflict ?? null;
  // The scan never counted, which is what undoing it was for.
  return command.type === "undoEntry" && reply.reason === "not_found" ? null : reply.reason;
}

/** The phone said yes, so it happened. A refusal of the first attempt no longer stands. */
export function withPhonesYes(entry: OutboxEntry): OutboxEntry {
  if (entry.reply?.ok) return withServersAnswer(entry);
  // An undo breaks no rule, so the server has nothing to file about one.
  const happened = entry.command.type !== "undoEntry";
  return { ...entry, answeredBy: "phone", reply: null, command: { ...entry.command, happened } };
}

/** Whatever the server says, or said, is what the user takes as the answer. */
export const withServersAnswer = (entry: OutboxEntry): OutboxEntry => ({
  ...entry,
  answeredBy: "server",
});

export function withNothingToApply(entry: OutboxEntry): OutboxEntry {
  const { reply } = entry;
  return reply?.ok && reply.revisions
    ? { ...entry, reply: { ...reply, revisions: undefined } }
    : entry;
}

export function withReply(
  entry: OutboxEntry,
  reply: Reply,
  sent: OutboxEntry["command"],
): OutboxEntry {
  const happenedMeanwhile = entry.command.happened && !sent.happened;
  return !reply.ok && happenedMeanwhile ? entry : { ...entry, reply };
}
