import { compedTotal, reverseComp } from "@banquette/domain/till/reverseComp";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/useCommand";
import { AmountSheet } from "./AmountSheet";
import type { TableSheetProps } from "./tableSheet";

export function ReverseCompSheet({ booking, orders, onClose }: TableSheetProps) {
  const { t } = useTranslation();
  const request = useCommand(reverseComp, onClose);
  return (
    <AmountSheet
      title={t("table.reverseComp.action")}
      text={t("table.reverseComp.text")}
      confirmLabel={t("table.reverseComp.confirm")}
      suggestedCents={compedTotal(orders)}
      request={request}
      onConfirm={(reversal) => request.send({ ...reversal, bookingId: booking.id })}
      onClose={onClose}
    />
  );
}
