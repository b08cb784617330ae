import { useTranslation } from "react-i18next";
import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { SubmitButton, type RequestState } from "./SubmitButton";
import { Text } from "./Text";

interface Props {
  title: string;
  text: string;
  confirmLabel: string;
  dismissLabel?: string;
  variant?: "primary" | "destructive";
  request?: RequestState;
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  text,
  confirmLabel,
  dismissLabel,
  variant = "destructive",
  request,
  onConfirm,
  onClose,
}: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <SubmitButton
            label={confirmLabel}
            variant={variant}
            request={request}
            onPress={onConfirm}
          />
          <Button
            label={dismissLabel ?? t("common.notNow")}
            variant="secondary"
            onPress={onClose}
          />
        </>
      }
    >
      <Text ink="copy">{text}</Text>
    </Sheet>
  );
}
