import { guestMayCancel } from "@banquette/domain/booking/cancelBooking";
import type { Pass } from "@banquette/domain/booking/pass";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useNow } from "@/hooks/useNow";
import { EditPartySheet, SharePassSheet } from "../shell/deferredSheets";
import { Button } from "../ui/Button";
import { Row } from "../ui/Layout";

export function PassActions({ pass }: { pass: Pass }) {
  const { t } = useTranslation();
  const now = useNow();
  const [sheet, setSheet] = useState<"share" | "party" | null>(null);
  const { booking, event } = pass;
  return (
    <Row wrap justify="space-around">
      <Button
        compact
        variant="text"
        icon="share"
        label={t("pass.share.action")}
        onPress={() => setSheet("share")}
      />
      {event && guestMayCancel(booking, event, now) && (
        <Button
          compact
          variant="text"
          icon="people"
          label={t("pass.party.action")}
          onPress={() => setSheet("party")}
        />
      )}
      {sheet === "share" && <SharePassSheet pass={pass} onClose={() => setSheet(null)} />}
      {sheet === "party" && <EditPartySheet booking={booking} onClose={() => setSheet(null)} />}
    </Row>
  );
}
