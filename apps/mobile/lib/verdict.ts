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
