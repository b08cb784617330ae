import type { Booking } from "@banquette/domain/model/booking";
import { useTranslation } from "react-i18next";
import type { Door, Verdict } from "@/hooks/useDoor";
import { Button } from "../ui/Button";
import { Row } from "../ui/Layout";

/** The rest of a party is let in from the first scan, without showing the pass again. */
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
  const isValid = verdict.kind === "valid";
  const outside = isValid ? booking.partySize - booking.entriesCount : 0;
  const wereInBefore = isValid
    ? booking.entriesCount > verdict.ids.length
    : ["already_entered", "booking_closed"].includes(verdict.kind) && booking.entriesCount > 0;
  if (outside === 0 && !wereInBefore) return null;

  return (
    <Row>
      {wereInBefore && (
        <Button
          fill
          variant="secondary"
          label={t("door.reentry")}
          onPress={() => door.reenter(verdict, booking)}
        />
      )}
      {outside > 0 && (
        <Button fill variant="secondary" label="+1" onPress={() => door.admit(booking.entryCode)} />
      )}
      {outside > 1 && (
        <Button
          fill
          label={t("door.allIn")}
          onPress={() => door.admit(booking.entryCode, outside)}
        />
      )}
    </Row>
  );
}
