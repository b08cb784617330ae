import { useTranslation } from "react-i18next";
import { useStaff } from "@/hooks/useStaff";
import { disagreement, type OutboxEntry } from "@/lib/outbox/entry";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";
import { ActionCard } from "./ActionCard";
import { Disagreement } from "./Disagreement";

export function TroubledEntry({ entry }: { entry: OutboxEntry }) {
  const { t } = useTranslation();
  const { outbox } = useStaff();
  const reason = disagreement(entry);
  const { command, tableLabel } = entry;

  return (
    <ActionCard command={command} tableLabel={tableLabel} tone="bad">
      {reason ? (
        <>
          <Disagreement reason={reason} applied={entry.reply?.ok === true} />
          <Button
            variant="secondary"
            label={t("sync.gotIt")}
            onPress={() => outbox.acknowledge(command.id)}
          />
        </>
      ) : (
        <>
          <Text ink="copy">{t("sync.setAside")}</Text>
          <Button
            variant="secondary"
            label={t("common.tryAgain")}
            onPress={() => outbox.retry(command.id)}
          />
        </>
      )}
    </ActionCard>
  );
}
