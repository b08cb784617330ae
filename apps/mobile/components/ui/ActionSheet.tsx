import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormSheet } from "./FormSheet";
import { SubmitButton, type RequestState } from "./SubmitButton";
import { Text } from "./Text";

interface Props {
  title: string;
  text?: string;
  /** "Save" unless given. */
  confirmLabel?: string;
  request: RequestState;
  dirty?: boolean;
  disabled?: boolean;
  onConfirm: () => unknown;
  onClose: () => void;
  children: ReactNode;
}

/** A small form with one button, which sends one command. */
export function ActionSheet({
  text,
  confirmLabel,
  request,
  dirty = false,
  disabled,
  onConfirm,
  children,
  ...sheet
}: Props) {
  const { t } = useTranslation();
  return (
    <FormSheet
      dirty={dirty}
      footer={
        <SubmitButton
          label={confirmLabel ?? t("common.save")}
          request={request}
          disabled={disabled}
          onPress={onConfirm}
        />
      }
      {...sheet}
    >
      {!!text && <Text ink="copy">{text}</Text>}
      {children}
    </FormSheet>
  );
}
