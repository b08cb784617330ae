import { closeBooking } from "@banquette/domain/floor/closeBooking";
import { isOpenOrder } from "@banquette/domain/service/ledger";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/useCommand";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import type { TableSheetProps } from "./tableSheet";

export function CloseTableSheet({ booking, orders, onClose }: TableSheetProps) {
  const { t } = useTranslation();
  const request = useCommand(closeBooking, onClose);
  const count = booking.partySize - booking.entriesCount;
  const text = [
    count > 0 && t("table.close.missing", { count }),
    orders.some(isOpenOrder) && t("table.close.unserved"),
    t("table.close.text"),
  ];
  return (
    <ConfirmSheet
      variant="primary"
      title={t("table.close.title")}
      text={text.filter(Boolean).join("\n\n")}
      confirmLabel={t("table.close.action")}
      request={request}
      onConfirm={() => request.send({ bookingId: booking.id })}
      onClose={onClose}
    />
  );
}
