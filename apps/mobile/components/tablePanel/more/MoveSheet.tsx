import { moveBooking } from "@banquette/domain/floor/moveBooking";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/useCommand";
import { ActionSheet } from "../../ui/ActionSheet";
import { FreeTablePicker } from "../../walkIn/FreeTablePicker";
import type { TableSheetProps } from "./tableSheet";

export function MoveSheet({ booking, onClose }: TableSheetProps) {
  const { t } = useTranslation();
  const request = useCommand(moveBooking, onClose);
  const [tableId, setTableId] = useState<string>();
  return (
    <ActionSheet
      title={t("table.move.action")}
      text={t("table.move.text")}
      confirmLabel={t("table.move.confirm")}
      request={request}
      disabled={!tableId}
      onConfirm={() => tableId && request.send({ bookingId: booking.id, tableId })}
      onClose={onClose}
    >
      <FreeTablePicker partySize={booking.partySize} chosenId={tableId} onChoose={setTableId} />
    </ActionSheet>
  );
}
