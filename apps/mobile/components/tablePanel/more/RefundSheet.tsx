import type { PaymentMethod } from "@banquette/domain/model/payment";
import { amountDue } from "@banquette/domain/service/ledger";
import { recordRefund } from "@banquette/domain/till/recordRefund";
import { uniq } from "es-toolkit/array/uniq";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useBillPayments } from "@/hooks/useBillPayments";
import { useCommand } from "@/hooks/useCommand";
import { useNow } from "@/hooks/useNow";
import { useNight } from "@/hooks/useStaff";
import { MethodTiles } from "../../checkout/MethodTiles";
import { AmountSheet } from "./AmountSheet";
import type { TableSheetProps } from "./tableSheet";

export function RefundSheet({ booking, onClose }: TableSheetProps) {
  const { t } = useTranslation();
  const request = useCommand(recordRefund, onClose);
  const { data: payments = [] } = useBillPayments(booking);
  const [paidBy = null, alsoPaidBy] = uniq(payments.map((payment) => payment.method));
  const [chosen, setChosen] = useState<PaymentMethod>();
  const method = chosen ?? (alsoPaidBy ? null : paidBy);
  const doorsOpenAt = useNight((night) => night.event?.startsAt ?? 0);
  const isBeforeDoors = useNow() < doorsOpenAt;
  return (
    <AmountSheet
      title={t("table.refund.action")}
      text={t(isBeforeDoors ? "table.refund.beforeDoors" : "table.refund.text")}
      confirmLabel={t("table.refund.confirm")}
      suggestedCents={-amountDue(booking)}
      request={request}
      disabled={!method}
      onConfirm={(refund) => method && request.send({ ...refund, method, bookingId: booking.id })}
      onClose={onClose}
    >
      <MethodTiles value={method} onChange={setChosen} />
    </AmountSheet>
  );
}
