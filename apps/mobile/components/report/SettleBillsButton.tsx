import { LIMITS } from "@banquette/domain/limits";
import { useTranslation } from "react-i18next";
import { useProfile } from "@/hooks/useProfile";
import { useCurrentNight } from "@/hooks/useStaff";
import { useStartShift } from "@/hooks/useStartShift";
import { SubmitButton } from "../ui/SubmitButton";

/** Bills stay payable, and deposits refundable, long after a night is over or cancelled. */
export function SettleBillsButton({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const { data: profile } = useProfile();
  const { request, start } = useStartShift();
  if (useCurrentNight()?.shift.eventId === eventId || !profile) return null;
  const nickname = profile.nickname || profile.displayName.slice(0, LIMITS.nicknameLength);
  return (
    <SubmitButton
      variant="secondary"
      label={t("report.settle")}
      request={request}
      onPress={() => start({ eventId, role: "manager", nickname, toSettle: true })}
    />
  );
}
