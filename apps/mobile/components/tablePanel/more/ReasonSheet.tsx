import { correctionFields } from "@banquette/domain/till/correction";
import type { ComponentProps, ReactNode } from "react";
import { useZodForm } from "@/hooks/useZodForm";
import { ActionSheet } from "../../ui/ActionSheet";
import { ReasonField } from "./ReasonField";

export const reasonForm = correctionFields.pick({ reason: true });

interface Props extends Omit<ComponentProps<typeof ActionSheet>, "onConfirm" | "children"> {
  onConfirm: (reason: string) => unknown;
  children?: ReactNode;
}

/** A correction to a bill, which always says why. */
export function ReasonSheet({ onConfirm, children, ...sheet }: Props) {
  const { control, handleSubmit, formState } = useZodForm(reasonForm, { reason: "" });
  return (
    <ActionSheet
      dirty={formState.isDirty}
      onConfirm={handleSubmit(({ reason }) => onConfirm(reason))}
      {...sheet}
    >
      {children}
      <ReasonField control={control} name="reason" />
    </ActionSheet>
  );
}
