import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../ui/Button";
import { ConfirmSheet } from "../ui/ConfirmSheet";

/** For an entry that can never be sent, once a person has dealt with it. */
export function DiscardButton({ onDiscard }: { onDiscard: () => unknown }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const label = t("sync.damaged.remove");
  return (
    <>
      <Button variant="destructive" label={label} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={t("sync.damaged.removeTitle")}
          text={t("sync.damaged.warning")}
          confirmLabel={label}
          onConfirm={onDiscard}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
