import type { Piece } from "@banquette/domain/model/floor";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { IconButton } from "../../ui/IconButton";
import { Column, Row } from "../../ui/Layout";
import { Text } from "../../ui/Text";
import { tableUnder } from "./placement";
import { ToolsCaption } from "./ToolsCaption";
import { usePieceWords } from "./usePieceWords";
import type { PlanEditor } from "./usePlanEditor";

const ARROWS = [
  ["left", "arrow-back"],
  ["up", "arrow-up"],
  ["down", "arrow-down"],
  ["right", "arrow-forward"],
] as const;

interface Props {
  piece: Piece;
  editor: PlanEditor;
  onEdit: () => void;
}

export function SelectionTools({ piece, editor, onEdit }: Props) {
  const { t } = useTranslation();
  const { title, facts } = usePieceWords(piece);
  const covered = tableUnder(piece, editor.pieces);
  const warning = covered && t("planEditor.overlaps", { label: covered.label });
  const position = t("planEditor.position", { x: piece.x, y: piece.y });
  const spoken = `${title}, ${position}. ${warning ?? ""}`;
  useAnnouncement(spoken);

  return (
    <Column gap="sm">
      <Row>
        <Column fill>
          <ToolsCaption
            title={title}
            detail={warning ?? facts}
            ink={warning ? "caution" : "secondary"}
          />
          <Text role="status" style={styles.heardOnly}>
            {spoken}
          </Text>
        </Column>
        <IconButton variant="accent" icon="create" label={t("planEditor.edit")} onPress={onEdit} />
        <IconButton icon="checkmark" label={t("common.done")} onPress={() => editor.select(null)} />
      </Row>
      <Row justify="space-between" style={styles.tight}>
        {ARROWS.map(([direction, icon]) => (
          <IconButton
            key={direction}
            icon={icon}
            label={t(`planEditor.move.${direction}`)}
            onPress={() => editor.step(direction)}
          />
        ))}
        <IconButton
          icon="duplicate"
          label={t("planEditor.duplicate")}
          disabled={editor.duplicating}
          onPress={() => editor.duplicate(piece)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  tight: { gap: 0 },
  heardOnly: { position: "absolute", width: 1, height: 1, overflow: "hidden" },
});
