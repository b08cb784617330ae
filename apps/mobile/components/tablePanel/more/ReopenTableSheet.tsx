import { reopenBooking } from "@banquette/domain/floor/reopenBooking";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/useCommand";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import type { TableSheetProps } from "./tableSheet";

export function ReopenTableSheet({ booking, onClose }: TableSheetProps) {
  const { t } = useTranslation();
  const request = useCommand(reopenBooking, onClose);
  return (
    <ConfirmSheet
      variant="primary"
      title={t("table.reopen.title")}
      text={t("table.reopen.text")}
      confirmLabel={t("table.reopen.action")}
      request={request}
      onConfirm={() => request.send({ bookingId: booking.id })}
      onClose={onClose}
    />
  );
}
