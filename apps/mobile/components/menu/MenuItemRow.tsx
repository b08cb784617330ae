import { LIMITS } from "@banquette/domain/limits";
import type { MenuItem } from "@banquette/domain/model/menuItem";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useMoney } from "@/hooks/useFormat";
import { radii, space } from "@/lib/design/tokens";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Layout";
import { Stepper } from "../ui/Stepper";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";
import { useLargeText } from "../ui/useLargeText";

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
  const largeText = useLargeText();
  const name = (
    <Text variant="row" ink={available ? "text" : "secondary"}>
      {!onQuantity && qty > 0 ? `${qty} × ${item.name}` : item.name}
    </Text>
  );
  const soldOut = !available && (
    <Tag tone={qty > 0 ? "bad" : "neutral"} label={t("menu.soldOut")} />
  );
  const price = (
    <Text variant="row" ink={available ? "accent" : "secondary"}>
      {money.short(item.priceCents)}
    </Text>
  );
  const counter = onQuantity && (available || qty > 0) && (
    <Stepper
      label={item.name}
      value={qty}
      min={0}
      max={available ? LIMITS.quantityPerLine : qty}
      folded={qty === 0}
      onChange={(next) => onQuantity(item.id, next)}
    />
  );
  const priceIsBelow = largeText || !!onQuantity;

  return (
    <Card role="group" aria-label={item.name} style={[styles.card, !largeText && styles.row]}>
      <Column fill={!largeText}>
        {name}
        {(priceIsBelow || soldOut) && (
          <Row wrap>
            {soldOut}
            {priceIsBelow && price}
          </Row>
        )}
      </Column>
      {!priceIsBelow && price}
      {counter && (
        <Column style={largeText ? styles.counterBelow : styles.counterBeside}>{counter}</Column>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { minHeight: 56, paddingVertical: space.sm, borderRadius: radii.field },
  row: { flexDirection: "row", alignItems: "center" },
  // A long name wraps further once the stepper shows, and the plus must stay under the thumb.
  counterBeside: { alignSelf: "flex-start" },
  counterBelow: { alignSelf: "flex-end" },
});
