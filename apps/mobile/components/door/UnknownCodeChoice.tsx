import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import type { Door, Verdict } from "@/hooks/useDoor";
import { useStaff } from "@/hooks/useStaff";
import { isReason } from "@/lib/i18n/en";
import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";

/** The door decides. If the server answers while they think, they see that too. */
export function UnknownCodeChoice({ verdict, door }: { verdict: Verdict; door: Door }) {
  const { t } = useTranslation();
  const reply = useStore(
    useStaff().outbox.store,
    ({ entries }) => entries.find(({ command }) => verdict.ids.includes(command.id))?.reply,
  );
  return (
    <>
      {!reply && <Text ink="copy">{t("door.unknownAdvice")}</Text>}
      <Callout tone="good" text={reply?.ok && t("door.serverAgrees")} />
      <Callout
        text={reply?.ok === false && isReason(reply.reason) && t(`refusal.${reply.reason}`)}
      />
      <Row>
        <Button
          fill
          variant="destructive"
          label={t("door.turnAway")}
          onPress={() => door.takeBack(verdict)}
        />
        <Button fill label={t("door.letIn")} onPress={() => door.letIn(verdict)} />
      </Row>
    </>
  );
}
