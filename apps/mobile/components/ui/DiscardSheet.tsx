import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "./ConfirmSheet";

export function DiscardSheet({ onDiscard, onKeep }: { onDiscard: () => void; onKeep: () => void }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t("discard.title")}
      text={t("discard.text")}
      confirmLabel={t("discard.action")}
      dismissLabel={t("discard.keep")}
      onConfirm={onDiscard}
      onClose={onKeep}
    />
  );
}
