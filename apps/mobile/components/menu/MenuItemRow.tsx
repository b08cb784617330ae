import { LIMITS } from "@banquette/domain/limits";
import type { MenuItem } from "@banquette/domain/model/menuItem";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useMoney } from "@/hooks/useFormat";
import { radii, space } from "@/lib/design/tokens";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { Column, Row } from "../ui/Layout";
import { Stepper } from "../ui/Stepper";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

interface Props {
  item: MenuItem;
  qty?: number;
  /** Without it, the menu is only read. */
  onQuantity?: (itemId: string, qty: number) => void;
}

export const MenuItemRow = memo(function MenuItemRow({ item, qty = 0, onQuantity }: Props) {
  const { t } = useTranslation();
  const money = useMoney();
  const available = item.available && !item.archived;
  const price = (
    <Row wrap>
      {!available && <Tag tone={qty > 0 ? "bad" : "neutral"} label={t("menu.soldOut")} />}
      <Text variant="row" ink={available ? "accent" : "secondary"}>
        {money.short(item.priceCents)}
      </Text>
    </Row>
  );

  return (
    <Card role="group" aria-label={item.name} style={[styles.row, onQuantity && styles.orderable]}>
      <Column fill style={styles.name}>
        <Text variant="row" ink={available ? "text" : "secondary"}>
          {!onQuantity && qty > 0 ? `${qty} × ${item.name}` : item.name}
        </Text>
        {onQuantity && price}
      </Column>
      {!onQuantity && price}
      {onQuantity && qty > 0 && (
        <Stepper
          label={item.name}
          value={qty}
          min={0}
          max={available ? LIMITS.quantityPerLine : qty}
          onChange={(next) => onQuantity(item.id, next)}
        />
      )}
      {onQuantity && qty === 0 && available && (
        <IconButton
          icon="add"
          label={t("common.more", { label: item.name })}
          onPress={() => onQuantity(item.id, 1)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: space.sm,
    borderRadius: radii.field,
  },
  // A long name wraps further once the stepper shows, and the plus must stay under the thumb.
  orderable: { alignItems: "flex-start" },
  name: { alignSelf: "center" },
});
