import { isLive, type Booking } from "@banquette/domain/model/booking";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { radii, space } from "@/lib/design/tokens";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { Column } from "../ui/Layout";
import { Text } from "../ui/Text";

export const isExpected = (booking: Booking) =>
  isLive(booking) && booking.entriesCount < booking.partySize;

function discOf(booking: Booking) {
  if (booking.status === "cancelled") return { icon: "close", tone: "bad" } as const;
  if (booking.entriesCount === 0) return { icon: "time", tone: "neutral" } as const;
  return isExpected(booking)
    ? ({ icon: "people", tone: "caution" } as const)
    : ({ icon: "checkmark", tone: "good" } as const);
}

interface Props {
  booking: Booking;
  /** Puts the button under the name, which large text would squeeze to a few letters. */
  stacked: boolean;
  onAdmit: (code: string) => unknown;
}

export const GuestRow = memo(function GuestRow({ booking, stacked, onAdmit }: Props) {
  const { t } = useTranslation();
  const facts = [
    t("plan.table", { label: booking.tableLabel }),
    `${booking.entriesCount}/${booking.partySize}`,
  ];
  if (booking.noShow) facts.push(t("table.noShow"));
  else if (!isLive(booking)) facts.push(t(`bookings.status.${booking.status}`));

  return (
    <Card style={stacked ? styles.stack : styles.row}>
      {!stacked && <IconTile {...discOf(booking)} />}
      <Column fill={!stacked}>
        <Text variant="row" numberOfLines={3}>
          {booking.guestName}
        </Text>
        <Text variant="meta" ink="secondary">
          {facts.join(" · ")}
        </Text>
      </Column>
      {isExpected(booking) && (
        <Button
          variant="secondary"
          label={t("door.admit")}
          spokenLabel={`${t("door.admit")}: ${booking.guestName}`}
          onPress={() => onAdmit(booking.entryCode)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  stack: { padding: space.md, gap: space.sm, borderRadius: radii.field },
  row: {
    minHeight: 76,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.field,
  },
});
