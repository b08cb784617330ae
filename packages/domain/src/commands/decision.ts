import type { CollectionName, Documents } from "../model/collections";

export interface Refusal<Reason extends string = string> {
  ok: false;
  reason: Reason;
}
export type Result = { ok: true; conflict?: string | null } | Refusal;

/** What any command can be refused with, before its rule runs. */
export type GeneralRefusal = Refusal<"invalid_input"> | Refusal<"not_allowed">;

/** The new state of one document; null removes it. */
export type Write<Names extends CollectionName = CollectionName> = {
  [Name in Names]: { collection: Name; id: string; doc: Documents[Name] | null };
}[Names];

export interface Decision<Answer extends Result = Result> {
  result: Answer;
  writes: Write[];
}

export const save = <Name extends CollectionName>(
  collection: Name,
  doc: Documents[Name],
): Write<Name> => ({ collection, id: doc.id, doc });

export const remove = <Name extends CollectionName>(collection: Name, id: string): Write<Name> => ({
  collection,
  id,
  doc: null,
});

export function accept(writes: Write[]): Decision<{ ok: true }>;
export function accept<Details extends object>(
  writes: Write[],
  details: Details,
): Decision<{ ok: true } & Details>;
export function accept(writes: Write[], details?: object): Decision {
  return { result: { ok: true, ...details }, writes };
}

// Distributed, so that checking `reason` narrows a result to its details.
type RefusalWith<Reason, Details> = Reason extends string ? Refusal<Reason> & Details : never;

export function refuse<Reason extends string, Details extends object = object>(
  reason: Reason,
  details?: Details,
): Decision<RefusalWith<Reason, Details>>;
export function refuse(reason: string, details?: object): Decision {
  return { result: { ok: false, reason, ...details }, writes: [] };
}
