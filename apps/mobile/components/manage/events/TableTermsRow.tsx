import { minSpendFor } from "@banquette/domain/booking/bookTable";
import type { VenueEvent } from "@banquette/domain/model/event";
import type { Table } from "@banquette/domain/model/floor";
import { termsOf } from "@banquette/domain/setup/events/editEventTables";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useMinimumWords, useMoney } from "@/hooks/useFormat";
import { space } from "@/lib/design/tokens";
import { TableShape } from "../../floorPlan/TableShape";
import { surfaces } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Column } from "../../ui/Layout";
import { Tag } from "../../ui/Tag";
import { Tappable } from "../../ui/Tappable";
import { Text } from "../../ui/Text";
import { TitleRow } from "../TitleRow";

export interface TableAtEvent {
  event: VenueEvent;
  table: Table;
  booked: boolean;
}

export function TableTermsRow({
  event,
  table,
  booked,
  onPress,
}: TableAtEvent & { onPress: () => void }) {
  const { t } = useTranslation();
  const money = useMoney();
  const minimumOf = useMinimumWords();
  const { held, minSpendCents } = termsOf(event, table.id);
  const cents = minSpendFor(event, table);
  const usually =
    table.minSpendCents > 0
      ? t("eventTables.usually", { amount: money.short(table.minSpendCents) })
      : t("eventTables.usuallyNone");

  return (
    <Tappable label={null} onPress={onPress} style={[surfaces.card, styles.row]}>
      <TableShape table={table} look={booked || held ? "booked" : "free"} size={56} />
      <Column fill>
        <TitleRow title={t("plan.table", table)}>
          {booked && <Tag label={t("plan.booked")} />}
          {held && <Tag tone="caution" label={t("eventTables.held")} />}
        </TitleRow>
        <Text variant="meta" ink={minSpendCents === null ? "secondary" : "accent"}>
          {minimumOf(cents)}
          {minSpendCents !== null && ` · ${usually}`}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={18} ink="secondary" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: "row", alignItems: "center", padding: space.md },
});
