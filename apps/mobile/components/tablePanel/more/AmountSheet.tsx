import { typedPositiveAmount } from "@banquette/domain/service/typedPayment";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { useMoney } from "@/hooks/useFormat";
import { useZodForm } from "@/hooks/useZodForm";
import { ActionSheet } from "../../ui/ActionSheet";
import { FormField } from "../../ui/FormField";
import { ReasonField } from "./ReasonField";
import { reasonForm, type ReasonSheet } from "./ReasonSheet";

const amountForm = reasonForm.extend({ amountCents: typedPositiveAmount });

interface Props extends Omit<ComponentProps<typeof ReasonSheet>, "onConfirm"> {
  suggestedCents?: number;
  onConfirm: (correction: { amountCents: number; reason: string }) => unknown;
}

/** A correction whose amount the manager decides. */
export function AmountSheet({ suggestedCents, onConfirm, children, ...sheet }: Props) {
  const { t } = useTranslation();
  const money = useMoney();
  const { control, handleSubmit, formState } = useZodForm(amountForm, {
    amountCents: suggestedCents ? money.typed(suggestedCents) : "",
    reason: "",
  });
  return (
    <ActionSheet
      dirty={formState.isDirty}
      onConfirm={handleSubmit((correction) => onConfirm(correction))}
      {...sheet}
    >
      {children}
      <FormField control={control} name="amountCents" kind="amount" label={t("checkout.amount")} />
      <ReasonField control={control} name="reason" />
    </ActionSheet>
  );
}
