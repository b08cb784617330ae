import type { TFunction } from "i18next";
import { toneOf, type Verdict } from "@/lib/verdict";

const ICONS = { good: "checkmark-circle", caution: "help-circle", bad: "close-circle" } as const;

export function verdictLook(verdict: Verdict, t: TFunction) {
  const { kind, party } = verdict;
  const tone = toneOf(verdict);
  const tally = party ? `${party.entriesCount}/${party.partySize}` : "";
  const icon = kind === "undone" ? "arrow-undo-circle" : ICONS[tone];
  return { tone, icon, text: t(`door.verdict.${kind}`, { tally }).trim() } as const;
}
