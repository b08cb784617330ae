import { useTranslation } from "react-i18next";
import type { Door } from "@/hooks/useDoor";
import type { Verdict } from "@/lib/verdict";
import { Button } from "../ui/Button";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";

export function UnknownCodeChoice({ verdict, door }: { verdict: Verdict; door: Door }) {
  const { t } = useTranslation();
  return (
    <>
      <Text ink="copy">{t("door.unknownAdvice")}</Text>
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
