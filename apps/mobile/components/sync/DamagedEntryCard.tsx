import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStaff } from "@/hooks/useStaff";
import type { DamagedEntry } from "@/lib/outbox/journal";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { Text } from "../ui/Text";

export function DamagedEntryCard({ entry }: { entry: DamagedEntry }) {
  const { t } = useTranslation();
  const { outbox } = useStaff();
  const [removing, setRemoving] = useState(false);
  return (
    <Card>
      <Text variant="row" ink="bad">
        {t("sync.damaged.title")}
      </Text>
      <Text ink="copy">{t("sync.damaged.text")}</Text>
      <Text variant="meta" ink="secondary" selectable>
        {entry.text}
      </Text>
      <Button
        variant="destructive"
        label={t("sync.damaged.remove")}
        onPress={() => setRemoving(true)}
      />
      {removing && (
        <ConfirmSheet
          title={t("sync.damaged.title")}
          text={t("sync.damaged.warning")}
          confirmLabel={t("sync.damaged.remove")}
          onConfirm={() => outbox.discardDamaged(entry.key)}
          onClose={() => setRemoving(false)}
        />
      )}
    </Card>
  );
}
