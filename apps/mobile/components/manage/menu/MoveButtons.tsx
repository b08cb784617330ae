import { moveOnMenu } from "@banquette/domain/setup/menu/moveOnMenu";
import { useTranslation } from "react-i18next";
import { useQuickCommand } from "@/hooks/useQuickCommand";
import { IconButton } from "../../ui/IconButton";
import { Column, Row } from "../../ui/Layout";
import { useLargeText } from "../../ui/useLargeText";
import type { MenuLine } from "./menuLines";

export function MoveButtons({ line, name }: { line: MenuLine; name: string }) {
  const { t } = useTranslation();
  const { send, sending } = useQuickCommand(moveOnMenu);
  const Stack = useLargeText() ? Column : Row;
  const subject = { menuItemId: line.item.id, scope: line.scope };
  return (
    <Stack gap="sm">
      <IconButton
        icon="arrow-up"
        label={t("menuEditor.moveUp", { name })}
        disabled={line.isFirst || sending}
        onPress={() => send({ ...subject, direction: "up" })}
      />
      <IconButton
        icon="arrow-down"
        label={t("menuEditor.moveDown", { name })}
        disabled={line.isLast || sending}
        onPress={() => send({ ...subject, direction: "down" })}
      />
    </Stack>
  );
}
