import { useTranslation } from "react-i18next";
import { isReason } from "@/lib/i18n/en";
import { Text } from "../ui/Text";

const CONFLICTS = [
  "already_entered",
  "cancelled",
  "booking_closed",
  "not_checked_in",
  "unavailable",
  "price_changed",
  "shortfall_changed",
  "already_paid",
] as const;

/** What the server made of something that had already happened in the room. */
export function Disagreement({ reason, applied }: { reason: string; applied: boolean }) {
  const { t } = useTranslation();
  const conflict = applied ? CONFLICTS.find((known) => known === reason) : undefined;
  const refusal = isReason(reason) ? t(`refusal.${reason}`) : reason;
  return (
    <Text ink="copy">
      {t(applied ? "sync.recorded" : "sync.notApplied", {
        why: conflict ? t(`sync.conflict.${conflict}`) : refusal,
      })}
    </Text>
  );
}
