import { amountDue } from "@banquette/domain/service/ledger";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useMoney } from "@/hooks/useFormat";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import type { TableSheetProps } from "./tableSheet";

/** Says what keeps a table from closing, and leads to its bill. */
export function UnsettledSheet({ booking, onClose }: Omit<TableSheetProps, "orders">) {
  const { t } = useTranslation();
  const router = useRouter();
  const dueCents = amountDue(booking);
  const amount = useMoney().exact(Math.abs(dueCents));

  function openCheckout() {
    onClose();
    router.push(`/staff/table/${booking.id}/checkout`);
  }

  return (
    <ConfirmSheet
      variant="primary"
      title={t("table.close.notYet")}
      text={
        dueCents === 0
          ? t("refusal.under_minimum")
          : t(dueCents > 0 ? "table.close.due" : "table.close.owedBack", { amount })
      }
      confirmLabel={t(dueCents < 0 ? "service.bill" : "checkout.title")}
      onConfirm={openCheckout}
      onClose={onClose}
    />
  );
}
