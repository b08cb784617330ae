import type { PaymentMethod } from "@banquette/domain/model/payment";
import { amountDue } from "@banquette/domain/service/ledger";
import { recordRefund } from "@banquette/domain/till/recordRefund";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/useCommand";
import { useNow } from "@/hooks/useNow";
import { useNight } from "@/hooks/useStaff";
import { MethodTiles } from "../../checkout/MethodTiles";
import { AmountSheet } from "./AmountSheet";
import type { TableSheetProps } from "./tableSheet";

export function RefundSheet({ booking, onClose }: TableSheetProps) {
  const { t } = useTranslation();
  const request = useCommand(recordRefund, onClose);
  const [method, setMethod] = useState<PaymentMethod>("card");
  const doorsOpenAt = useNight((night) => night.event?.startsAt ?? 0);
  const isBeforeDoors = useNow() < doorsOpenAt;
  return (
    <AmountSheet
      title={t("table.refund.action")}
      text={t(isBeforeDoors ? "table.refund.beforeDoors" : "table.refund.text")}
      confirmLabel={t("table.refund.confirm")}
      suggestedCents={-amountDue(booking)}
      request={request}
      onConfirm={(refund) => request.send({ ...refund, method, bookingId: booking.id })}
      onClose={onClose}
    >
      <MethodTiles value={method} onChange={setMethod} />
    </AmountSheet>
  );
}
