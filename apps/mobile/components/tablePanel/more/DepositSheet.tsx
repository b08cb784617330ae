import type { PaymentMethod } from "@banquette/domain/model/payment";
import { typedPayment } from "@banquette/domain/service/typedPayment";
import { recordDeposit } from "@banquette/domain/till/recordDeposit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/useCommand";
import { useZodForm } from "@/hooks/useZodForm";
import { MethodTiles } from "../../checkout/MethodTiles";
import { ActionSheet } from "../../ui/ActionSheet";
import { FormField } from "../../ui/FormField";
import type { TableSheetProps } from "./tableSheet";

const depositForm = typedPayment.pick({ amountCents: true });

export function DepositSheet({ booking, onClose }: TableSheetProps) {
  const { t } = useTranslation();
  const request = useCommand(recordDeposit, onClose);
  const { control, handleSubmit, formState } = useZodForm(depositForm, { amountCents: "" });
  const [method, setMethod] = useState<PaymentMethod>("card");
  return (
    <ActionSheet
      title={t("table.deposit.action")}
      text={t("table.deposit.text")}
      confirmLabel={t("table.deposit.confirm")}
      request={request}
      dirty={formState.isDirty}
      onConfirm={handleSubmit((form) => request.send({ ...form, method, bookingId: booking.id }))}
      onClose={onClose}
    >
      <MethodTiles value={method} onChange={setMethod} />
      <FormField control={control} name="amountCents" kind="amount" label={t("checkout.amount")} />
    </ActionSheet>
  );
}
