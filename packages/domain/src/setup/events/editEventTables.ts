import { pickBy } from "es-toolkit/object/pickBy";
import { z } from "zod";
import { accept, refuse, save } from "../../commands/decision";
import { defineCommand } from "../../commands/define";
import { amountCents, documentId } from "../../fields";
import { LIMITS } from "../../limits";
import type { VenueEvent } from "../../model/event";
import type { Table } from "../../model/floor";
import { editOf, mergeEdit } from "../mergeEdit";
import { isEditable } from "./details";

/** One table on one night. Without a minimum of its own, it has its usual one. */
const tableTerms = z.object({ held: z.boolean(), minSpendCents: amountCents.nullable() });
type TableTerms = z.infer<typeof tableTerms>;

export const termsOf = (event: VenueEvent, tableId: string): TableTerms => ({
  held: event.heldTableIds.includes(tableId),
  minSpendCents: event.minSpendOverrides[tableId] ?? null,
});

/** Carries one table's edit to others. What it left alone stays as each of them has it. */
export const sameChangeFor = (
  tables: Table[],
  event: VenueEvent,
  edit: { before: TableTerms; after: TableTerms },
) =>
  tables.map(({ id: tableId }) => {
    const before = termsOf(event, tableId);
    const change = pickBy(edit.after, (value, name) => value !== edit.before[name]);
    return { tableId, before, after: { ...before, ...change } };
  });

/** A booking already made keeps both its table and the minimum spend that was agreed. */
export const editEventTables = defineCommand({
  type: "editEventTables",
  senders: ["manager"],
  fields: z.object({
    eventId: documentId,
    edits: z
      .array(z.unknown())
      .min(1)
      .max(LIMITS.tablesPerVenue)
      .pipe(z.array(z.object({ tableId: documentId, ...editOf(tableTerms) }))),
  }),

  rule({ event, tables }: { event: VenueEvent | null; tables: Table[] }, { edits }, { now }) {
    if (!event || tables.length < edits.length) return refuse("not_found");
    if (!isEditable(event, now)) return refuse("event_locked");

    const held = new Set(event.heldTableIds);
    const minSpendOverrides = { ...event.minSpendOverrides };
    for (const { tableId, ...edit } of edits) {
      const terms = mergeEdit(termsOf(event, tableId), edit);
      if (!terms) return refuse("edited_elsewhere");
      if (terms.held) held.add(tableId);
      else held.delete(tableId);
      if (terms.minSpendCents === null) delete minSpendOverrides[tableId];
      else minSpendOverrides[tableId] = terms.minSpendCents;
    }
    return accept([save("events", { ...event, heldTableIds: [...held], minSpendOverrides })]);
  },
});
