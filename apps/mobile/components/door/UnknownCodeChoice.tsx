import { useTranslation } from "react-i18next";
import type { Door } from "@/hooks/useDoor";
import type { Verdict } from "@/lib/verdict";
import { COMPACT_TEXT_SCALE } from "../staff/useScreenRoom";
import { WrappingButtons } from "../staff/WrappingButtons";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";

export function UnknownCodeChoice({ verdict, door }: { verdict: Verdict; door: Door }) {
  const { t } = useTranslation();
  return (
    <>
      <Text ink="copy" maxFontSizeMultiplier={COMPACT_TEXT_SCALE}>
        {t("door.unknownAdvice")}
      </Text>
      <WrappingButtons>
        <Button
          variant="destructive"
          label={t("door.turnAway")}
          onPress={() => door.takeBack(verdict)}
        />
        <Button label={t("door.letIn")} onPress={() => door.letIn(verdict)} />
      </WrappingButtons>
    </>
  );
}
