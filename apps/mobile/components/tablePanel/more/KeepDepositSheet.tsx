import { keepableDeposit, keepDeposit } from "@banquette/domain/till/keepDeposit";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/useCommand";
import { useMoney } from "@/hooks/useFormat";
import { ReasonSheet } from "./ReasonSheet";
import type { TableSheetProps } from "./tableSheet";

export function KeepDepositSheet({ booking, onClose }: TableSheetProps) {
  const { t } = useTranslation();
  const request = useCommand(keepDeposit, onClose);
  const amount = useMoney().exact(keepableDeposit(booking));
  return (
    <ReasonSheet
      title={t("table.keepDeposit.action")}
      text={t("table.keepDeposit.text")}
      confirmLabel={t("table.keepDeposit.confirm", { amount })}
      request={request}
      onConfirm={(reason) => request.send({ bookingId: booking.id, reason })}
      onClose={onClose}
    />
  );
}
