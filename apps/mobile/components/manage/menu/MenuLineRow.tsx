import { setItemAvailability } from "@banquette/domain/menu/setItemAvailability";
import type { MenuItem } from "@banquette/domain/model/menuItem";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useMoney } from "@/hooks/useFormat";
import { useQuickCommand } from "@/hooks/useQuickCommand";
import { radii, sizes, space } from "@/lib/design/tokens";
import { surfaces } from "../../ui/Card";
import { IconButton } from "../../ui/IconButton";
import { Column, Row } from "../../ui/Layout";
import { Tappable } from "../../ui/Tappable";
import { Text } from "../../ui/Text";
import { ToggleMark } from "../../ui/ToggleMark";
import type { MenuLine } from "./menuLines";
import { MoveButtons } from "./MoveButtons";

interface Props {
  line: MenuLine;
  reordering: boolean;
  onEdit: (line: MenuLine) => void;
}

// Rows are recycled, so a control that holds a request is keyed to what it acts on.
export function MenuLineRow({ line, reordering, onEdit }: Props) {
  const { t } = useTranslation();
  const money = useMoney();
  const { id, item } = line;

  if (line.scope === "section") {
    const name = t("menuEditor.sectionNamed", { section: item.section });
    return (
      <Row style={styles.heading}>
        <Column fill>
          <Text role="heading" aria-level={2} variant="section">
            {item.section}
          </Text>
        </Column>
        {reordering ? (
          <MoveButtons key={id} line={line} name={name} />
        ) : (
          <IconButton
            icon="create"
            label={t("menuEditor.edit", { name })}
            onPress={() => onEdit(line)}
          />
        )}
      </Row>
    );
  }

  const price = money.exact(item.priceCents);
  return (
    <Row style={[surfaces.card, styles.item]}>
      <Tappable
        label={t("menuEditor.edit", { name: `${item.name}, ${price}` })}
        onPress={() => onEdit(line)}
        style={styles.summary}
      >
        <Text variant="row" ink={item.available ? "text" : "secondary"}>
          {item.name}
        </Text>
        <Text variant="strongMeta" ink={item.available ? "accent" : "secondary"}>
          {item.available ? price : `${price} · ${t("menuEditor.soldOut")}`}
        </Text>
      </Tappable>
      {reordering ? (
        <MoveButtons key={id} line={line} name={item.name} />
      ) : (
        <AvailabilitySwitch key={id} item={item} />
      )}
    </Row>
  );
}

function AvailabilitySwitch({ item: { id, name, available } }: { item: MenuItem }) {
  const { t } = useTranslation();
  const { send, sending } = useQuickCommand(setItemAvailability);
  return (
    <Tappable
      role="switch"
      aria-checked={available}
      label={t("menuEditor.isAvailable", { name })}
      disabled={sending}
      onPress={() => send({ menuItemId: id, available: !available })}
      style={styles.switch}
    >
      <ToggleMark kind="switch" checked={available} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  heading: { paddingRight: space.sm + 1 },
  item: { padding: space.xs, paddingRight: space.sm, gap: space.sm, borderRadius: radii.field },
  summary: {
    flex: 1,
    minHeight: sizes.control,
    paddingLeft: space.md,
    paddingVertical: space.sm,
    justifyContent: "center",
  },
  switch: { minHeight: sizes.control, paddingHorizontal: space.xs, justifyContent: "center" },
});
