import { isLive, type Booking } from "@banquette/domain/model/booking";
import { openCall } from "@banquette/domain/service/callWaiter";
import { amountDue, balanceOf } from "@banquette/domain/service/ledger";
import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useMoney } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import { colors, radii, space } from "@/lib/design/tokens";
import { BookingStatusTag } from "../booking/BookingStatusTag";
import { surfaces } from "../ui/Card";
import { Elapsed } from "../ui/Elapsed";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { Tag } from "../ui/Tag";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";

/** Longer labels get smaller type: cut short, "Mezzanine 1" and "Mezzanine 2" would look alike. */
const LONGEST_LARGE_LABEL = 7;

const faceOf = (label: string) => (label.length > LONGEST_LARGE_LABEL ? "row" : "money");

interface Props {
  booking: Booking;
  readyCount: number;
  hasStaffNote: boolean;
  hasOldestCall: boolean;
}

export const TableTile = memo(function TableTile({
  booking,
  readyCount,
  hasStaffNote,
  hasOldestCall,
}: Props) {
  const { t } = useTranslation();
  const money = useMoney();
  const { caution } = useTheme();
  const { id, tableLabel, entriesCount, partySize, spendCents } = booking;
  const call = isLive(booking) ? openCall(booking) : null;
  const due = amountDue(booking);

  return (
    <Tappable
      label={null}
      onPress={() => router.push(`/staff/table/${id}`)}
      style={[
        surfaces.card,
        styles.tile,
        call && { borderColor: caution.solid },
        hasOldestCall && { backgroundColor: caution.tint },
      ]}
    >
      <Row justify="space-between" wrap>
        <Text variant={faceOf(tableLabel)} style={styles.label}>
          {tableLabel}
        </Text>
        {isLive(booking) ? (
          <Tag
            tone={entriesCount > 0 ? "good" : "neutral"}
            icon="people"
            label={`${entriesCount}/${partySize}`}
          />
        ) : booking.noShow ? (
          <Tag tone="bad" label={t("table.noShow")} />
        ) : (
          <BookingStatusTag status={booking.status} />
        )}
      </Row>
      <Text variant="meta" ink="copy" numberOfLines={1}>
        {booking.guestName}
      </Text>
      {call && (
        <Row gap="xs">
          <Icon name="hand-left" size={18} ink="caution" />
          <Text variant="row" ink="caution" style={styles.label}>
            {t("recap.calling")} <Elapsed since={call.createdAt} />
          </Text>
        </Row>
      )}
      <Row wrap gap="xs" style={styles.badges}>
        {readyCount > 0 && (
          <Tag tone="solid" icon="wine" label={t("recap.ready", { total: readyCount })} />
        )}
        {spendCents > 0 && (
          <Tag
            tone={due > 0 ? "accent" : "good"}
            icon={due > 0 ? undefined : "checkmark"}
            label={money.short(spendCents)}
          />
        )}
        {balanceOf(booking) === "owedBack" && <Tag tone="caution" label={t("checkout.owedBack")} />}
        {(hasStaffNote || booking.request !== "") && (
          <Tag tone="info" icon="chatbox" label={t("recap.note")} />
        )}
      </Row>
    </Tappable>
  );
});

export const FreeTableTile = memo(function FreeTableTile({
  tableId,
  label,
}: {
  tableId: string;
  label: string;
}) {
  const { t } = useTranslation();
  return (
    <Tappable
      label={t("recap.seatAt", { label })}
      onPress={() => router.push({ pathname: "/staff/book", params: { tableId } })}
      style={[surfaces.card, styles.tile, styles.free]}
    >
      <Column fill>
        <Text variant={faceOf(label)} ink="secondary">
          {label}
        </Text>
      </Column>
      <Row gap="xs">
        <Icon name="add" size={16} ink="secondary" />
        <Text variant="meta" ink="secondary">
          {t("plan.free")}
        </Text>
      </Row>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 112,
    padding: space.md,
    gap: space.xs,
    borderRadius: radii.field,
    borderWidth: 1.5,
  },
  free: { backgroundColor: "transparent", borderStyle: "dashed", borderColor: colors.outline },
  label: { flexShrink: 1 },
  badges: { marginTop: "auto" },
});
