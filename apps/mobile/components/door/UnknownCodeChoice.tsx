import { useTranslation } from "react-i18next";
import type { Door } from "@/hooks/useDoor";
import { COMPACT_TEXT_SCALE } from "@/lib/design/tokens";
import type { Verdict } from "@/lib/verdict";
import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";
import { Text } from "../ui/Text";

export function UnknownCodeChoice({ verdict, door }: { verdict: Verdict; door: Door }) {
  const { t } = useTranslation();
  return (
    <>
      <Text ink="copy" maxFontSizeMultiplier={COMPACT_TEXT_SCALE}>
        {t("door.unknownAdvice")}
      </Text>
      <ButtonRow>
        <Button
          variant="destructive"
          label={t("door.turnAway")}
          onPress={() => door.takeBack(verdict)}
        />
        <Button label={t("door.letIn")} onPress={() => door.letIn(verdict)} />
      </ButtonRow>
    </>
  );
}
