import type { Booking } from "@banquette/domain/model/booking";
import { useTranslation } from "react-i18next";
import type { Door } from "@/hooks/useDoor";
import type { Verdict } from "@/lib/verdict";
import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";

/** The rest of a party comes in on the first scan. Buttons keep their places under a quick thumb. */
export function PartyActions({
  verdict,
  booking,
  door,
}: {
  verdict: Verdict;
  booking: Booking;
  door: Door;
}) {
  const { t } = useTranslation();
  const { entriesCount, partySize, entryCode } = booking;
  const isValid = verdict.kind === "valid";
  const isSpent = verdict.kind === "already_entered" || verdict.kind === "booking_closed";
  const wereInBefore = isValid ? !verdict.byButton && entriesCount > 1 : entriesCount > 0;
  const outside = partySize - entriesCount;
  if (!isValid && !(isSpent && wereInBefore)) return null;

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t("door.reentry")}
        disabled={!wereInBefore}
        onPress={() => door.reenter(verdict, booking)}
      />
      {isValid && (
        <Button
          variant="secondary"
          label="+1"
          disabled={outside === 0}
          onPress={() => door.admit(entryCode, 1)}
        />
      )}
      {isValid && (
        <Button
          label={t("door.allIn")}
          disabled={outside === 0}
          onPress={() => door.admit(entryCode, outside)}
        />
      )}
    </ButtonRow>
  );
}
