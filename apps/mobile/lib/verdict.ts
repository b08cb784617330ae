import type { OutcomeOf } from "./outbox/workNight";

export type ScanOutcome = OutcomeOf<"scanEntry">;
type DoorResult = OutcomeOf<"scanEntry" | "recordReentry">["result"];

export interface Verdict {
  /** Counts up, so that the same verdict twice still flashes twice. */
  turn: number;
  kind:
    | "valid"
    | "undecided"
    | "undone"
    | "turned_away"
    | "reentry"
    | Extract<DoorResult, { ok: false }>["reason"];
  /** The phone answered by itself. */
  offline: boolean;
  /** The commands behind it, which Undo takes back. */
  ids: string[];
  /** From "+1", "All in" or the guest list, rather than from a pass. */
  byButton?: boolean;
  party?: { bookingId: string; entriesCount: number; partySize: number };
  /** The same party's entry just before this one, which Undo takes back next. */
  earlier?: Verdict;
}

export type NewVerdict = Pick<Verdict, "kind"> & Partial<Verdict>;

export function verdictAfter(last: Verdict | null, next: NewVerdict): Verdict {
  const standing = last && undoable(last);
  const isSameParty = !!next.party && next.party.bookingId === standing?.party?.bookingId;
  const earlier = isSameParty ? standing : undefined;
  return { offline: false, ids: [], earlier, ...next, turn: (last?.turn ?? 0) + 1 };
}

/** The entry that Undo takes back while this verdict shows. */
export function undoable(verdict: Verdict) {
  if (verdict.kind === "valid") return verdict;
  return verdict.kind === "undone" ? verdict.earlier : undefined;
}

export function toneOf({ kind }: Pick<Verdict, "kind">) {
  if (kind === "valid" || kind === "reentry") return "good";
  return kind === "undecided" || kind === "undone" ? "caution" : "bad";
}

export const verdictOn = ({
  result,
  sync,
}: Omit<ScanOutcome, "id">): Pick<Verdict, "kind" | "offline" | "party"> => ({
  kind: result.ok ? "valid" : sync === "undecided" ? "undecided" : result.reason,
  offline: sync !== "done",
  party: "partySize" in result ? result : undefined,
});
