import { releaseBooking } from "@banquette/domain/floor/releaseBooking";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/useCommand";
import { ActionSheet } from "../../ui/ActionSheet";
import { Callout } from "../../ui/Callout";
import { ChoiceRow, RowGroup } from "../../ui/ListRow";
import type { TableSheetProps } from "./tableSheet";

const CAUSES = releaseBooking.fields.shape.cause.options;

export function ReleaseSheet({ booking, onClose }: TableSheetProps) {
  const { t } = useTranslation();
  const request = useCommand(releaseBooking, onClose);
  const [cause, setCause] = useState<(typeof CAUSES)[number]>();
  return (
    <ActionSheet
      title={t("table.release.action")}
      text={t(booking.guestId ? "table.release.text" : "table.release.noAccount")}
      confirmLabel={t("table.release.confirm")}
      request={request}
      disabled={!cause}
      onConfirm={() => cause && request.send({ bookingId: booking.id, cause })}
      onClose={onClose}
    >
      <RowGroup>
        {CAUSES.map((option) => (
          <ChoiceRow
            key={option}
            role="radio"
            title={t(`table.release.${option}`)}
            checked={option === cause}
            onPress={() => setCause(option)}
          />
        ))}
      </RowGroup>
      <Callout tone="info" text={booking.depositCents > 0 && t("table.release.deposit")} />
    </ActionSheet>
  );
}
