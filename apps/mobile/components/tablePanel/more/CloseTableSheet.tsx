import { closeBooking, obstacleToClosing } from "@banquette/domain/floor/closeBooking";
import { isLive } from "@banquette/domain/model/booking";
import { isOpenOrder } from "@banquette/domain/service/ledger";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/useCommand";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import type { TableSheetProps } from "./tableSheet";
import { UnsettledSheet } from "./UnsettledSheet";

export function CloseTableSheet({ booking, orders, onClose }: TableSheetProps) {
  const { t } = useTranslation();
  const request = useCommand(closeBooking, onClose);
  const count = booking.partySize - booking.entriesCount;
  const text = [
    count > 0 && t("table.close.missing", { count }),
    orders.some(isOpenOrder) && t("table.close.unserved"),
    t("table.close.text"),
  ];
  if (isLive(booking) && obstacleToClosing(booking))
    return <UnsettledSheet booking={booking} onClose={onClose} />;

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
