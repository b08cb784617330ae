import { resizeParty } from "@banquette/domain/floor/resizeParty";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/useCommand";
import { useTables } from "@/hooks/useEvents";
import { PartySizeRow } from "../../booking/PartySizeRow";
import { ActionSheet } from "../../ui/ActionSheet";
import type { TableSheetProps } from "./tableSheet";

export function ResizePartySheet({ booking, onClose }: TableSheetProps) {
  const { t } = useTranslation();
  const request = useCommand(resizeParty, onClose);
  const table = useTables(booking.venueId).data?.find(({ id }) => id === booking.tableId);
  const [partySize, setPartySize] = useState(booking.partySize);
  return (
    <ActionSheet
      title={t("table.resize.action")}
      confirmLabel={t("common.save")}
      request={request}
      onConfirm={() => request.send({ bookingId: booking.id, partySize })}
      onClose={onClose}
    >
      <PartySizeRow
        value={partySize}
        min={Math.max(1, booking.entriesCount)}
        seats={table?.seats ?? booking.partySize}
        onChange={setPartySize}
      />
    </ActionSheet>
  );
}
