import { correctionFields } from "@banquette/domain/till/correction";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useZodForm } from "@/hooks/useZodForm";
import { FormField } from "../../ui/FormField";
import { ActionSheet } from "./ActionSheet";

export const reasonForm = correctionFields.pick({ reason: true });

interface Props extends Omit<ComponentProps<typeof ActionSheet>, "onConfirm" | "children"> {
  onConfirm: (reason: string) => unknown;
  children?: ReactNode;
}

/** A correction to a bill, which always says why. */
export function ReasonSheet({ onConfirm, children, ...sheet }: Props) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useZodForm(reasonForm, { reason: "" });
  return (
    <ActionSheet
      dirty={formState.isDirty}
      onConfirm={handleSubmit(({ reason }) => onConfirm(reason))}
      {...sheet}
    >
      {children}
      <FormField
        control={control}
        name="reason"
        label={t("table.reason")}
        hint={t("table.reasonHint")}
      />
    </ActionSheet>
  );
}
