import { reversePayment } from "@banquette/domain/till/reversePayment";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useBillPayments } from "@/hooks/useBillPayments";
import { useCommand } from "@/hooks/useCommand";
import { useMoney } from "@/hooks/useFormat";
import { useLive } from "@/hooks/useLive";
import { billPayments } from "@/lib/firebase/queries/night";
import { ChoiceRow, ListRow, RowGroup } from "../../ui/ListRow";
import { NotLoaded } from "../../ui/NotLoaded";
import { ReasonSheet } from "./ReasonSheet";
import type { TableSheetProps } from "./tableSheet";

export function ReversePaymentSheet({ booking, onClose }: TableSheetProps) {
  const { t } = useTranslation();
  const money = useMoney();
  const request = useCommand(reversePayment, onClose);
  const load = useLive(billPayments(booking, booking.id));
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
      {load.data ? (
        <RowGroup>
          {payments.length === 0 && <ListRow title={t("table.reverse.none")} />}
          {payments.map(({ id, cents, label, detail }) => (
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
        <NotLoaded load={load} shape={[72]} />
      )}
    </ReasonSheet>
  );
}
