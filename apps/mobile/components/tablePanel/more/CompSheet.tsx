import { compBill } from "@banquette/domain/till/compBill";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/useCommand";
import { useMoney } from "@/hooks/useFormat";
import { AmountSheet } from "./AmountSheet";
import type { TableSheetProps } from "./tableSheet";

export function CompSheet({ booking, onClose }: TableSheetProps) {
  const { t } = useTranslation();
  const request = useCommand(compBill, onClose);
  const amount = useMoney().exact(booking.spendCents);
  return (
    <AmountSheet
      title={t("table.comp.action")}
      text={t("table.comp.text", { amount })}
      confirmLabel={t("table.comp.confirm")}
      request={request}
      onConfirm={(comp) => request.send({ ...comp, bookingId: booking.id })}
      onClose={onClose}
    />
  );
}
