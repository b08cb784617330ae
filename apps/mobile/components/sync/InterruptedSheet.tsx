import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useStaff } from "@/hooks/useStaff";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { ActionCard } from "./ActionCard";
import { Disagreement } from "./Disagreement";

/** An action that was saved as the app closed. Unless told, its user would enter it again. */
export function InterruptedSheet() {
  const { t } = useTranslation();
  const { outbox } = useStaff();
  const { ids } = useStore(outbox.interrupted);
  const entry = useStore(outbox.store, ({ entries }) =>
    entries.find(({ answeredBy, command }) => !answeredBy && ids.includes(command.id)),
  );
  if (!entry) return null;

  const { command, reply, eventId, tableLabel } = entry;
  const isScan = command.type === "scanEntry";
  const keep = () => (reply ? outbox.acknowledge(command.id) : outbox.confirm(command.id));
  const takeBack = () => outbox.withdraw({ id: command.id, eventId, tableLabel });

  const footer = isScan ? (
    <>
      <Button label={t("sync.interrupted.wentIn")} onPress={() => outbox.confirm(command.id)} />
      <Button variant="secondary" label={t("sync.interrupted.stayedOut")} onPress={takeBack} />
    </>
  ) : (
    <Button label={t("sync.gotIt")} onPress={keep} />
  );

  return (
    <Sheet
      title={t("sync.interrupted.title")}
      onClose={isScan ? undefined : () => void keep()}
      footer={footer}
    >
      <ActionCard command={command} tableLabel={tableLabel} tone="caution" />
      {reply?.ok === false && <Disagreement reason={reply.reason} applied={false} />}
      {(isScan || reply?.ok !== false) && (
        <Text ink="copy">{t(isScan ? "sync.interrupted.scan" : "sync.interrupted.saved")}</Text>
      )}
    </Sheet>
  );
}
