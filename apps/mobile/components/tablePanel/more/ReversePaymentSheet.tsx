import { reversePayment } from "@banquette/domain/till/reversePayment";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useBillPayments } from "@/hooks/useBillPayments";
import { useCommand } from "@/hooks/useCommand";
import { useMoney } from "@/hooks/useFormat";
import { ChoiceRow, ListRow, RowGroup } from "../../ui/ListRow";
import { NotLoaded } from "../../ui/NotLoaded";
import { ReasonSheet } from "./ReasonSheet";
import type { TableSheetProps } from "./tableSheet";

export function ReversePaymentSheet({ booking, onClose }: TableSheetProps) {
  const { t } = useTranslation();
  const money = useMoney();
  const request = useCommand(reversePayment, onClose);
  const payments = useBillPayments(booking);
  const [paymentId, setPaymentId] = useState<string>();
  return (
    <ReasonSheet
      title={t("table.reverse.action")}
      text={t("table.reverse.text")}
      confirmLabel={t("table.reverse.confirm")}
      request={request}
      disabled={!paymentId}
      onConfirm={(reason) =>
        paymentId && request.send({ bookingId: booking.id, paymentId, reason })
      }
      onClose={onClose}
    >
      {payments.data ? (
        <RowGroup>
          {payments.data.length === 0 && <ListRow title={t("table.reverse.none")} />}
          {payments.data.map(({ id, cents, label, detail }) => (
            <ChoiceRow
              key={id}
              role="radio"
              title={money.exact(cents)}
              detail={`${label} · ${detail}`}
              checked={id === paymentId}
              onPress={() => setPaymentId(id)}
            />
          ))}
        </RowGroup>
      ) : (
        <NotLoaded load={payments} shape={[72]} />
      )}
    </ReasonSheet>
  );
}
