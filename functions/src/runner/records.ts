import { save, type Decision, type Write } from "@banquette/domain/commands/decision";
import type { Envelope, RuleContext } from "@banquette/domain/commands/define";
import type { Reply } from "@banquette/domain/model/receipt";
import { revise } from "@banquette/domain/model/revision";
import { DAY } from "@banquette/domain/time";
import { decode } from "../store/codec";
import { pathOf } from "../store/commit";
import type { Reader } from "../store/reader";

/** Past this, a repeat still cannot count twice: the record that it made holds its id. */
const RECEIPT_KEPT = 90 * DAY;

/** Stamps the bookings and orders that a decision writes, and tells the sender their revisions. */
export function stampRevisions({ result, writes }: Decision, commandId: string) {
  const revisions: Record<string, number> = {};
  const stamped = writes.map((write): Write => {
    if (write.collection !== "bookings" && write.collection !== "orders") return write;
    if (!write.doc) return write;
    const revised = revise(write.doc, commandId);
    revisions[pathOf(write)] = revised.revision;
    return Object.assign({}, write, { doc: revised });
  });
  const reply: Reply = Object.keys(revisions).length > 0 ? { ...result, revisions } : { ...result };
  return { reply, writes: stamped };
}

export const receiptFor = (command: Envelope, reply: Reply, { sender, now }: RuleContext) =>
  save("receipts", {
    id: command.id,
    senderId: sender.id,
    type: command.type,
    happened: command.happened,
    reply,
    expiresAt: now + RECEIPT_KEPT,
  });

/** Where in the venue's night a command belongs, going by what it read. */
function placeOf(reader: Reader, venueId: string) {
  const read = [...reader.seen.values()].filter((doc) => doc.get("venueId") === venueId);
  const first = <Name extends "bookings" | "orders" | "events">(collection: Name) => {
    const snapshot = read.find(({ ref }) => ref.parent.id === collection);
    return snapshot && decode(collection, snapshot);
  };
  const [booking, order] = [first("bookings"), first("orders")];
  return {
    eventId: first("events")?.id ?? (booking ?? order)?.eventId ?? null,
    bookingId: booking?.id ?? order?.bookingId ?? null,
    tableLabel: (booking ?? order)?.tableLabel ?? null,
  };
}

/** What happened is never dropped: if a rule was against it, the venue's manager hears of it. */
export function conflictFor(
  command: Envelope,
  reply: Reply,
  { sender, now, reader }: RuleContext & { reader: Reader },
): Write[] {
  const reason = reply.ok ? reply.conflict : reply.reason;
  if (!command.happened || !reason || !sender.venueId) return [];
  return [
    save("conflicts", {
      ...placeOf(reader, sender.venueId),
      id: command.id,
      venueId: sender.venueId,
      senderId: sender.id,
      nickname: sender.nickname || sender.displayName,
      command,
      reason,
      applied: reply.ok,
      createdAt: now,
      settledAt: null,
      settledBy: null,
    }),
  ];
}
