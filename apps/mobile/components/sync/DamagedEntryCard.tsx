import { useTranslation } from "react-i18next";
import { useStaff } from "@/hooks/useStaff";
import type { DamagedEntry } from "@/lib/outbox/journal";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";
import { DiscardButton } from "./DiscardButton";

export function DamagedEntryCard({ entry }: { entry: DamagedEntry }) {
  const { t } = useTranslation();
  const { outbox } = useStaff();
  return (
    <Card>
      <Text variant="row" ink="bad">
        {t("sync.damaged.title")}
      </Text>
      <Text ink="copy">{t("sync.damaged.text")}</Text>
      <Text variant="meta" ink="secondary" selectable>
        {entry.text}
      </Text>
      <DiscardButton onDiscard={() => outbox.discardDamaged(entry.key)} />
    </Card>
  );
}
